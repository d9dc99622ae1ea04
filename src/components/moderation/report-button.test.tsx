import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { ReportButton } from './report-button';
import type { ReportSubject } from './report-steps';

const basket = { type: 'basket', id: 'basket-1' } as const;

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));
const getDetails = () => screen.getByLabelText('Details (optional)');

async function openSheet(target: ReportSubject = basket) {
  await renderScreen(() => <ReportButton target={target} />, { user: createUser() });
  pressButton(/^Report/);
}

function sendReport(details = '') {
  fireEvent.press(screen.getByRole('radio', { name: 'False or misleading' }));
  fireEvent.changeText(getDetails(), details);
  pressButton('Send the report');
}

const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByText('Send the report')).toBeNull());

it('sends the reason and the trimmed details', async () => {
  const report = mockApi('POST /reports');
  await openSheet();

  sendReport(' Photo d’un autre commerce ');

  await waitUntilClosed();
  expect(report.mock.calls[0]?.[0].body).toEqual({
    target: { type: 'basket', id: 'basket-1' },
    reason: 'misleading',
    details: 'Photo d’un autre commerce',
  });
});

it('requires a reason', async () => {
  await openSheet();

  pressButton('Send the report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('keeps the details after a refusal', async () => {
  mockApiError('POST /reports', 429, { code: 'rate_limited' });
  await openSheet();

  sendReport('Prix faux');

  await screen.findByRole('alert');
  expect(getDetails()).toHaveDisplayValue('Prix faux');
});

it('asks before closing over typed details', async () => {
  await openSheet();
  fireEvent.changeText(getDetails(), 'Prix faux');

  pressButton('Close');

  await screen.findByRole('alert');
  expect(getDetails()).toHaveDisplayValue('Prix faux');
});

it('disables sending while offline', async () => {
  await openSheet();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send the report' })).toBeDisabled();
});

it('reports the candidate that is picked from a later page', async () => {
  const report = mockApi('POST /reports');
  const candidates = Array.from({ length: 21 }, (_, index) => ({
    id: `product-${index}`,
    title: `Produit ${index}`,
  }));
  await openSheet({ type: 'product', candidates });

  pressButton('Show more');
  pressButton('Produit 20');
  sendReport();

  await waitUntilClosed();
  expect(report.mock.calls[0]?.[0].body).toMatchObject({
    target: { type: 'product', id: 'product-20' },
  });
});

it('leads a visitor to sign-in', async () => {
  const { onNavigate } = await renderScreen(() => <ReportButton target={basket} />);

  pressButton('Report this basket');

  expect(onNavigate.mock.calls[0]?.[0]).toBe('SignIn');
});

it('shows no button to the owner of the content', async () => {
  const user = createShopUser();

  await renderScreen(() => <ReportButton target={basket} partnerId={user.partner?.id} />, { user });

  expect(screen.queryByRole('button', { name: 'Report this basket' })).toBeNull();
});
