import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Order } from '@/services/api/generated';
import { pickupCodeStorage, type PickupCodeState } from '@/services/storage/pickup-code-storage';

import { useSessionStore } from './session-store';

/** The summaries of the orders that have a pickup code. Screens read codes from here only. */
export const usePickupCodeStore = create<PickupCodeState>()(
  persist((): PickupCodeState => ({ orders: [] }), {
    name: 'pickup-codes',
    version: 1,
    storage: pickupCodeStorage,
    skipHydration: true,
  }),
);

/** Keeps what a pickup needs. The fields are listed so that the size of a summary stays bounded. */
function summarizeOrder(order: Order): Order {
  return {
    id: order.id,
    area: order.area,
    status: order.status,
    isActive: order.isActive,
    isPaymentPending: order.isPaymentPending,
    allowedActions: order.allowedActions,
    partnerId: order.partnerId,
    partnerName: order.partnerName,
    customerName: order.customerName,
    title: order.title,
    photo: order.photo,
    quote: order.quote,
    location: order.location,
    window: order.window,
    pickupCode: order.pickupCode,
    paidAt: order.paidAt,
    createdAt: order.createdAt,
    surplus: order.surplus,
    handover: order.handover,
  };
}

/** Saves the codes of `orders` and removes every other code. */
export function replacePickupCodes(orders: Order[]): void {
  // A response can arrive after sign-out.
  if (!useSessionStore.getState().user) return;

  const summaries = orders
    .filter((order) => order.pickupCode)
    .sort((first, second) => first.id.localeCompare(second.id))
    .map(summarizeOrder);
  const hasChanged =
    JSON.stringify(summaries) !== JSON.stringify(usePickupCodeStore.getState().orders);
  if (hasChanged) usePickupCodeStore.setState({ orders: summaries });
}

/** Saves the code of `order`, or removes the saved one if `order` no longer has a code. */
export function updatePickupCode(order: Order): void {
  const otherOrders = usePickupCodeStore.getState().orders.filter(({ id }) => id !== order.id);
  replacePickupCodes([order, ...otherOrders]);
}

export function useSavedOrder(orderId: string): Order | undefined {
  return usePickupCodeStore(({ orders }) => orders.find((order) => order.id === orderId));
}
