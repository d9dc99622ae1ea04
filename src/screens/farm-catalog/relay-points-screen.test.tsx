import { screen } from '@testing-library/react-native';

import { createLocation } from '@/dev/test-utilities/fixtures/common';
import {
  createFarmCatalog,
  createFarmOwner,
  createRelayPoint,
} from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { RelayPointsScreen } from './relay-points-screen';

it("lists the relay point nearest to the farmer's municipality first", async () => {
  const saintLaurent = createLocation({ latitude: 5.5, longitude: -54.03 });
  mockApi('GET /pro/farm-catalog', createFarmCatalog());
  mockApi('GET /pro/relay-points', {
    items: [
      createRelayPoint({ id: 'relay-2', name: 'Relais du Fleuve', location: saintLaurent }),
      createRelayPoint({ name: 'Relais du Marché' }),
    ],
  });

  await renderScreen(RelayPointsScreen, { user: createFarmOwner() });

  expect((await screen.findAllByText(/^Relais du/))[0]).toHaveTextContent('Relais du Marché');
});
