import { screen } from '@testing-library/react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { CustomerImpactCard, ShopImpactCard } from './impact-cards';

it("shows a customer's baskets and savings", async () => {
  mockApi('GET /me/impact', { basketCount: 3, savedCents: 1090 });

  await renderScreen(CustomerImpactCard);

  expect(await screen.findByLabelText('3 baskets saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('10.90 € saved')).toBeOnTheScreen();
});

it("shows a shop's baskets and recovered income", async () => {
  mockApi('GET /pro/impact', { basketCount: 1, recoveredCents: 600 });

  await renderScreen(ShopImpactCard);

  expect(await screen.findByLabelText('1 basket saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('6.00 € income recovered')).toBeOnTheScreen();
});

it('invites a first pickup in place of zero sums', async () => {
  mockApi('GET /me/impact', { basketCount: 0, savedCents: 0 });

  await renderScreen(CustomerImpactCard);

  expect(await screen.findByText(/^Collect a first basket/)).toBeOnTheScreen();
});

it('offers a retry when the sums fail to load', async () => {
  mockApiError('GET /me/impact', 500, { code: 'internal_error' });

  await renderScreen(CustomerImpactCard);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('says offline that the sums need a connection', async () => {
  setOnline(false);

  await renderScreen(CustomerImpactCard);

  expect(screen.getByText(/once you are back online/)).toBeOnTheScreen();
});
