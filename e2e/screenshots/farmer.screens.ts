import {
  getFarmCatalog,
  listFarmOrders,
  listRelayPoints,
  type FarmOrderStage,
} from '@/services/api/generated';

import { createPartner } from '../support/accounts';
import { getConversationPath } from '../support/farm-orders';
import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { findItem } from './support/scenario';
import { layoutVariants, listVariants, stateVariants } from './support/variants';

const login = 'farm';

async function findReceivedOrder(auth: string, stage: FarmOrderStage) {
  return findItem((await listFarmOrders({ auth, query: { stage } })).data.items);
}

function findOrderCardPath(stage: FarmOrderStage) {
  return async (auth: string) => {
    const order = await findReceivedOrder(auth, stage);
    return `${getConversationPath(order)}?orderId=${order.id}`;
  };
}

captureScreens([
  { name: 'dashboard', login, path: '/pro' },
  {
    name: 'first-dashboard',
    login: () => createPartner('farm', { name: 'Abattis de Cacao' }),
    path: '/pro',
    variants: stateVariants,
  },
  { name: 'orders', login, path: '/pro/orders', variants: listVariants },
  { name: 'request', login, path: findOrderCardPath('toAnswer'), variants: layoutVariants },
  {
    name: 'acceptance',
    login,
    path: findOrderCardPath('toAnswer'),
    interact: pressButtons('farmOrders.farmer.accept'),
    variants: layoutVariants,
  },
  {
    name: 'answer-form',
    login,
    path: async (auth) => `/pro/orders/${(await findReceivedOrder(auth, 'toAnswer')).id}/answer`,
  },
  { name: 'paid-order', login, path: findOrderCardPath('toHandOver'), variants: layoutVariants },
  { name: 'harvest-list', login, path: '/pro/harvest', variants: listVariants },
  { name: 'products', login, path: '/pro/products', variants: listVariants },
  {
    name: 'product-form',
    login,
    path: async (auth) =>
      `/pro/products/${findItem((await getFarmCatalog({ auth })).data.products).id}`,
  },
  { name: 'new-product-form', login, path: '/pro/products/new', variants: stateVariants },
  { name: 'handover-settings', login, path: '/pro/handover', variants: listVariants },
  { name: 'farm-pickup-form', login, path: '/pro/handover/farm' },
  { name: 'delivery-form', login, path: '/pro/handover/delivery' },
  { name: 'relay-points', login, path: '/pro/relay-points', variants: listVariants },
  {
    name: 'relay-form',
    login,
    path: async (auth) =>
      `/pro/relay-points/${findItem((await listRelayPoints({ auth })).data.items).id}`,
  },
]);
