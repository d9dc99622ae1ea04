import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { createFarmSummary } from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { HomeScreen } from './home-screen';

const fruitBasket = createBasket({
  id: 'basket-2',
  title: 'Panier pastèque',
  category: 'produce',
  allergens: [],
});

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));
const typeSearch = (text: string) => fireEvent.changeText(screen.getByLabelText('Search'), text);
const listTitles = () => screen.queryAllByText(/^Panier /).map((title) => title.props.children);

async function openSearch() {
  const listBaskets = mockApi('GET /baskets', createPage([createBasket(), fruitBasket]));
  mockApi('GET /farms', createPage([createFarmSummary()]));
  await renderScreen(HomeScreen, { user: createUser() });
  await screen.findByText('Panier boulangerie');
  pressButton('Search and filter');
  return { listBaskets };
}

function selectFilters(...names: string[]) {
  pressButton(/^Filters/);
  names.forEach((name) => fireEvent.press(screen.getByRole('checkbox', { name })));
}

it('narrows the list while typing, without a request', async () => {
  const { listBaskets } = await openSearch();

  typeSearch('PASTEQUE');

  expect(listTitles()).toEqual(['Panier pastèque']);
  expect(listBaskets).toHaveBeenCalledTimes(1);
});

it('drops the text when the search is closed', async () => {
  await openSearch();
  typeSearch('pasteque');

  pressButton('Close search');

  expect(listTitles()).toEqual(['Panier boulangerie', 'Panier pastèque']);
});

it('counts the results in the filter sheet', async () => {
  await openSearch();

  selectFilters('No gluten');

  expect(screen.getByRole('button', { name: 'Show 1 offer' })).toBeOnTheScreen();
});

it('clears every filter from the sheet', async () => {
  await openSearch();
  selectFilters('Bakery', 'No gluten');

  pressButton('Clear all');

  expect(screen.getByRole('button', { name: 'Show 2 offers' })).toBeOnTheScreen();
});

it('counts the active filters on their button', async () => {
  await openSearch();

  selectFilters('Bakery', 'Today');
  pressButton('Show 1 offer');

  expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
});

it('keeps an active filter removable after the search is closed', async () => {
  await openSearch();
  selectFilters('Bakery');
  pressButton('Show 1 offer');
  pressButton('Close search');

  pressButton('Remove filter: Bakery');

  expect(listTitles()).toEqual(['Panier boulangerie', 'Panier pastèque']);
});

it('applies no basket filter to farms', async () => {
  await openSearch();
  selectFilters('Bakery');
  pressButton('Show 1 offer');

  fireEvent.press(screen.getByRole('tab', { name: 'Farm' }));

  expect(await screen.findByText('Les Jardins de Cacao')).toBeOnTheScreen();
  expect(screen.queryByText('Bakery')).not.toBeOnTheScreen();
});

it('saves only the excluded allergens for the next launch', async () => {
  await openSearch();

  selectFilters('Bakery', 'No peanuts');

  expect(await AsyncStorage.getItem('offer-filters')).toContain(
    '"state":{"excludedAllergens":["peanuts"]}',
  );
});

describe('without a match', () => {
  it('offers to clear the search and the filters', async () => {
    await openSearch();
    typeSearch('couac');
    selectFilters('Meals');
    pressButton('No offers');

    pressButton('Clear search and filters');

    expect(listTitles()).toEqual(['Panier boulangerie', 'Panier pastèque']);
  });

  it('offers to search every municipality', async () => {
    await openSearch();
    typeSearch('couac');
    mockApi('GET /baskets', createPage([createBasket({ title: 'Panier couac' })]));

    pressButton('Search all of French Guiana');

    expect(await screen.findByText('Panier couac')).toBeOnTheScreen();
  });
});
