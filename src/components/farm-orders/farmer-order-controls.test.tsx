import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createAnsweredFarmOrder,
  createFarmRequest,
  createOffer,
  createPaidFarmOrder,
} from '@/dev/test-utilities/fixtures/farm-orders';
import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { runOutboxSenderInTests } from '@/dev/test-utilities/outbox';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Order } from '@/services/api/generated';

import { FarmOrderCard } from './farm-order-card';

const request = createFarmRequest({ allowedActions: ['answer'] });
const paidOrder = createPaidFarmOrder({
  allowedActions: ['complete', 'cancelSale'],
  pickupCode: undefined,
});

runOutboxSenderInTests();

async function renderCard(order: Order) {
  mockApi('GET /orders/order-1', order);
  mockApi('GET /pro/farm-orders/order-1/handover-proposal', { offers: [createOffer('farm')] });
  await renderScreen(() => <FarmOrderCard orderId="order-1" />, { user: createFarmOwner() });
  await screen.findByLabelText(/^Aubergine/);
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

it('accepts the requested quantities and the prefilled windows in two taps', async () => {
  await renderCard(request);
  const answerRequest = mockApi('POST /pro/farm-orders/order-1/answer', createAnsweredFarmOrder());

  await pressButton('Accept');
  await pressButton('Yes, accept');
  await screen.findByText(/^Maëlys has until/);

  expect(answerRequest.mock.lastCall?.[0].body).toEqual({
    clientId: expect.any(String),
    lines: [{ productId: 'product-1', quantityThousandths: 3000 }],
    offers: [{ optionId: 'option-farm', window: createOffer('farm').window }],
  });
});

it('explains that no handover option serves the customer', async () => {
  await renderCard(request);
  mockApi('GET /pro/farm-orders/order-1/handover-proposal', { offers: [] });

  await pressButton('Accept');

  expect(await screen.findByText(/^None of your handover options/)).toBeOnTheScreen();
});

it('declines with a quantity of zero for every line', async () => {
  await renderCard(request);
  const declinedOrder = createFarmRequest({ status: 'declined' });
  const answerRequest = mockApi('POST /pro/farm-orders/order-1/answer', declinedOrder);

  await pressButton('Decline');
  await pressButton('Yes, decline');
  await screen.findByText('You declined this request.');

  expect(answerRequest.mock.lastCall?.[0].body).toEqual({
    clientId: expect.any(String),
    lines: [{ productId: 'product-1', quantityThousandths: 0 }],
    offers: [],
  });
});

it('offers no code validation for a relay order', async () => {
  await renderCard(paidOrder);

  expect(screen.queryByRole('button', { name: 'Validate the code' })).not.toBeOnTheScreen();
});

it('shows why marking an order as done failed', async () => {
  await renderCard(paidOrder);
  mockApiError('POST /pro/farm-orders/order-1/complete', 409, { code: 'invalid_transition' });

  await pressButton('Mark as done');
  await pressButton('Yes, it is done');

  expect(await screen.findByRole('alert', { name: /no longer possible/ })).toBeOnTheScreen();
});

it('cancels a paid order with the typed reason', async () => {
  await renderCard(paidOrder);
  const refundedOrder = { ...paidOrder, status: 'refunded', allowedActions: [] };
  const cancelOrder = mockApi('POST /pro/farm-orders/order-1/cancel', refundedOrder);

  await pressButton('Cancel and refund');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Route coupée');
  await pressButton('Yes, cancel');
  await screen.findByText('Refunded');

  expect(cancelOrder.mock.lastCall?.[0].body).toEqual({ reason: 'Route coupée' });
});

it('calls the customer of a delivery', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderCard({
    ...paidOrder,
    handover: { optionId: 'option-delivery', mode: 'delivery', phoneNumber: '+594 694 20 12 34' },
  });

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:+594694201234');
});

it('says so when the device cannot call', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no handler for tel:'));
  await renderCard({
    ...paidOrder,
    handover: { optionId: 'option-delivery', mode: 'delivery', phoneNumber: '+594 694 20 12 34' },
  });

  await pressButton('Call');

  expect(await screen.findByText('The call could not be started.')).toBeOnTheScreen();
});
