import { fireEventAsync, screen } from '@testing-library/react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { createOccurrence, createRecurringBasket } from '@/dev/test-utilities/fixtures/schedules';
import { createShopBasket, createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Occurrence } from '@/services/api/generated';

import { RecurringBasketsScreen } from './recurring-baskets-screen';

const OCCURRENCE_ROUTE = 'PUT /pro/recurring-baskets/recurring-1/occurrences';
const PAUSE_ROUTE = 'PUT /pro/recurring-baskets/recurring-1/pause';

const pressButton = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

function renderList(items = [createRecurringBasket()], user = createShopUser()) {
  mockApi('GET /pro/recurring-baskets', { items });
  return renderScreen(RecurringBasketsScreen, { user });
}

async function openOccurrence(overrides: Partial<Occurrence> = {}) {
  await renderList([createRecurringBasket({ occurrences: [createOccurrence(overrides)] })]);
  await pressButton(/^Today/);
}

it('explains recurring baskets when there is none', async () => {
  await renderList([]);

  expect(await screen.findByRole('heading', { name: 'Set it up once' })).toBeOnTheScreen();
});

it('shows the quantity and the publication time of the next day', async () => {
  await renderList();

  expect(await screen.findByText('4 baskets, on sale at 16:00')).toBeOnTheScreen();
});

it('disables creation for a suspended shop', async () => {
  await renderList([], createShopUser('suspended'));

  expect(await screen.findByRole('button', { name: 'New recurring basket' })).toBeDisabled();
});

it('changes the quantity of one day', async () => {
  const changeOccurrence = mockApi(OCCURRENCE_ROUTE);
  await openOccurrence();

  await pressButton('Increase: Quantity');
  await pressButton('Save');

  await screen.findByText('Day saved');
  expect(changeOccurrence.mock.lastCall?.[0].body).toEqual({
    day: '2027-01-12',
    isSkipped: false,
    quantity: 5,
  });
});

it('skips a later day', async () => {
  const changeOccurrence = mockApi(OCCURRENCE_ROUTE);
  await renderList();

  await pressButton('Next days');
  await pressButton(/^Tomorrow/);
  await pressButton('Skip this day');

  await screen.findByText('No basket will be published that day');
  expect(changeOccurrence.mock.lastCall?.[0].body).toMatchObject({
    day: '2027-01-13',
    isSkipped: true,
  });
});

it('restores a skipped day', async () => {
  const changeOccurrence = mockApi(OCCURRENCE_ROUTE);
  await openOccurrence({ status: 'skipped' });

  await pressButton('Restore this day');

  await screen.findByText('Day saved');
  expect(changeOccurrence.mock.lastCall?.[0].body).toMatchObject({ isSkipped: false });
});

it('explains that a day was published before the skip arrived', async () => {
  mockApiError(OCCURRENCE_ROUTE, 409, { code: 'already_published' });
  await openOccurrence();
  const occurrences = [createOccurrence({ status: 'published', basket: createShopBasket() })];
  mockApi('GET /pro/recurring-baskets', { items: [createRecurringBasket({ occurrences })] });

  await pressButton('Skip this day');

  expect(await screen.findByText(/has just gone on sale/)).toBeOnTheScreen();
});

it('disables skipping while offline', async () => {
  await openOccurrence();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Skip this day' })).toBeDisabled();
});

it('offers the actions of a published basket, except republishing', async () => {
  await openOccurrence({ status: 'published', basket: createShopBasket() });

  expect(screen.getByRole('button', { name: 'Change the quantity' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Publish again/ })).toBeNull();
});

it('pauses with the switch', async () => {
  const setPause = mockApi(PAUSE_ROUTE);
  await renderList();

  await fireEventAsync.press(await screen.findByRole('switch'));

  await screen.findByText(/^Paused\./);
  expect(setPause.mock.lastCall?.[0].body).toEqual({ isPaused: true });
});

it('keeps the switch on when the pause fails', async () => {
  mockApiError(PAUSE_ROUTE, 500, { code: 'internal_error' });
  await renderList();

  await fireEventAsync.press(await screen.findByRole('switch'));

  await screen.findByRole('alert');
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});
