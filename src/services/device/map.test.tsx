import Mapbox, { MarkerView } from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { createMapService, type MapViewProps } from './map';

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: { setAccessToken: jest.fn(async () => null), setTelemetryEnabled: jest.fn() },
  Camera: 'Camera',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
}));

const CAYENNE = { latitude: 4.938, longitude: -52.335 };

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const map = createMapService('pk.test');
  const setCamera = jest.fn();
  const props: MapViewProps = {
    targetCamera: { center: CAYENNE, zoom: 12 },
    markers: [],
    colorScheme: 'light',
    onLoadFailure: jest.fn(),
    ...overrides,
  };
  render(<map.View {...props} />, { createNodeMock: () => ({ setCamera }) });
  const updateProps = (changes: Partial<MapViewProps>) =>
    screen.rerender(<map.View {...props} {...changes} />);
  return { ...props, setCamera, updateProps };
}

it('starts Mapbox with the token and without telemetry', async () => {
  createMapService('pk.test');

  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  await waitFor(() => expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false));
});

it('gives Mapbox the longitude of a marker first', () => {
  renderMap({ markers: [{ id: 'shop', coordinates: CAYENNE, view: <View /> }] });

  expect(screen.UNSAFE_getByType(MarkerView).props.coordinate).toEqual([-52.335, 4.938]);
});

it('reports the coordinates of a press', () => {
  const { onPress } = renderMap({ onPress: jest.fn() });

  fireEvent.press(screen.root, { geometry: { coordinates: [-52.335, 4.938] } });

  expect(onPress).toHaveBeenCalledWith(CAYENNE);
});

it('reports the camera when the map comes to rest', () => {
  const { onCameraChange } = renderMap({ onCameraChange: jest.fn() });

  fireEvent(screen.root, 'mapIdle', { properties: { center: [-52.335, 4.938], zoom: 9 } });

  expect(onCameraChange).toHaveBeenCalledWith({ center: CAYENNE, zoom: 9 });
});

it('disables gestures without onCameraChange', () => {
  renderMap();

  expect(screen.root.props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

it('moves to a new target camera', () => {
  const { setCamera, updateProps } = renderMap();

  updateProps({ targetCamera: { center: CAYENNE, zoom: 15 } });

  expect(setCamera).toHaveBeenLastCalledWith(expect.objectContaining({ zoomLevel: 15 }));
});

it('leaves the camera alone when only the markers change', () => {
  const { setCamera, updateProps } = renderMap();
  setCamera.mockClear();

  updateProps({ markers: [] });

  expect(setCamera).not.toHaveBeenCalled();
});

it('reports an error before the map has loaded', () => {
  const { onLoadFailure } = renderMap();

  fireEvent(screen.root, 'mapLoadingError');

  expect(onLoadFailure).toHaveBeenCalled();
});

it('ignores an error after the map has loaded', () => {
  const { onLoadFailure } = renderMap();
  fireEvent(screen.root, 'didFinishLoadingMap');

  fireEvent(screen.root, 'mapLoadingError');

  expect(onLoadFailure).not.toHaveBeenCalled();
});
