export { common } from './common';
export { designSystem } from './design-system';
