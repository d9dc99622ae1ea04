import { fireEventAsync, screen } from '@testing-library/react-native';

import { createPage } from '@/dev/test-utilities/fixtures/common';
import {
  createAnsweredFarmOrder,
  createFarmRequest,
  createPaidFarmOrder,
} from '@/dev/test-utilities/fixtures/farm-orders';
import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { FarmOrderStage, Order } from '@/services/api/generated';

import { FarmOrdersScreen } from './farm-orders-screen';

function renderOrders(ordersByStage: Partial<Record<FarmOrderStage, Order[]>>) {
  mockApi('GET /pro/farm-orders', ({ query }) =>
    createPage(ordersByStage[query.stage as FarmOrderStage] ?? []),
  );
  return renderScreen(FarmOrdersScreen, { user: createFarmOwner() });
}

const findOrderCard = () => screen.findByRole('button', { name: /Maëlys/ });

it('opens the conversation of an order at its card', async () => {
  const { onNavigate } = await renderOrders({ toAnswer: [createFarmRequest()] });

  await fireEventAsync.press(await findOrderCard());

  expect(onNavigate).toHaveBeenCalledWith('Conversation', {
    conversationId: 'conversation-1',
    orderId: 'order-1',
  });
});

it('leaves out an empty section', async () => {
  await renderOrders({ awaitingPayment: [createAnsweredFarmOrder()] });

  await screen.findByRole('heading', { name: 'Awaiting payment' });

  expect(screen.queryByRole('heading', { name: 'To answer' })).not.toBeOnTheScreen();
});

it('says where and when an order is handed over', async () => {
  await renderOrders({ toHandOver: [createPaidFarmOrder()] });

  expect(await findOrderCard()).toHaveTextContent(
    /Relais du Marché Saturday 16 January, 08:00 – 12:00/,
  );
});

it('lists completed orders in their own tab', async () => {
  await renderOrders({ completed: [createPaidFarmOrder({ status: 'handedOver' })] });
  await screen.findByText('Nothing to hand over');

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Completed' }));

  expect(await findOrderCard()).toHaveTextContent(/Handed over/);
});

it('offers a retry when the orders fail to load', async () => {
  mockApiError('GET /pro/farm-orders', 500, { code: 'internal_error' });

  await renderScreen(FarmOrdersScreen, { user: createFarmOwner() });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
