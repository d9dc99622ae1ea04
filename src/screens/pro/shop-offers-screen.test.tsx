import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { setServerTime } from '@/dev/test-utilities/app-state';
import { createPage } from '@/dev/test-utilities/fixtures/common';
import { createShopBasket, createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { ShopOffersScreen } from './shop-offers-screen';

const draft = createShopBasket({ status: 'draft', allowedActions: ['publish', 'edit', 'delete'] });
const reservedBasket = createShopBasket({
  quantity: 3,
  remaining: 1,
  activeOrderCount: 2,
  allowedActions: ['changeQuantity', 'cancelOrders'],
});

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

async function openActionSheet(basket = createShopBasket()) {
  mockApi('GET /pro/baskets', createPage([basket]));
  const navigation = await renderScreen(ShopOffersScreen, { user: createShopUser() });
  fireEvent.press(await screen.findByRole('button', { name: /Panier boulangerie/ }));
  return navigation;
}

it('lists ended baskets under Past', async () => {
  mockApi('GET /pro/baskets', ({ query }) =>
    createPage(query.scope === 'past' ? [createShopBasket({ status: 'expired' })] : []),
  );
  await renderScreen(ShopOffersScreen);

  fireEvent.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});

it('omits an action that the server does not allow', async () => {
  await openActionSheet();

  expect(screen.queryByRole('button', { name: 'Cancel orders' })).toBeNull();
});

it('opens the form to edit a basket', async () => {
  const { onNavigate } = await openActionSheet();

  pressButton('Edit');

  expect(onNavigate).toHaveBeenCalledWith('EditBasket', { basketId: 'basket-1' });
});

it.each([
  ['its own slot before that starts', '2027-01-12T20:59:00Z', '2027-01-12T21:00:00Z'],
  ['the next slot once its own has started', '2027-01-12T21:01:00Z', '2027-01-13T21:00:00Z'],
])('publishes a draft with %s', async (_name, serverTime, expectedStart) => {
  const publishDraft = mockApi('POST /pro/baskets/basket-1/publish', createShopBasket());
  setServerTime(serverTime);
  await openActionSheet(draft);

  pressButton(/^Publish/);

  await screen.findByText('Basket published');
  expect(publishDraft.mock.lastCall?.[0].body).toMatchObject({ slotStart: expectedStart });
});

it('confirms the publication of a draft whose response was lost', async () => {
  mockNetworkError('POST /pro/baskets/basket-1/publish');
  await openActionSheet(draft);
  mockApi('GET /pro/baskets', createPage([createShopBasket()]));

  pressButton(/^Publish/);

  expect(await screen.findByText('Basket published')).toBeOnTheScreen();
});

it('removes a deleted draft from the list', async () => {
  mockApi('DELETE /pro/baskets/basket-1');
  await openActionSheet(draft);
  mockApi('GET /pro/baskets', createPage([]));

  pressButton('Delete the draft');
  pressButton('Yes, delete');

  expect(await screen.findByText('No baskets on sale')).toBeOnTheScreen();
});

it('saves a changed quantity and no other field', async () => {
  const setQuantity = mockApi('PUT /pro/baskets/basket-1/quantity', createShopBasket());
  await openActionSheet();

  pressButton('Change the quantity');
  pressButton(/^Increase/);
  pressButton('Save');

  await screen.findByText('Quantity saved');
  expect(setQuantity.mock.lastCall?.[0].body).toEqual({ quantity: 3 });
});

it('keeps the quantity at or above the reserved baskets', async () => {
  await openActionSheet(reservedBasket);

  pressButton('Change the quantity');
  pressButton(/^Decrease/);

  expect(screen.getByRole('button', { name: /^Decrease/ })).toBeDisabled();
});

it('stops a sale after a confirmation', async () => {
  mockApi('POST /pro/baskets/basket-1/withdraw', createShopBasket());
  await openActionSheet();

  pressButton('Stop selling');
  pressButton('Yes, stop selling');

  expect(await screen.findByText('The basket is no longer on sale')).toBeOnTheScreen();
});

it('requires a reason to cancel orders', async () => {
  await openActionSheet(reservedBasket);

  pressButton('Cancel orders');
  pressButton('Cancel and refund');

  expect(await screen.findByText('Give the reason for the cancellation.')).toBeOnTheScreen();
});

it('keeps the reason after a failed cancellation', async () => {
  mockApiError('POST /pro/baskets/basket-1/cancel-orders', 500, { code: 'internal_error' });
  await openActionSheet(reservedBasket);
  pressButton('Cancel orders');

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Panne de four');
  pressButton('Cancel and refund');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Panne de four');
});

it('asks before closing over a typed reason', async () => {
  await openActionSheet(reservedBasket);
  pressButton('Cancel orders');
  await fireEventAsync.changeText(screen.getByLabelText('Reason'), 'Panne de four');

  pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const olderBasket = createShopBasket({ id: 'basket-2', title: 'Panier traiteur' });
  mockApi('GET /pro/baskets', ({ query }) =>
    query.cursor ? createPage([olderBasket]) : createPage([draft], 'cursor-1'),
  );

  await renderScreen(ShopOffersScreen);

  expect(await screen.findByText('Panier traiteur')).toBeOnTheScreen();
});
