export { default as builder } from './builder.json';
export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as panorama } from './panorama.json';
export { default as paywall } from './paywall.json';
export { default as properties } from './properties.json';
export { default as sync } from './sync.json';
export { default as welcome } from './welcome.json';
