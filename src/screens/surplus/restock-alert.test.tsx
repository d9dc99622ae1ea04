import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { setOnline, type AppStateOptions } from '@/dev/test-utilities/app-state';
import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createQuote } from '@/dev/test-utilities/fixtures/orders';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { BasketStatus } from '@/services/api/generated';

import { BasketDetailScreen } from './basket-detail-screen';

const SUBSCRIBE_LABEL = 'Notify me if it comes back';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function renderBasket(options: AppStateOptions = {}, status: BasketStatus = 'soldOut') {
  mockApi('GET /baskets/basket-1', {
    ...createBasket({ status, remaining: 0 }),
    quote: createQuote(),
  });
  const callbacks = await renderScreen(BasketDetailScreen, {
    params: { basketId: 'basket-1' },
    user: createUser(),
    ...options,
  });
  await findButton('See other offers');
  return callbacks;
}

afterEach(() => jest.useRealTimers());

it('subscribes to a sold-out basket', async () => {
  const addAlert = mockApi('PUT /restock-alerts/basket-1');
  mockApi('GET /restock-alerts', () => ({
    basketIds: addAlert.mock.calls.length > 0 ? ['basket-1'] : [],
  }));
  await renderBasket();

  await fireEventAsync.press(await findButton(SUBSCRIBE_LABEL));

  await screen.findByText('Alert on');
  await waitFor(() => expect(addAlert).toHaveBeenCalledTimes(1));
});

it('cancels an alert', async () => {
  const removeAlert = mockApi('DELETE /restock-alerts/basket-1');
  mockApi('GET /restock-alerts', { basketIds: ['basket-1'] });
  await renderBasket();

  await fireEventAsync.press(await findButton('Cancel the alert'));

  await waitFor(() => expect(removeAlert).toHaveBeenCalledTimes(1));
});

it('offers the alert again after a failed subscription', async () => {
  mockApiError('PUT /restock-alerts/basket-1', 500, { code: 'internal_error' });
  await renderBasket();

  await fireEventAsync.press(await findButton(SUBSCRIBE_LABEL));

  await screen.findByText('Alert not changed');
  expect(await findButton(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

it('opens sign-in for a visitor', async () => {
  const { onNavigate } = await renderBasket({ user: undefined });

  await fireEventAsync.press(await findButton(SUBSCRIBE_LABEL));

  expect(onNavigate.mock.lastCall?.[0]).toBe('SignIn');
});

it('disables the alert while offline', async () => {
  await renderBasket();

  setOnline(false);

  expect(await findButton(SUBSCRIBE_LABEL)).toBeDisabled();
});

it('offers no alert for a withdrawn basket', async () => {
  await renderBasket({}, 'withdrawn');

  expect(screen.queryByText(SUBSCRIBE_LABEL)).toBeNull();
});

it('offers no alert to the shop itself', async () => {
  await renderBasket({ user: createShopUser() });

  expect(screen.queryByText(SUBSCRIBE_LABEL)).toBeNull();
});

it('shows returned stock to a visitor without a socket', async () => {
  jest.useFakeTimers();
  await renderBasket({ user: undefined });
  mockApi('GET /baskets/basket-1', { ...createBasket(), quote: createQuote() });

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await findButton(/^Reserve/)).toBeOnTheScreen();
});
