import { request } from '@playwright/test';

import { getTestCredentials } from '@/dev/test-logins';
import {
  createWhatsAppCode,
  listPayouts,
  listReceivedDisputes,
  type PayoutStatus,
  type Session,
} from '@/services/api/generated';

import { createPartner } from '../support/accounts';
import { serverOrigin } from '../support/environment';
import { sendWhatsAppMessage } from '../support/whatsapp';
import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { findItem } from './support/scenario';
import { listVariants, stateVariants } from './support/variants';

const login = 'shop';

function findPayoutPath(status: PayoutStatus) {
  return async (auth: string) => {
    const { data } = await listPayouts({ auth });
    return `/pro/payouts/${findItem(data.items, (payout) => payout.status === status).id}`;
  };
}

async function createLinkedShop(): Promise<Session> {
  const shop = await createPartner('shop');
  const { data: link } = await createWhatsAppCode({ auth: shop.token });
  await sendWhatsAppMessage(String(link.pendingCode?.code));
  return shop;
}

async function createSuspendedShop(): Promise<Session> {
  const shop = await createPartner('shop', { name: 'Épicerie Comou' });
  const backOffice = await request.newContext({ baseURL: serverOrigin, failOnStatusCode: true });
  await backOffice.post('/admin/sign-in', { form: getTestCredentials('admin') });
  await backOffice.post(`/admin/partners/${shop.partnerId}/suspend`, {
    form: { reason: 'Produits périmés signalés à trois reprises' },
  });
  await backOffice.dispose();
  return shop;
}

captureScreens([
  { name: 'payouts', login, path: '/pro/payouts', variants: listVariants },
  { name: 'payout', login, path: findPayoutPath('pending') },
  { name: 'payout-sent', login, path: findPayoutPath('sent'), variants: stateVariants },
  { name: 'payout-failed', login, path: findPayoutPath('failed'), variants: stateVariants },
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
    isSingleUse: true,
    variants: stateVariants,
  },
  {
    name: 'whatsapp-linked',
    login: createLinkedShop,
    path: '/pro/whatsapp',
    variants: stateVariants,
  },
  {
    name: 'suspended-dashboard',
    login: createSuspendedShop,
    path: '/pro',
    variants: stateVariants,
  },
  {
    name: 'suspended-status',
    login: createSuspendedShop,
    path: '/account/partner',
    variants: stateVariants,
  },
]);
