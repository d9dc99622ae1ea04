import { fireEvent, screen } from '@testing-library/react-native';

import { setUpAppState } from '@/dev/test-utilities/app-state';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import {
  createFinishedOrder,
  createHeldOrder,
  createPaidOrder,
} from '@/dev/test-utilities/fixtures/orders';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Order } from '@/services/api/generated';
import { updatePickupCode } from '@/stores/pickup-code-store';
import { expireSession } from '@/stores/session-store';

import { OrdersScreen } from './orders-screen';

function renderOrders(orders: Order[]) {
  mockApi('GET /orders', ({ query }) =>
    createPage(
      orders.filter((order) =>
        query.scope === 'active' ? order.isActive : !order.isActive && order.area === query.area,
      ),
    ),
  );
  return renderScreen(OrdersScreen, { user: createUser() });
}

const findOrderCard = () => screen.findByRole('button', { name: /Panier boulangerie/ });

it('shows the pickup code of an active order', async () => {
  await renderOrders([createPaidOrder()]);

  expect(await findOrderCard()).toHaveTextContent(/482 913/);
});

it('labels the status of a past order', async () => {
  await renderOrders([createFinishedOrder({ status: 'refunded' })]);

  expect(await findOrderCard()).toHaveTextContent(/Refunded/);
});

it('keeps surplus orders out of the Farm tab', async () => {
  await renderOrders([createPaidOrder()]);
  await findOrderCard();

  fireEvent.press(screen.getByRole('tab', { name: 'Farm' }));

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it.each([
  ['Checkout', createHeldOrder()],
  ['OrderDetail', createPaidOrder()],
])('opens %s from the card of an order at that step', async (expectedRoute, order) => {
  const { onNavigate } = await renderOrders([order]);

  fireEvent.press(await findOrderCard());

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, { orderId: 'order-1' });
});

it('loads the next page of past orders at the end of the list', async () => {
  mockApi('GET /orders', ({ query }) => {
    if (query.scope === 'active') return createPage([]);
    if (!query.cursor) return createPage([createFinishedOrder()], 'next');
    return createPage([createFinishedOrder({ id: 'order-2', title: 'Panier traiteur' })]);
  });

  await renderScreen(OrdersScreen, { user: createUser() });

  expect(await screen.findByText('Panier traiteur')).toBeOnTheScreen();
});

it('offers a retry, not an empty list, when loading fails', async () => {
  mockApiError('GET /orders', 500, { code: 'internal_error' });

  await renderScreen(OrdersScreen, { user: createUser() });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('lists the saved codes after the session has expired', async () => {
  setUpAppState({ user: createUser() });
  updatePickupCode(createPaidOrder());
  expireSession();

  await renderScreen(OrdersScreen);

  expect(await findOrderCard()).toHaveTextContent(/482 913/);
});

it('mentions no saved code to an expired session that has none', async () => {
  setUpAppState({ user: createUser() });
  expireSession();

  await renderScreen(OrdersScreen);

  expect(screen.queryByText(/pickup codes are still available/)).toBeNull();
});
