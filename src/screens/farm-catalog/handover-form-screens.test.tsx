import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  createFarmCatalog,
  createFarmOwner,
  createRelayPoint,
} from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import {
  DeliveryFormScreen,
  FarmPickupFormScreen,
  RelayPointFormScreen,
} from './handover-form-screens';

const user = createFarmOwner();

async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function saveForm(onGoBack: jest.Mock) {
  const saveOption = mockApi('PUT /pro/handover-options', createFarmCatalog());
  await pressControl('button', 'Save');
  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  return saveOption.mock.lastCall?.[0].body;
}

beforeEach(() => {
  mockApi('GET /pro/farm-catalog', createFarmCatalog());
  mockApi('GET /pro/relay-points', { items: [createRelayPoint()] });
});

it('saves one window for each chosen day', async () => {
  const { onGoBack } = await renderScreen(FarmPickupFormScreen, { user });

  await pressControl('checkbox', 'Sunday');

  expect(await saveForm(onGoBack)).toEqual({
    mode: 'farm',
    weeklyWindows: [
      { weekday: 6, startMinute: 480, endMinute: 720 },
      { weekday: 7, startMinute: 480, endMinute: 720 },
    ],
  });
});

it('requires a day in an added time slot', async () => {
  await renderScreen(FarmPickupFormScreen, { user });
  await pressControl('button', 'Add a time slot');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

it('rejects a window that ends before it starts', async () => {
  await renderScreen(FarmPickupFormScreen, { user });
  await pressControl('button', 'From, 08:00');
  await pressControl('radio', '13 h');
  await pressControl('button', 'Confirm');

  await pressControl('button', 'Save');

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

it('saves a delivery fee of zero as free delivery', async () => {
  const { onGoBack } = await renderScreen(DeliveryFormScreen, { user });

  fireEvent.changeText(await screen.findByLabelText('Delivery fee'), '0');
  await pressControl('checkbox', 'Friday');
  await pressControl('button', /Delivery municipalities/);
  await pressControl('checkbox', 'Matoury');
  await pressControl('button', 'Done');

  expect(await saveForm(onGoBack)).toMatchObject({
    mode: 'delivery',
    deliveryFeeCents: 0,
    deliveryMunicipalityCodes: ['97307'],
  });
});

it('requires a municipality for delivery', async () => {
  await renderScreen(DeliveryFormScreen, { user });

  await pressControl('button', 'Save');

  expect(await screen.findByText('Choose at least one municipality.')).toBeOnTheScreen();
});

it('says so when the relay point is no longer approved', async () => {
  await renderScreen(RelayPointFormScreen, { user, params: { relayPointId: 'relay-9' } });

  expect(await screen.findByText('This relay point is no longer available')).toBeOnTheScreen();
});
