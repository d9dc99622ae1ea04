import {
  listBaskets,
  listOrders,
  type Basket,
  type Order,
  type Session,
} from '@/services/api/generated';

import { findItem, getSeededSession } from './scenario';

export async function getPartnerId(login: 'shop' | 'farm'): Promise<string> {
  return String((await getSeededSession(login)).user.partner?.id);
}

export async function getPartnerPath(login: 'shop' | 'farm'): Promise<string> {
  return `/partners/${await getPartnerId(login)}`;
}

export async function findBasket(isMatch: (basket: Basket) => unknown): Promise<Basket> {
  return findItem((await listBaskets({ query: { limit: 100 } })).data.items, isMatch);
}

export async function findOrder(
  auth: Session['token'],
  isMatch: (order: Order) => unknown,
): Promise<Order> {
  const active = await listOrders({ auth, query: { scope: 'active', limit: 100 } });
  const past = await listOrders({ auth, query: { scope: 'past', limit: 100 } });
  return findItem([...active.data.items, ...past.data.items], isMatch);
}
