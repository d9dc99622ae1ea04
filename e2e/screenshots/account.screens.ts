import { blockCorrespondent, openConversation, type Session } from '@/services/api/generated';

import { createCustomer } from '../support/accounts';
import { captureScreens } from './support/capture';
import { getPartnerId } from './support/seeded-data';
import { layoutVariants, listVariants, stateVariants } from './support/variants';

const login = 'customer';

async function createCustomerWithBlockedShop(): Promise<Session> {
  const customer = await createCustomer();
  const auth = customer.token;
  const { data } = await openConversation({
    auth,
    body: { partnerId: await getPartnerId('shop') },
  });
  await blockCorrespondent({ auth, path: { conversationId: data.id } });
  return customer;
}

captureScreens([
  { name: 'account', login, path: '/account', variants: [...layoutVariants, 'offline'] },
  { name: 'signed-out', path: '/account', variants: stateVariants },
  { name: 'favourites', login, path: '/favourites', variants: listVariants },
  { name: 'notifications', login, path: '/notifications', variants: listVariants },
  { name: 'notification-settings', login, path: '/notifications/settings' },
  { name: 'profile', login, path: '/account/profile', variants: layoutVariants },
  { name: 'password', login, path: '/account/password', variants: layoutVariants },
  { name: 'phone', login, path: '/account/phone', variants: layoutVariants },
  {
    name: 'blocked-contacts',
    login: createCustomerWithBlockedShop,
    path: '/account/blocked-contacts',
    variants: listVariants,
  },
  { name: 'deletion', login: createCustomer, path: '/account/deletion' },
  { name: 'deletion-blocked', login, path: '/account/deletion', variants: stateVariants },
  { name: 'help', path: '/help', variants: layoutVariants },
  { name: 'terms', path: '/legal/terms' },
]);
