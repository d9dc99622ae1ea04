import { cancelOrder, type Area, type OrderStatus } from '@/services/api/generated';

import { buyBasket, holdBasket } from '../support/orders';
import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import type { Scenario } from './support/scenario';
import { findBasket, findOrder } from './support/seeded-data';
import { layoutVariants, listVariants, stateVariants } from './support/variants';

const login = 'customer';

function createOrderPath(createOrder: typeof buyBasket, { isCancelled = false } = {}) {
  return async (token: string) => {
    const basket = await findBasket(({ remaining }) => remaining > 2);
    const { id: orderId } = await createOrder({ token }, basket.id);
    if (isCancelled) await cancelOrder({ auth: token, path: { orderId } });
    return `/orders/${orderId}`;
  };
}

function findOrderPath(area: Area, status: OrderStatus, suffix = '') {
  return async (auth: string) => {
    const { id } = await findOrder(auth, (order) => order.area === area && order.status === status);
    return `/orders/${id}${suffix}`;
  };
}

const statusScenarios: Scenario[] = [
  { name: 'held', path: createOrderPath(holdBasket) },
  { name: 'cancelled', path: createOrderPath(holdBasket, { isCancelled: true }) },
  { name: 'refunded', path: findOrderPath('farm', 'refunded') },
  { name: 'collected', path: findOrderPath('surplus', 'collected') },
  { name: 'no-show', login: 'jean-marc', path: findOrderPath('surplus', 'noShow') },
  { name: 'farm-paid', path: findOrderPath('farm', 'paid') },
];

captureScreens([
  { name: 'paid', login, path: createOrderPath(buyBasket) },
  {
    name: 'cancellation',
    login,
    path: createOrderPath(holdBasket),
    interact: pressButtons('orders.cancellation.hold.action'),
    variants: layoutVariants,
  },
  ...statusScenarios.map((scenario): Scenario => ({
    login,
    variants: layoutVariants,
    ...scenario,
  })),
  { name: 'receipt', login, path: findOrderPath('farm', 'handedOver', '/receipt') },
  {
    name: 'surplus-list',
    login,
    path: '/orders',
    preferences: { area: 'surplus' },
    variants: listVariants,
  },
  {
    name: 'farm-list',
    login,
    path: '/orders',
    preferences: { area: 'farm' },
    variants: [...layoutVariants, 'empty'],
  },
  {
    name: 'saved-codes',
    login,
    path: '/orders',
    preferences: { area: 'farm' },
    interact: async (page, t) => {
      await page.evaluate(() => window.appControls.expireSession());
      await pressButtons('auth.showPickupCodes')(page, t);
    },
    variants: stateVariants,
  },
  { name: 'signed-out', path: '/orders', variants: stateVariants },
]);
