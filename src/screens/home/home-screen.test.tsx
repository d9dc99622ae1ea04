import { fireEvent, screen } from '@testing-library/react-native';

import { FakeLocation } from '@/dev/stand-ins/fake-location';
import { setOnline, setServerTime } from '@/dev/test-utilities/app-state';
import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { HomeScreen } from './home-screen';

const bakeryBasket = createBasket();
const fruitBasket = createBasket({ id: 'basket-2', title: 'Panier de fruits', priceCents: 400 });

const findBakeryCard = () => screen.findByRole('button', { name: /Panier boulangerie/ });

it.each([
  ['price', '6.00 €'],
  ['original value', '10.00 €'],
  ['discount', '−40 %'],
  ['stock', 'Only 2 left'],
  ['slot in Cayenne time', 'Today, 18:00 – 19:00'],
  ['shop and distance', 'Fournil des Palmistes · 450 m'],
])('shows the %s on a basket card', async (_name, expectedText) => {
  mockApi('GET /baskets', createPage([bakeryBasket]));
  await renderScreen(HomeScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the basket of a pressed card', async () => {
  mockApi('GET /baskets', createPage([bakeryBasket]));
  const { onNavigate } = await renderScreen(HomeScreen);

  fireEvent.press(await findBakeryCard());

  expect(onNavigate).toHaveBeenCalledWith('BasketDetail', { basketId: 'basket-1' });
});

it('labels a sold-out basket', async () => {
  mockApi('GET /baskets', createPage([createBasket({ remaining: 0, status: 'soldOut' })]));
  await renderScreen(HomeScreen);

  expect(await findBakeryCard()).toHaveTextContent(/Sold out/);
});

it('removes a basket when its slot ends', async () => {
  mockApi('GET /baskets', createPage([bakeryBasket]));
  await renderScreen(HomeScreen);
  await findBakeryCard();

  setServerTime('2027-01-12T22:00:01Z');

  expect(screen.queryByText('Panier boulangerie')).not.toBeOnTheScreen();
});

it('names the municipality instead of the distance without location permission', async () => {
  mockApi('GET /baskets', createPage([bakeryBasket]));
  await renderScreen(HomeScreen, { services: { location: new FakeLocation(null) } });

  expect(await screen.findByText('Fournil des Palmistes · Cayenne')).toBeOnTheScreen();
});

it('offers Settings in the sort sheet without location permission', async () => {
  await renderScreen(HomeScreen, { services: { location: new FakeLocation(null) } });

  fireEvent.press(screen.getByRole('button', { name: 'Sort by, Distance' }));

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('shows the first page while the second is loading', async () => {
  mockApi('GET /baskets', ({ query }) =>
    query.cursor ? new Promise(() => {}) : createPage([bakeryBasket], 'page-2'),
  );
  await renderScreen(HomeScreen);

  expect(await findBakeryCard()).toBeOnTheScreen();
});

it('sorts the baskets of every page together', async () => {
  mockApi('GET /baskets', ({ query }) =>
    query.cursor === 'page-2' ? createPage([fruitBasket]) : createPage([bakeryBasket], 'page-2'),
  );
  await renderScreen(HomeScreen);
  await screen.findByText('Panier de fruits');

  fireEvent.press(screen.getByRole('button', { name: 'Sort by, Distance' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Price' }));

  const [firstTitle] = await screen.findAllByText(/^Panier/);
  expect(firstTitle).toHaveTextContent('Panier de fruits');
});

it('keeps the cached baskets while offline', async () => {
  mockApi('GET /baskets', createPage([bakeryBasket]));
  await renderScreen(HomeScreen);
  await findBakeryCard();

  setOnline(false);

  expect(screen.getByText('Panier boulangerie')).toBeOnTheScreen();
});

it("starts in the user's own municipality", async () => {
  await renderScreen(HomeScreen, { user: createUser({ municipalityCode: '97304' }) });

  expect(screen.getByRole('button', { name: 'Municipality, Kourou' })).toBeOnTheScreen();
});

it('lists every municipality under "All of French Guiana"', async () => {
  mockApi('GET /baskets', ({ query }) => createPage(query.municipalityCode ? [] : [bakeryBasket]));
  await renderScreen(HomeScreen, { user: createUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Change municipality' }));
  fireEvent.press(screen.getByRole('radio', { name: 'All of French Guiana' }));

  expect(await findBakeryCard()).toBeOnTheScreen();
});

it('shows the empty state without offers', async () => {
  mockApi('GET /baskets', createPage([]));
  await renderScreen(HomeScreen);

  expect(await screen.findByText('No offers near you yet')).toBeOnTheScreen();
});

it('shows no basket in the Farm area', async () => {
  mockApi('GET /baskets', createPage([bakeryBasket]));
  await renderScreen(HomeScreen);
  await findBakeryCard();

  fireEvent.press(screen.getByRole('tab', { name: 'Farm' }));

  expect(screen.queryByText('Panier boulangerie')).not.toBeOnTheScreen();
});

it("starts in the profile's last area on a new phone", async () => {
  await renderScreen(HomeScreen, { user: createUser({ lastArea: 'farm' }) });

  expect(screen.getByRole('tab', { name: 'Farm' })).toBeSelected();
});
