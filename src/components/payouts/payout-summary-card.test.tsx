import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPayoutSummary } from '@/dev/test-utilities/fixtures/payouts';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { invalidateOrders } from '@/hooks/orders/order-cache';

import { PayoutSummaryCard } from './payout-summary-card';

function renderCard(user = createShopUser()) {
  mockApi('GET /pro/payout-summary', createPayoutSummary());
  return renderScreen(PayoutSummaryCard, { user });
}

it('shows the day and the amount of the next payout', async () => {
  await renderCard();

  expect(await screen.findByText('Next payout, Wednesday')).toBeOnTheScreen();
  expect(screen.getByText('186.00 €')).toBeOnTheScreen();
});

it('names the total of the chart when it is not the next payout', async () => {
  await renderCard();

  expect(await screen.findByText('This week: 18.00 €')).toBeOnTheScreen();
});

it('promises no day to a suspended partner', async () => {
  await renderCard(createShopUser('suspended'));

  expect(await screen.findByText('Payout paused')).toBeOnTheScreen();
});

it('reloads when an order changes', async () => {
  await renderCard();
  await screen.findByText('186.00 €');
  mockApi('GET /pro/payout-summary', createPayoutSummary({ nextAmountCents: 19200 }));

  act(invalidateOrders);

  expect(await screen.findByText('192.00 €')).toBeOnTheScreen();
});

it('opens the list of payouts', async () => {
  const { onNavigate } = await renderCard();

  fireEvent.press(await screen.findByText('186.00 €'));

  expect(onNavigate).toHaveBeenCalledWith('Payouts');
});

it('retries after a failure', async () => {
  mockApiError('GET /pro/payout-summary', 500, { code: 'internal_error' });
  await renderScreen(PayoutSummaryCard, { user: createShopUser() });
  const retryButton = await screen.findByRole('button', { name: /Next payout unavailable/ });
  mockApi('GET /pro/payout-summary', createPayoutSummary());

  fireEvent.press(retryButton);

  expect(await screen.findByText('186.00 €')).toBeOnTheScreen();
});
