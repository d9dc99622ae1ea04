import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FakeSystemNotifications } from '@/dev/stand-ins/fake-system-notifications';
import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createPage, createPhoto, createUser } from '@/dev/test-utilities/fixtures/common';
import { createFarmSummary } from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Favourite } from '@/services/api/generated';
import type { Permission } from '@/services/device/permission';

import { FavouritesScreen } from './favourites-screen';

function renderFavourite(overrides: Partial<Favourite> = {}, permission?: Permission) {
  const basket = createBasket();
  const shop = { ...basket.partner, type: 'shop', photo: createPhoto(), baskets: [basket] };
  mockApi('GET /favourites', createPage([{ ...shop, ...overrides }]));
  mockApi('GET /favourites/index', { partnerIds: ['partner-1'] });
  const services = { systemNotifications: new FakeSystemNotifications(permission) };
  return renderScreen(FavouritesScreen, { user: createUser(), services });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('opens a live basket of a favourite shop', async () => {
  const { onNavigate } = await renderFavourite();

  await pressButton(/^Panier boulangerie/);

  expect(onNavigate).toHaveBeenCalledWith('BasketDetail', { basketId: 'basket-1' });
});

it('opens the page of a favourite', async () => {
  const { onNavigate } = await renderFavourite();

  await pressButton(/^Fournil des Palmistes/);

  expect(onNavigate).toHaveBeenCalledWith('Partner', { partnerId: 'partner-1' });
});

it('labels a sold-out basket', async () => {
  await renderFavourite({ baskets: [createBasket({ remaining: 0 })] });

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});

it('hides a cached basket whose slot has ended', async () => {
  await renderFavourite({ baskets: [createBasket({ slotEnd: '2027-01-12T17:00:00Z' })] });

  expect(await screen.findByText(/^No basket right now/)).toBeOnTheScreen();
});

it('shows the products of a favourite farm', async () => {
  const farm = createFarmSummary({ productNames: ['Ananas', 'Couac'] });

  await renderFavourite({ type: 'farm', baskets: [], farm });

  expect(await screen.findByText('Ananas, Couac')).toBeOnTheScreen();
});

it('drops an unfollowed partner before the server answers', async () => {
  mockApi('DELETE /favourites/partner-1', () => new Promise(() => {}));
  await renderFavourite();

  await pressButton('Remove Fournil des Palmistes from favourites');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

it('offers the notification permission until it is granted', async () => {
  await renderFavourite({}, 'requestable');

  await pressButton('Turn on notifications');

  await waitForElementToBeRemoved(() => screen.getByText('Notifications are off'));
});

it('opens the settings for a blocked notification permission', async () => {
  await renderFavourite({}, 'blocked');

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('asks a visitor to sign in', async () => {
  await renderScreen(FavouritesScreen);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
