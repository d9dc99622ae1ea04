import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { createPage } from '@/dev/test-utilities/fixtures/common';
import { createPayout, createPayoutItem } from '@/dev/test-utilities/fixtures/payouts';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { PayoutDetailScreen } from './payout-detail-screen';

async function renderPayout(payout = createPayout(), item = createPayoutItem()) {
  const shareSheet = { shareText: jest.fn(), shareFile: jest.fn() };
  mockApi('GET /pro/payouts/payout-1', payout);
  mockApi('GET /pro/payouts/payout-1/items', createPage([item]));
  const { onNavigate } = await renderScreen(PayoutDetailScreen, {
    params: { payoutId: 'payout-1' },
    user: createShopUser(),
    services: { shareSheet },
  });
  await screen.findByText('1 × Panier boulangerie');
  return { onNavigate, shareFile: shareSheet.shareFile };
}

function getShareButton() {
  return screen.getByRole('button', { name: 'Share the CSV statement' });
}

it('says when and to which account a payout was sent', async () => {
  await renderPayout();

  expect(screen.getByText('Transfer sent on 6 January')).toBeOnTheScreen();
  expect(screen.getByText('Account FR•• •••• 0189')).toBeOnTheScreen();
});

it('shows a deduction as a negative amount with its cause', async () => {
  const deduction = {
    kind: 'deduction',
    saleCents: 0,
    refundCents: 200,
    amountCents: -200,
  } as const;
  await renderPayout(createPayout(), createPayoutItem(deduction));

  expect(screen.getByText('Refund of an order already paid out')).toBeOnTheScreen();
  expect(screen.getByText('−2.00 €')).toBeOnTheScreen();
});

it('shows the refund that reduced a sale', async () => {
  await renderPayout(createPayout(), createPayoutItem({ refundCents: 200, amountCents: 400 }));

  expect(screen.getByText('6.00 € less a refund of 2.00 €')).toBeOnTheScreen();
});

it('leads from the reason of a failure to the bank details', async () => {
  const payout = createPayout({ status: 'failed', failureReason: 'Compte clôturé.' });
  const { onNavigate } = await renderPayout(payout);

  fireEvent.press(screen.getByRole('button', { name: 'Check my IBAN' }));

  expect(screen.getByText('Compte clôturé.')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('BankAccount');
});

it('hands the statement to the share sheet as a CSV file', async () => {
  mockApi('GET /pro/payouts/payout-1/statement', { fileName: 'a.csv', content: '\uFEFFPayout' });
  const { shareFile } = await renderPayout();

  fireEvent.press(getShareButton());

  const expectedFile = { name: 'a.csv', mimeType: 'text/csv', content: '\uFEFFPayout' };
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expectedFile));
});

it('shows a failure to fetch the statement', async () => {
  mockApiError('GET /pro/payouts/payout-1/statement', 500, { code: 'internal_error' });
  await renderPayout();

  fireEvent.press(getShareButton());

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

it('disables the statement while offline', async () => {
  await renderPayout();

  setOnline(false);

  expect(getShareButton()).toBeDisabled();
});
