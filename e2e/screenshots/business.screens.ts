import { listPayouts, listReceivedDisputes } from '@/services/api/generated';

import { captureScreens } from './support/capture';
import { findItem } from './support/scenario';
import { listVariants } from './support/variants';
import { pressButtons } from './support/interactions';
import { createPartner } from '../support/accounts';

const login = 'shop';

captureScreens([
  { name: 'payouts', login, path: '/pro/payouts', variants: listVariants },
  {
    name: 'payout',
    login,
    path: async (auth) => `/pro/payouts/${findItem((await listPayouts({ auth })).data.items).id}`,
  },
  { name: 'received-reviews', login, path: '/pro/reviews', variants: listVariants },
  { name: 'received-disputes', login, path: '/pro/disputes', variants: listVariants },
  {
    name: 'received-dispute',
    login,
    path: async (auth) =>
      `/disputes/${findItem((await listReceivedDisputes({ auth })).data.items).id}`,
  },
  { name: 'profile', login, path: '/pro/profile' },
  { name: 'bank-account', login, path: '/pro/bank-account' },
  { name: 'whatsapp', login, path: '/pro/whatsapp' },
  {
    name: 'whatsapp-code',
    login: () => createPartner('shop'),
    path: '/pro/whatsapp',
    interact: pressButtons('whatsApp.unlinked.action'),
    variants: [],
  },
]);
