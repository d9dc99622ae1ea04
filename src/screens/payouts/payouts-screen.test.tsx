import { fireEvent, screen } from '@testing-library/react-native';

import { createPage } from '@/dev/test-utilities/fixtures/common';
import { createPayout, createPayoutSummary } from '@/dev/test-utilities/fixtures/payouts';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { PayoutsScreen } from './payouts-screen';

function renderPayouts(payouts = [createPayout()], summary = createPayoutSummary()) {
  mockApi('GET /pro/payout-summary', summary);
  mockApi('GET /pro/payouts', createPage(payouts));
  return renderScreen(PayoutsScreen, { user: createShopUser() });
}

it.each(['12.00 €', '28 Dec – 3 January', 'Sent'])('shows "%s" in a payout row', async (text) => {
  await renderPayouts();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('opens a payout', async () => {
  const { onNavigate } = await renderPayouts();

  fireEvent.press(await screen.findByRole('button', { name: /3 January/ }));

  expect(onNavigate).toHaveBeenCalledWith('PayoutDetail', { payoutId: 'payout-1' });
});

it('labels the chart with the amount of each day', async () => {
  await renderPayouts();

  const name = /^Monday 6.00\s€, Tuesday 12.00\s€, Wednesday 0.00\s€/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('explains an amount that a dispute holds back', async () => {
  await renderPayouts([], createPayoutSummary({ disputedCents: 600 }));

  expect(await screen.findByText(/^6.00 € is on hold/)).toBeOnTheScreen();
});

it('explains a negative balance', async () => {
  await renderPayouts([], createPayoutSummary({ debtCents: 200 }));

  expect(await screen.findByText(/^2.00 € of refunds will be deducted/)).toBeOnTheScreen();
});

it('shows the empty state before the first payout', async () => {
  await renderPayouts([]);

  expect(await screen.findByText('No payouts yet')).toBeOnTheScreen();
});
