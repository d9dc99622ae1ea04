import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { setOnline, setServerTime, setUpAppState } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createFinishedOrder, createPaidOrder } from '@/dev/test-utilities/fixtures/orders';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Order } from '@/services/api/generated';
import { updatePickupCode } from '@/stores/pickup-code-store';
import { expireSession } from '@/stores/session-store';

import { OrderDetailScreen } from './order-detail-screen';

const params = { orderId: 'order-1' };

async function renderOrder(order: Order) {
  mockApi('GET /orders/order-1', order);
  await renderScreen(OrderDetailScreen, { params, user: createUser() });
  await screen.findByLabelText('Total, 6.50 €');
}

function confirmCancellation() {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel the order' }));
  fireEvent.press(screen.getByRole('button', { name: 'Yes, cancel' }));
}

it('has the pickup code read digit by digit', async () => {
  await renderOrder(createPaidOrder());

  expect(screen.getByRole('img', { name: 'Pickup code: 4 8 2 9 1 3' })).toBeOnTheScreen();
});

it.each(['482 913', 'Tuesday 12 January, 18:00 – 19:00', '12 place des Palmistes'])(
  'shows "%s" offline, five days later, with an expired session',
  async (expectedText) => {
    setUpAppState({ user: createUser() });
    updatePickupCode(createPaidOrder());
    expireSession();
    setOnline(false);
    setServerTime('2027-01-17T18:00:00Z');

    await renderScreen(OrderDetailScreen, { params });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it("quotes the shop's reason for a cancellation", async () => {
  await renderOrder(
    createFinishedOrder({
      status: 'refunded',
      statusReason: 'partnerCancelled',
      statusNote: 'Panne de four',
    }),
  );

  expect(screen.getByText(/“Panne de four”/)).toBeOnTheScreen();
});

it('says that a no-show is not refunded', async () => {
  await renderOrder(createFinishedOrder({ status: 'noShow' }));

  expect(screen.getByText(/It is not refunded/)).toBeOnTheScreen();
});

it('offers no cancellation that the server forbids', async () => {
  await renderOrder(createPaidOrder({ allowedActions: [] }));

  expect(screen.queryByRole('button', { name: 'Cancel the order' })).toBeNull();
});

it('shows the refund after a confirmed cancellation', async () => {
  mockApi('POST /orders/order-1/cancel', createFinishedOrder({ status: 'refunded' }));
  await renderOrder(createPaidOrder());

  confirmCancellation();

  expect(await screen.findByText(/6.50 € refunded to your card/)).toBeOnTheScreen();
});

it('says why a cancellation was refused', async () => {
  await renderOrder(createPaidOrder());
  mockApiError('POST /orders/order-1/cancel', 409, { code: 'cancellation_closed' });
  mockApi('GET /orders/order-1', createPaidOrder({ allowedActions: [] }));

  confirmCancellation();
  await waitForElementToBeRemoved(() => screen.getByText('Cancel the order'));

  expect(screen.getByText('It is too late to cancel this order.')).toBeOnTheScreen();
});
