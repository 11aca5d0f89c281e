export { default as v001 } from './001-records';
