import { clusterItems, fitCamera, projectCoordinates } from './map-camera';

const cayenne = { location: { latitude: 4.938, longitude: -52.335 } };
const matoury = { location: { latitude: 4.85, longitude: -52.331 } };
const saintLaurent = { location: { latitude: 5.504, longitude: -54.029 } };
const VIEW_SIZE = { width: 300, height: 200 };
const MARKER_SIZE = { width: 90, height: 44 };

it('fits the outermost locations to the edges of the view', () => {
  const camera = fitCamera([cayenne.location, saintLaurent.location], VIEW_SIZE);

  expect(projectCoordinates(saintLaurent.location, camera).x).toBeCloseTo(-150);
  expect(projectCoordinates(cayenne.location, camera).x).toBeCloseTo(150);
});

it('shows a single location at the maximum zoom', () => {
  expect(fitCamera([cayenne.location], VIEW_SIZE, 12)).toEqual({
    center: cayenne.location,
    zoom: 12,
  });
});

it('groups the items whose markers would overlap', () => {
  expect(clusterItems([cayenne, saintLaurent, matoury], 7, MARKER_SIZE)).toEqual([
    [cayenne, matoury],
    [saintLaurent],
  ]);
});

it('separates the same items at a closer zoom', () => {
  expect(clusterItems([cayenne, matoury], 11, MARKER_SIZE)).toEqual([[cayenne], [matoury]]);
});
