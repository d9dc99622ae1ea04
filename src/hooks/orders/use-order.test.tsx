import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createPaidOrder } from '@/dev/test-utilities/fixtures/orders';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { invalidateOrders } from './order-cache';
import { useOrder } from './use-order';

function OrderStatus() {
  return <Text>{useOrder('order-1').data?.status}</Text>;
}

it('loads an order again when it changes during its first load', async () => {
  mockApi('GET /orders/order-1', () => new Promise(() => {}));
  await renderScreen(OrderStatus, { user: createUser() });
  mockApi('GET /orders/order-1', createPaidOrder());

  await act(async () => invalidateOrders());

  expect(await screen.findByText('paid')).toBeOnTheScreen();
});
