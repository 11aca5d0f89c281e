#!/usr/bin/env node
import { runServer } from './runServer.js';
import { readSettings } from './settings.js';

const [mode = 'start'] = process.argv.slice(2);
const server = await runServer(readSettings(mode, process.env));
console.log(`Listening on ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
