import { createCustomer } from '../support/accounts';
import { captureScreens } from './support/capture';
import { layoutVariants, listVariants, stateVariants } from './support/variants';

const login = 'customer';

captureScreens([
  { name: 'account', login, path: '/account', variants: [...layoutVariants, 'offline'] },
  { name: 'signed-out', path: '/account', variants: stateVariants },
  { name: 'favourites', login, path: '/favourites', variants: listVariants },
  { name: 'notifications', login, path: '/notifications', variants: listVariants },
  { name: 'notification-settings', login, path: '/notifications/settings' },
  { name: 'profile', login, path: '/account/profile', variants: layoutVariants },
  { name: 'password', login, path: '/account/password', variants: layoutVariants },
  { name: 'phone', login, path: '/account/phone', variants: layoutVariants },
  { name: 'blocked-contacts', login, path: '/account/blocked-contacts' },
  { name: 'deletion', login: createCustomer, path: '/account/deletion' },
  { name: 'deletion-blocked', login, path: '/account/deletion', variants: stateVariants },
  { name: 'help', path: '/help', variants: layoutVariants },
  { name: 'terms', path: '/legal/terms' },
]);
