export { default as builder } from './builder.json';
