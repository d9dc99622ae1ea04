import type { PersistStorage, StorageValue } from 'zustand/middleware';

import type { Order } from '@/services/api/generated';
import { getAppServices } from '@/services/app-services';

export type PickupCodeState = { orders: Order[] };

/** The secure storage cannot list its keys, so an index names the saved orders. */
type OrderIndex = { version?: number; orderIds: string[] };

function getOrderKey(indexKey: string, orderId: string): string {
  return `${indexKey}.${orderId}`;
}

async function readJson<Value>(key: string): Promise<Value | null> {
  const json = await getAppServices().secureStorage.getItem(key);
  return json === null ? null : JSON.parse(json);
}

async function readOrders(indexKey: string): Promise<StorageValue<PickupCodeState> | null> {
  const index = await readJson<OrderIndex>(indexKey);
  if (!index) return null;
  const orders = await Promise.all(
    index.orderIds.map((orderId) => readJson<Order>(getOrderKey(indexKey, orderId))),
  );
  return { version: index.version, state: { orders: orders.filter((order) => order !== null) } };
}

/** Removes, indexes, then writes: an interruption never leaves a code that the index omits. */
async function writeOrders(indexKey: string, { state, version }: StorageValue<PickupCodeState>) {
  const { secureStorage } = getAppServices();
  const orderIds = state.orders.map((order) => order.id);
  const previousIndex = await readJson<OrderIndex>(indexKey);

  for (const orderId of previousIndex?.orderIds ?? []) {
    if (!orderIds.includes(orderId)) await secureStorage.removeItem(getOrderKey(indexKey, orderId));
  }
  await secureStorage.setItem(indexKey, JSON.stringify({ version, orderIds }));
  for (const order of state.orders) {
    await secureStorage.setItem(getOrderKey(indexKey, order.id), JSON.stringify(order));
  }
}

let lastWrite = Promise.resolve();

/** A write spans several keys, so it starts only once the previous one has settled. */
function enqueueWrite(indexKey: string, value: StorageValue<PickupCodeState>): Promise<void> {
  const startWrite = () => writeOrders(indexKey, value);
  lastWrite = lastWrite.then(startWrite, startWrite);
  return lastWrite;
}

/** Stores each order under its own key, because iOS can refuse a value above 2 KiB. */
export const pickupCodeStorage = {
  getItem: readOrders,
  setItem: enqueueWrite,
  removeItem: (indexKey) => enqueueWrite(indexKey, { state: { orders: [] } }),
} satisfies PersistStorage<PickupCodeState>;
