import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeLocation } from '@/dev/stand-ins/fake-location';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { emitMapEvent, stubMap } from '@/dev/test-utilities/stub-map';
import type { Coordinates } from '@/lib/distance';
import type { AppServices } from '@/services/app-services';

import { LocationPinField } from './location-pin-field';

const KOUROU = { latitude: 5.158, longitude: -52.643 };

async function renderField(services: Partial<AppServices>, value: Coordinates | null = null) {
  const onChange = jest.fn();
  await renderScreen(
    () => (
      <LocationPinField label="Pin" municipalityCode="97302" value={value} onChange={onChange} />
    ),
    { services },
  );
  return { onChange };
}

it('places the pin where the map is pressed', async () => {
  const { onChange } = await renderField({ map: stubMap });

  await emitMapEvent('press', KOUROU);

  expect(onChange).toHaveBeenCalledWith(KOUROU);
});

it('places the pin at the position of the phone without a map', async () => {
  const { onChange } = await renderField({ map: undefined });

  fireEvent.press(screen.getByRole('button', { name: 'My location' }));

  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith({ latitude: 4.9372, longitude: -52.326 }),
  );
});

it('places the pin at the town centre without a map or a position', async () => {
  const { onChange } = await renderField({ map: undefined, location: new FakeLocation(null) });

  fireEvent.press(screen.getByRole('button', { name: 'Town centre' }));

  expect(onChange).toHaveBeenCalledWith({ latitude: 4.938, longitude: -52.335 });
});

it('explains a denied location permission', async () => {
  await renderField({ location: new FakeLocation(null) });

  fireEvent.press(screen.getByRole('button', { name: 'My location' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Your location could not be found/);
});

it('reports no crash for a denied location permission', async () => {
  const crashReporter = { startMonitoring: jest.fn(), reportError: jest.fn() };
  await renderField({ location: new FakeLocation(null), crashReporter });

  fireEvent.press(screen.getByRole('button', { name: 'My location' }));
  await screen.findByRole('alert');

  expect(crashReporter.reportError).not.toHaveBeenCalled();
});

it('describes the pin in words', async () => {
  await renderField({}, KOUROU);

  expect(screen.getByText('Pin placed 42 km from the centre of Cayenne.')).toBeOnTheScreen();
});
