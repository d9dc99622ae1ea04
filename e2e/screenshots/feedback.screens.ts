import type { Order } from '@/services/api/generated';

import { captureScreens } from './support/capture';
import { findOrder, getPartnerPath } from './support/seeded-data';
import { listVariants } from './support/variants';

const login = 'customer';

function findOrderPath(pathPattern: string, isMatch: (order: Order) => unknown) {
  return async (auth: string) =>
    pathPattern.replace(':orderId', (await findOrder(auth, isMatch)).id);
}

captureScreens([
  {
    name: 'reviews',
    login,
    path: async () => `${await getPartnerPath('shop')}/reviews`,
    variants: listVariants,
  },
  {
    name: 'review-form',
    login,
    path: findOrderPath('/orders/:orderId/review?starCount=4', (order) =>
      order.allowedActions.includes('review'),
    ),
  },
  {
    name: 'problem-form',
    login,
    path: findOrderPath('/orders/:orderId/problem', (order) => order.status === 'paid'),
  },
  {
    name: 'dispute',
    login,
    path: findOrderPath('/disputes/:orderId', (order) => order.disputeStatus),
  },
]);
