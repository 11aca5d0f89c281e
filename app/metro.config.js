const { getDefaultConfig } = require('expo/metro-config');
const buildPages = require('../scripts/buildPages.cjs');

buildPages();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = require('./scripts/requireServerForRelease.cjs')(config);
