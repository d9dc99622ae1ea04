export { account } from './account';
export { auth } from './auth';
export { common } from './common';
export { designSystem } from './design-system';
export { errors } from './errors';
export { home } from './home';
export { municipalities } from './municipalities';
export { shell } from './shell';
