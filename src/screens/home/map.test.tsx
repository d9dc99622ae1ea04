import { fireEvent, screen } from '@testing-library/react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createLocation, createPage } from '@/dev/test-utilities/fixtures/common';
import { createFarmSummary } from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { emitMapEvent, stubMap } from '@/dev/test-utilities/stub-map';
import type { Basket } from '@/services/api/generated';
import type { AppServices } from '@/services/app-services';

import { HomeScreen } from './home-screen';

function createBasketAt(title: string, latitude: number, longitude: number): Basket {
  const partner = { ...createBasket().partner, location: createLocation({ latitude, longitude }) };
  return createBasket({ id: title, title, partner });
}

const matouryBasket = createBasketAt('Panier de Matoury', 4.85, -52.331);
const manaBasket = createBasketAt('Panier de Mana', 5.667, -53.777);

const findPin = (name: RegExp) => screen.findByRole('radio', { name });

async function openMap(baskets: Basket[], services?: Partial<AppServices>) {
  mockApi('GET /baskets', createPage(baskets));
  const result = await renderScreen(HomeScreen, { services });
  fireEvent.press(screen.getByRole('button', { name: 'Map' }));
  return result;
}

it('opens the basket of a pressed pin from its card', async () => {
  const { onNavigate } = await openMap([createBasket(), manaBasket]);

  fireEvent.press(await findPin(/^Panier de Mana, 6.00/));
  fireEvent.press(screen.getByRole('button', { name: /^Panier/ }));

  expect(onNavigate).toHaveBeenCalledWith('BasketDetail', { basketId: 'Panier de Mana' });
});

it('gives a shop one pin with its lowest price in stock', async () => {
  await openMap([
    createBasket(),
    createBasket({ id: 'basket-2', priceCents: 450 }),
    createBasket({ id: 'basket-3', priceCents: 300, remaining: 0 }),
  ]);

  expect(await findPin(/^3 offers, 4.50/)).toBeOnTheScreen();
});

it('labels the pin of a sold-out basket', async () => {
  await openMap([createBasket({ remaining: 0 })]);

  expect(await findPin(/^Panier boulangerie, Sold out$/)).toBeOnTheScreen();
});

it('splits a pin of several shops when it is pressed', async () => {
  await openMap([createBasket(), matouryBasket, manaBasket]);

  fireEvent.press(await findPin(/^2 offers/));

  expect(await findPin(/^Panier de Matoury/)).toBeOnTheScreen();
});

it('shows only the pins that match the search', async () => {
  await openMap([createBasket(), manaBasket]);
  fireEvent.press(screen.getByRole('button', { name: 'Search and filter' }));

  fireEvent.changeText(screen.getByLabelText('Search'), 'mana');

  expect(await findPin(/^Panier/)).toHaveAccessibleName(/Mana/);
});

it('stays on the map in the Farm area', async () => {
  mockApi('GET /farms', createPage([createFarmSummary()]));
  await openMap([createBasket()]);

  fireEvent.press(screen.getByRole('tab', { name: 'Farm' }));

  expect(await findPin(/^Les Jardins de Cacao, 2.10/)).toBeOnTheScreen();
});

it('lists address cards without a map token', async () => {
  await openMap([createBasket()], { map: undefined });

  expect(await screen.findByText(/12 place des Palmistes, Cayenne/)).toBeOnTheScreen();
});

it('lists address cards when the tiles fail', async () => {
  await openMap([createBasket()], { map: stubMap });

  await emitMapEvent('loadFailure');

  expect(await screen.findByText(/12 place des Palmistes, Cayenne/)).toBeOnTheScreen();
});

it('loads the map again when the connection returns', async () => {
  await openMap([createBasket()], { map: stubMap });
  await emitMapEvent('loadFailure');
  setOnline(false);

  setOnline(true);

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
