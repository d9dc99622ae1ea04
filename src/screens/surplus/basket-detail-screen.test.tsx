import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setOnline, setServerTime, type AppStateOptions } from '@/dev/test-utilities/app-state';
import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { createHeldOrder, createQuote } from '@/dev/test-utilities/fixtures/orders';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { BasketDetail } from '@/services/api/generated';

import { BasketDetailScreen } from './basket-detail-screen';

function mockBasket(overrides: Partial<BasketDetail> = {}) {
  mockApi('GET /baskets/basket-1', { ...createBasket(), quote: createQuote(), ...overrides });
}

async function renderBasket(options: AppStateOptions = {}) {
  const result = await renderScreen(BasketDetailScreen, {
    params: { basketId: 'basket-1' },
    user: createUser(),
    ...options,
  });
  await screen.findByRole('heading', { name: 'Panier boulangerie' });
  return result;
}

const getReserveButton = () => screen.getByRole('button', { name: /^Reserve/ });
const getIncreaseButton = () => screen.getByRole('button', { name: 'Increase: Quantity' });

beforeEach(() => mockBasket());

it.each(['1 × Panier boulangerie, 6.00 €', 'Service fee, 0.50 €', 'Total, 6.50 €'])(
  'shows the line "%s"',
  async (expectedLine) => {
    await renderBasket();

    expect(screen.getByLabelText(expectedLine)).toBeOnTheScreen();
  },
);

it('lists the possible allergens', async () => {
  await renderBasket();

  expect(screen.getByText('Gluten, milk, eggs')).toBeOnTheScreen();
});

it("shows the server's quote for a new quantity", async () => {
  await renderBasket();
  mockBasket({ quote: createQuote({ totalCents: 1260 }) });

  fireEvent.press(getIncreaseButton());

  expect(await screen.findByRole('button', { name: 'Reserve · 12.60 €' })).toBeOnTheScreen();
});

it('limits the quantity to the stock', async () => {
  mockBasket({ remaining: 1 });
  await renderBasket();

  expect(getIncreaseButton()).toBeDisabled();
});

it('opens Checkout after a reservation', async () => {
  mockApi('POST /surplus-orders', createHeldOrder());
  const { onNavigate } = await renderBasket();

  fireEvent.press(getReserveButton());

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Checkout', { orderId: 'order-1' }));
});

it('asks a visitor to sign in before reserving', async () => {
  const { onNavigate } = await renderBasket({ user: undefined });

  fireEvent.press(getReserveButton());

  expect(onNavigate).toHaveBeenCalledWith('SignIn');
});

it('says "Just sold out" when another customer took the last basket', async () => {
  await renderBasket();
  mockBasket({ remaining: 0, status: 'soldOut' });
  mockApiError('POST /surplus-orders', 409, { code: 'sold_out' });

  fireEvent.press(getReserveButton());
  await screen.findByText('Every basket has been reserved.');

  expect(screen.getByText('Just sold out')).toBeOnTheScreen();
});

it("leads back to the customer's own hold on the last basket", async () => {
  mockBasket({ remaining: 0, status: 'soldOut' });
  mockApi('GET /orders', createPage([createHeldOrder()]));
  const { onNavigate } = await renderBasket();

  fireEvent.press(await screen.findByRole('button', { name: 'Continue to payment' }));

  expect(onNavigate).toHaveBeenCalledWith('Checkout', { orderId: 'order-1' });
});

it('stops offering the basket when its slot ends', async () => {
  await renderBasket();

  setServerTime('2027-01-12T22:00:00Z');

  expect(screen.getByText('The pickup slot for this basket has ended.')).toBeOnTheScreen();
});

describe('disables Reserve', () => {
  it('while offline', async () => {
    await renderBasket();

    setOnline(false);

    expect(getReserveButton()).toBeDisabled();
  });

  it("for the shop's own offer", async () => {
    const partner = { id: 'partner-1', type: 'shop', name: 'Fournil', status: 'approved' } as const;
    await renderBasket({ user: createUser({ partner }) });

    expect(getReserveButton()).toBeDisabled();
  });

  it('when the app has no card tokenizer', async () => {
    await renderBasket({ services: { cardTokenizer: undefined } });

    expect(getReserveButton()).toBeDisabled();
  });

  it('when the server has no payment gateway', async () => {
    mockApi('GET /capabilities', { paymentsAvailable: false });
    await renderBasket();
    await screen.findByText('Payment is unavailable at the moment.');

    expect(getReserveButton()).toBeDisabled();
  });
});
