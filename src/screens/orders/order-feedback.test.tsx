import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createReview } from '@/dev/test-utilities/fixtures/feedback';
import { createFinishedOrder } from '@/dev/test-utilities/fixtures/orders';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Order } from '@/services/api/generated';

import { OrderDetailScreen } from './order-detail-screen';

const params = { orderId: 'order-1' };

async function renderOrder(overrides: Partial<Order>) {
  mockApi('GET /orders/order-1', createFinishedOrder(overrides));
  const result = await renderScreen(OrderDetailScreen, { params, user: createUser() });
  await screen.findByText('Collected');
  return result;
}

it('offers neither a report nor a review unless the server allows them', async () => {
  await renderOrder({ allowedActions: [] });

  expect(screen.queryByText('Report a problem')).not.toBeOnTheScreen();
  expect(screen.queryByText('How was your order?')).not.toBeOnTheScreen();
});

it('opens the form that reports a problem', async () => {
  const { onNavigate } = await renderOrder({ allowedActions: ['reportProblem'] });

  fireEvent.press(screen.getByRole('button', { name: 'Report a problem' }));

  expect(onNavigate).toHaveBeenCalledWith('ReportProblem', params);
});

it('opens the dispute of the order', async () => {
  const { onNavigate } = await renderOrder({ disputeStatus: 'open' });

  fireEvent.press(screen.getByRole('button', { name: /Under review/ }));

  expect(onNavigate).toHaveBeenCalledWith('Dispute', params);
});

it('hides the completion notice of a disputed order', async () => {
  await renderOrder({ completedAt: '2027-01-11T21:15:00Z', disputeStatus: 'open' });

  expect(screen.queryByText('Order handed over. Enjoy!')).not.toBeOnTheScreen();
});

it('shows a partial refund below the total', async () => {
  await renderOrder({ refundedCents: 200 });

  expect(screen.getByLabelText('Refunded to your card, 2.00 €')).toBeOnTheScreen();
});

it('opens the review form with the chosen stars', async () => {
  const { onNavigate } = await renderOrder({ allowedActions: ['review'] });

  fireEvent.press(screen.getByRole('radio', { name: '4 stars out of 5' }));

  expect(onNavigate).toHaveBeenCalledWith('WriteReview', { ...params, starCount: 4 });
});

it('shows the review of the order', async () => {
  mockApi('GET /orders/order-1/review', createReview());
  await renderOrder({ isReviewed: true });

  expect(await screen.findByText('Panier généreux.')).toBeOnTheScreen();
});

it('does not offer its author to report the review', async () => {
  mockApi('GET /orders/order-1/review', createReview({ customerId: createUser().id }));
  await renderOrder({ isReviewed: true });
  await screen.findByText('Panier généreux.');

  expect(screen.queryByRole('button', { name: 'Report this review' })).not.toBeOnTheScreen();
});

it("offers to report the partner's reply", async () => {
  const reply = { body: 'Merci', createdAt: '2027-01-12T18:00:00Z' };
  mockApi('GET /orders/order-1/review', createReview({ customerId: createUser().id, reply }));
  await renderOrder({ isReviewed: true });

  expect(await screen.findByRole('button', { name: 'Report this reply' })).toBeOnTheScreen();
});

it('says that the review was removed', async () => {
  mockApiError('GET /orders/order-1/review', 404, { code: 'not_found' });
  await renderOrder({ isReviewed: true });

  expect(await screen.findByText('Katouri removed your review.')).toBeOnTheScreen();
});
