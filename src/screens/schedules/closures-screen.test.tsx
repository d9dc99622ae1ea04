import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { createClosure } from '@/dev/test-utilities/fixtures/schedules';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { ClosuresScreen } from './closures-screen';
import { NewClosureScreen } from './new-closure-screen';

const pressButton = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

function renderClosures(items = [createClosure()], user = createShopUser()) {
  mockApi('GET /pro/closures', { items });
  return renderScreen(ClosuresScreen, { user });
}

async function selectDay(fieldName: RegExp, dayName: string) {
  await pressButton(fieldName);
  await fireEventAsync.press(screen.getByRole('radio', { name: dayName }));
  await pressButton('Confirm');
}

it('explains closures when there is none', async () => {
  await renderClosures([]);

  expect(await screen.findByRole('heading', { name: 'No closure planned' })).toBeOnTheScreen();
});

it('shows no warning for a closure that overlaps nothing', async () => {
  await renderClosures();

  await screen.findByText('Closed from 18 January to 24 January');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('warns about the offers and orders in a closure', async () => {
  await renderClosures([createClosure({ basketCount: 1, orderCount: 2 })]);

  expect(await screen.findByText('Already on these dates: 1 offer, 2 orders')).toBeOnTheScreen();
});

it('leads a farmer from the warning to the orders', async () => {
  const { onNavigate } = await renderClosures(
    [createClosure({ orderCount: 1 })],
    createFarmOwner(),
  );

  await pressButton('See my orders');

  expect(onNavigate.mock.lastCall?.[0]).toBe('FarmOrders');
});

it('removes a closure after confirmation', async () => {
  mockApi('DELETE /pro/closures/closure-1');
  await renderClosures();
  await pressButton(/^Remove:/);
  mockApi('GET /pro/closures', { items: [] });

  await pressButton('Yes, reopen');

  expect(await screen.findByText('Closure removed')).toBeOnTheScreen();
});

it('saves the chosen days', async () => {
  const addClosure = mockApi('POST /pro/closures');
  await renderScreen(NewClosureScreen);
  await selectDay(/^Last closed day/, 'Sunday 17 January');

  await pressButton('Save');

  await screen.findByText('Closure saved');
  expect(addClosure.mock.lastCall?.[0].body).toEqual({
    firstDay: '2027-01-13',
    lastDay: '2027-01-17',
  });
});

it('moves the last day to a later first day', async () => {
  await renderScreen(NewClosureScreen);

  await selectDay(/^First closed day/, 'Wednesday 20 January');

  expect(screen.getByText('Closed on 20 January')).toBeOnTheScreen();
});

it('shows a refused day beside its field', async () => {
  mockApiError('POST /pro/closures', 400, {
    code: 'invalid_input',
    fields: { lastDay: { reason: 'too_far_ahead', limit: 365 } },
  });
  await renderScreen(NewClosureScreen);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/365 days/);
});
