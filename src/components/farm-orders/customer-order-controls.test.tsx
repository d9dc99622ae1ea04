import { fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import {
  createAnsweredFarmOrder,
  createFarmRequest,
  createOffer,
  createPaidFarmOrder,
  createPayableFarmOrder,
} from '@/dev/test-utilities/fixtures/farm-orders';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Order } from '@/services/api/generated';

import { FarmOrderCard } from './farm-order-card';

const OrderCard = () => <FarmOrderCard orderId="order-1" />;
const getPayButton = () => screen.getByRole('button', { name: /^Pay/ });
const findPickupCode = () => screen.findByRole('img', { name: 'Pickup code: 4 8 2 9 1 3' });

async function renderCard(order: Order) {
  mockApi('GET /orders/order-1', order);
  await renderScreen(OrderCard, { user: createUser() });
  await screen.findByLabelText(/^Aubergine/);
}

async function fillDeliveryForm() {
  await fireEventAsync.press(screen.getByRole('radio', { name: /Delivery to Cayenne/ }));
  fireEvent.changeText(screen.getByLabelText('Address'), ' 8 rue Lalouette');
  fireEvent.changeText(screen.getByLabelText('Landmark'), 'Portail bleu');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0694 20 12 34');
}

function submitDeliveryForm() {
  return fireEventAsync.press(screen.getByRole('button', { name: 'Deliver to this address' }));
}

it('says until when the farm can answer', async () => {
  await renderCard(createFarmRequest());

  expect(screen.getByText(/will answer by Thursday 14 January at 15:00/)).toBeOnTheScreen();
});

it('shows the accepted quantity beside the requested one', async () => {
  await renderCard(createAnsweredFarmOrder());

  expect(screen.getByLabelText('Aubergine, 2 kg instead of 3 kg, 7.20 €')).toBeOnTheScreen();
});

it('disables Pay until a handover is chosen', async () => {
  await renderCard(createAnsweredFarmOrder());

  expect(getPayButton()).toBeDisabled();
  expect(screen.getByText('Choose a handover mode.')).toBeOnTheScreen();
});

it('shows no total until a handover is chosen', async () => {
  await renderCard(createAnsweredFarmOrder());

  expect(screen.getByLabelText('Total, –')).toBeOnTheScreen();
});

it("shows the server's quote for the chosen relay point", async () => {
  await renderCard(createAnsweredFarmOrder());
  mockApi('PUT /farm-orders/order-1/handover', createPayableFarmOrder());

  await fireEventAsync.press(screen.getByRole('radio', { name: /Relais du Marché/ }));

  expect(await screen.findByLabelText('Relay point, 2.00 €')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, 9.70 €')).toBeOnTheScreen();
});

it('returns to the previous handover when a choice fails', async () => {
  await renderCard(createPayableFarmOrder());
  mockNetworkError('PUT /farm-orders/order-1/handover');

  await fireEventAsync.press(screen.getByRole('radio', { name: /Farm pickup/ }));
  await screen.findByRole('alert');

  expect(screen.getByRole('radio', { name: /Relais du Marché/ })).toBeChecked();
});

it('disables an offer that is no longer available', async () => {
  const order = createAnsweredFarmOrder();
  order.farm.offers = [{ ...createOffer('farm'), isAvailable: false }];

  await renderCard(order);

  expect(screen.getByRole('radio', { name: /No longer available/ })).toBeDisabled();
});

it('disables Pay while offline', async () => {
  await renderCard(createPayableFarmOrder());

  setOnline(false);

  expect(getPayButton()).toBeDisabled();
});

it('sends the delivery details with the choice of delivery', async () => {
  await renderCard(createAnsweredFarmOrder());
  const chooseHandover = mockApi('PUT /farm-orders/order-1/handover', createPayableFarmOrder());

  await fillDeliveryForm();
  await submitDeliveryForm();

  await waitFor(() => expect(chooseHandover).toHaveBeenCalled());
  expect(chooseHandover.mock.lastCall?.[0].body).toEqual({
    optionId: 'option-delivery',
    delivery: {
      address: '8 rue Lalouette',
      landmark: 'Portail bleu',
      phoneNumber: '0694 20 12 34',
    },
  });
});

it('shows a refused phone number beside its field', async () => {
  await renderCard(createAnsweredFarmOrder());
  mockApiError('PUT /farm-orders/order-1/handover', 400, {
    code: 'invalid_input',
    fields: { 'delivery.phoneNumber': { reason: 'not_mobile_number' } },
  });

  await fillDeliveryForm();
  await submitDeliveryForm();

  expect(await screen.findByHintText(/^Enter a mobile number/)).toHaveDisplayValue('0694 20 12 34');
});

it('keeps the typed address when the delivery sheet is closed', async () => {
  await renderCard(createAnsweredFarmOrder());
  await fillDeliveryForm();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));
  await fireEventAsync.press(screen.getByRole('radio', { name: /Delivery to Cayenne/ }));

  expect(screen.getByLabelText('Landmark')).toHaveDisplayValue('Portail bleu');
});

it('shows the pickup code after a payment in the sheet', async () => {
  await renderCard(createPayableFarmOrder());
  mockApi('POST /payments', { status: 'paid', order: createPaidFarmOrder() });

  await fireEventAsync.press(getPayButton());
  const sheet = within(screen.getByLabelText('Payment'));
  fireEvent.changeText(sheet.getByLabelText('Card number'), '4242424242424242');
  fireEvent.changeText(sheet.getByLabelText('Expiry date'), '0829');
  fireEvent.changeText(sheet.getByLabelText('Security code'), '123');
  await fireEventAsync.press(sheet.getByRole('button', { name: 'Pay 9.70 €' }));

  expect(await findPickupCode()).toBeOnTheScreen();
});

it('keeps the code of an order that waits at the relay point', async () => {
  await renderCard(createPaidFarmOrder({ status: 'handedOver' }));

  expect(screen.getByText('At the relay point')).toBeOnTheScreen();
  expect(await findPickupCode()).toBeOnTheScreen();
});

it('labels an expired request "No answer"', async () => {
  await renderCard(createFarmRequest({ status: 'declined', statusReason: 'noAnswer' }));

  expect(screen.getByText('No answer')).toBeOnTheScreen();
});

it('loads the order again after a failure', async () => {
  mockApiError('GET /orders/order-1', 500, { code: 'internal_error' });
  await renderScreen(OrderCard, { user: createUser() });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('GET /orders/order-1', createFarmRequest());

  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('Your request')).toBeOnTheScreen();
});
