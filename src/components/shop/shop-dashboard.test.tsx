import { fireEvent, screen } from '@testing-library/react-native';

import { createPaidOrder } from '@/dev/test-utilities/fixtures/orders';
import { createRecurringBasket } from '@/dev/test-utilities/fixtures/schedules';
import {
  createShopBasket,
  createShopDashboard,
  createShopUser,
} from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { ShopDashboard } from './shop-dashboard';

function renderDashboard(dashboard = createShopDashboard(), user = createShopUser()) {
  mockApi('GET /pro/shop-dashboard', dashboard);
  return renderScreen(ShopDashboard, { user });
}

async function republishSuggestion() {
  await renderDashboard(
    createShopDashboard({ republishSuggestion: createShopBasket({ status: 'expired' }) }),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Publish again' }));
  fireEvent.press(screen.getByRole('button', { name: 'Publish the basket' }));
}

it.each(['3 to hand over', '5 collected', '2 on sale'])('shows the count "%s"', async (label) => {
  await renderDashboard();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('labels a paid reservation as to hand over', async () => {
  await renderDashboard(createShopDashboard({ reservations: [createPaidOrder()] }));

  expect(await screen.findByText('To hand over')).toBeOnTheScreen();
});

it('shows more than five reservations on request', async () => {
  const reservations = Array.from({ length: 7 }, (_, index) =>
    createPaidOrder({ id: `order-${index}` }),
  );
  await renderDashboard(createShopDashboard({ reservations }));

  fireEvent.press(await screen.findByRole('button', { name: 'Show all 7 reservations' }));

  expect(screen.getAllByText('1 × Panier boulangerie')).toHaveLength(7);
});

it('republishes the suggested basket in two taps', async () => {
  const createBasket = mockApi('POST /pro/baskets', createShopBasket());

  await republishSuggestion();

  await screen.findByText('Basket published');
  expect(createBasket.mock.lastCall?.[0].body).toMatchObject({
    slotStart: '2027-01-13T21:00:00Z',
    status: 'published',
  });
});

it('explains a suggested slot that has started in the meantime', async () => {
  mockApiError('POST /pro/baskets', 400, {
    code: 'invalid_input',
    fields: { slotStart: { reason: 'in_past' } },
  });

  await republishSuggestion();

  expect(await screen.findByText(/That slot has already started/)).toBeOnTheScreen();
});

it('disables Publish for a suspended shop', async () => {
  await renderDashboard(createShopDashboard(), createShopUser('suspended'));

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('opens Pickups even when the dashboard fails to load', async () => {
  mockApiError('GET /pro/shop-dashboard', 500, { code: 'internal_error' });
  const { onNavigate } = await renderScreen(ShopDashboard, { user: createShopUser() });
  await screen.findByRole('button', { name: 'Try again' });

  fireEvent.press(screen.getByRole('button', { name: 'Scan' }));

  expect(onNavigate).toHaveBeenCalledWith('Pickups');
});

it('opens the current day of a recurring basket', async () => {
  await renderDashboard(createShopDashboard({ recurringBaskets: [createRecurringBasket()] }));

  fireEvent.press(await screen.findByRole('button', { name: '4 baskets, on sale at 16:00' }));

  expect(screen.getByRole('button', { name: 'Skip this day' })).toBeOnTheScreen();
});
