import { fireEvent, screen } from '@testing-library/react-native';

import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { createFarmSummary } from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { setPreferences } from '@/stores/preferences-store';

import { HomeScreen } from './home-screen';

async function renderFarmArea(farms = [createFarmSummary()]) {
  const listFarms = mockApi('GET /farms', createPage(farms));
  return {
    listFarms,
    ...(await renderScreen(HomeScreen, { user: createUser({ lastArea: 'farm' }) })),
  };
}

const findFarmCard = () => screen.findByRole('button', { name: /^Les Jardins de Cacao/ });

it.each([
  ['main products', /Aubergine, Ananas, Concombre…/],
  ['lowest price', /from 2.10 €\/kg/],
  ['next handover', /Next handover Saturday/],
  ['municipality and distance', /Roura · 43 km/],
  ['handover modes', /Relay.*Delivery/],
])('shows the %s on a farm card', async (_name, expectedText) => {
  await renderFarmArea();

  expect(await findFarmCard()).toHaveTextContent(expectedText);
});

it('requests the farms of the selected municipality', async () => {
  const { listFarms } = await renderFarmArea();
  await findFarmCard();

  expect(listFarms.mock.lastCall?.[0].query.municipalityCode).toBe('97302');
});

it('sorts farms by their lowest price', async () => {
  setPreferences({ sortOrder: 'price' });
  const orchard = createFarmSummary({ id: 'farm-2', name: 'Verger', lowestPriceCents: 150 });
  await renderFarmArea([createFarmSummary(), orchard]);

  const [firstTitle] = await screen.findAllByText(/Verger|Les Jardins/);

  expect(firstTitle).toHaveTextContent('Verger');
});

it('opens the farmer page of a pressed card', async () => {
  const { onNavigate } = await renderFarmArea();

  fireEvent.press(await findFarmCard());

  expect(onNavigate).toHaveBeenCalledWith('Partner', { partnerId: 'farm-1' });
});
