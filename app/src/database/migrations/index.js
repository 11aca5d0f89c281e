export { default as v001 } from './001-records';
export { default as v002 } from './002-images';
export { default as v003 } from './003-media';
export { default as v004 } from './004-links';
export { default as v005 } from './005-link-openings';
