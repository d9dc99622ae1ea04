import '@/dev/test-utilities/app-state';

import { createPaidOrder } from '@/dev/test-utilities/fixtures/orders';
import type { Order } from '@/services/api/generated';
import { getAppServices } from '@/services/app-services';

import { pickupCodeStorage } from './pickup-code-storage';

const firstOrder = createPaidOrder({ id: 'order-1' });
const secondOrder = createPaidOrder({ id: 'order-2' });

function saveOrders(orders: Order[]) {
  return pickupCodeStorage.setItem('codes', { version: 1, state: { orders } });
}

async function readOrders() {
  return (await pickupCodeStorage.getItem('codes'))?.state.orders;
}

it('restores the saved orders with their version', async () => {
  await saveOrders([firstOrder, secondOrder]);

  expect(await pickupCodeStorage.getItem('codes')).toEqual({
    version: 1,
    state: { orders: [firstOrder, secondOrder] },
  });
});

it('deletes the key of an order that is removed while it is being written', async () => {
  await Promise.all([saveOrders([firstOrder]), saveOrders([])]);

  expect(await getAppServices().secureStorage.getItem('codes.order-1')).toBeNull();
});

it('restores the other orders when the key of one is missing', async () => {
  await saveOrders([firstOrder, secondOrder]);
  await getAppServices().secureStorage.removeItem('codes.order-1');

  expect(await readOrders()).toEqual([secondOrder]);
});

it('writes again after a failed write', async () => {
  await saveOrders([]);
  jest
    .spyOn(getAppServices().secureStorage, 'setItem')
    .mockRejectedValueOnce(new Error('keychain is locked'));

  await Promise.allSettled([saveOrders([firstOrder]), saveOrders([secondOrder])]);

  expect(await readOrders()).toEqual([secondOrder]);
});
