import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { setOnline, setServerTime } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import {
  createHeldOrder,
  createPaidOrder,
  createQuote,
} from '@/dev/test-utilities/fixtures/orders';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { CheckoutScreen } from './checkout-screen';

const getPayButton = () => screen.getByRole('button', { name: 'Pay 6.50 €' });

async function renderCheckout(order = createHeldOrder()) {
  mockApi('GET /orders/order-1', order);
  const result = await renderScreen(CheckoutScreen, {
    params: { orderId: 'order-1' },
    user: createUser(),
  });
  await screen.findByLabelText('Card number');
  return result;
}

async function submitCard(cardNumber = '4242424242424242') {
  fireEvent.changeText(screen.getByLabelText('Card number'), cardNumber);
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '0829');
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  await fireEventAsync.press(getPayButton());
}

function expectOrderDetail(onNavigate: jest.Mock) {
  return waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('OrderDetail', { orderId: 'order-1' }),
  );
}

it.each([
  /Free cancellation until 16:00 today/,
  /A basket that is not collected is not refunded/,
  /Perishable goods carry no right of withdrawal/,
])('states the term %s', async (expectedText) => {
  await renderCheckout();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('warns when free cancellation has already ended', async () => {
  await renderCheckout(createHeldOrder({ cancellableUntil: '2027-01-12T17:00:00Z' }));

  expect(screen.getByText(/cannot be cancelled once paid/)).toBeOnTheScreen();
});

it("counts the hold down by the server's clock", async () => {
  await renderCheckout();

  setServerTime('2027-01-12T18:07:01Z');

  expect(screen.getByText(/^2 min \d\d s$/)).toBeOnTheScreen();
});

it('replaces the form when the hold expires', async () => {
  await renderCheckout();

  setServerTime('2027-01-12T18:10:00Z');

  expect(screen.getByRole('heading', { name: 'The time to pay has run out' })).toBeOnTheScreen();
});

it('disables Pay while offline', async () => {
  await renderCheckout();

  setOnline(false);

  expect(getPayButton()).toBeDisabled();
});

it('shows the error of an incomplete card number', async () => {
  await renderCheckout();

  await submitCard('4242');

  expect(await screen.findByText('Enter the full card number.')).toBeOnTheScreen();
});

it('sends a token and the displayed total, never the card number', async () => {
  const payOrder = mockApi('POST /payments', { status: 'paid', order: createPaidOrder() });
  const { onNavigate } = await renderCheckout();

  await submitCard();
  await expectOrderDetail(onNavigate);

  expect(payOrder).toHaveBeenCalledWith({
    query: {},
    body: { orderId: 'order-1', paymentToken: 'dev_4242', expectedTotalCents: 650 },
  });
});

it('keeps the typed card after a decline', async () => {
  mockApi('POST /payments', {
    status: 'failed',
    failureCode: 'card_declined',
    order: createHeldOrder(),
  });
  await renderCheckout();

  await submitCard('4000000000000002');
  await screen.findByText(/Your card was declined/);

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4000 0000 0000 0002');
});

it('offers the new total after a mismatch', async () => {
  await renderCheckout();
  mockApiError('POST /payments', 409, {
    code: 'total_mismatch',
    quote: createQuote({ totalCents: 1260 }),
  });
  mockNetworkError('GET /orders/order-1');

  await submitCard();
  await screen.findByText(/The total has changed/);

  expect(screen.getByRole('button', { name: 'Pay 12.60 €' })).toBeEnabled();
});

it('opens the order when the response to a successful payment is lost', async () => {
  const { onNavigate } = await renderCheckout();
  mockNetworkError('POST /payments');
  mockApi('GET /orders/order-1', createPaidOrder());

  await submitCard();

  await expectOrderDetail(onNavigate);
});

describe('while a payment is being checked', () => {
  const pendingOrder = createHeldOrder({ isPaymentPending: true, allowedActions: [] });

  it('disables Pay', async () => {
    await renderCheckout(pendingOrder);

    expect(getPayButton()).toBeDisabled();
  });

  it('keeps waiting past the deadline of the hold', async () => {
    await renderCheckout(pendingOrder);

    setServerTime('2027-01-12T18:11:00Z');

    expect(screen.getByText('Your payment is being checked')).toBeOnTheScreen();
  });

  it('opens the order once polling finds it paid', async () => {
    const { onNavigate } = await renderCheckout(pendingOrder);

    mockApi('GET /orders/order-1', createPaidOrder());

    await expectOrderDetail(onNavigate);
  });
});
