import { getMunicipality } from '@/constants/municipalities';

import { calculateDistanceKm, formatDistance } from './distance';

const cayenne = getMunicipality('97302');

describe('calculateDistanceKm', () => {
  it.each([
    ['Remire-Montjoly', '97309', 7.5],
    ['Kourou', '97304', 41.98],
    ['Saint-Laurent-du-Maroni', '97311', 197.86],
  ])('measures from Cayenne to %s', (_name, code, expectedKm) => {
    expect(calculateDistanceKm(cayenne, getMunicipality(code))).toBeCloseTo(expectedKm, 2);
  });
});

describe('formatDistance', () => {
  it.each([
    [0, '10\u00A0m'],
    [0.447, '450\u00A0m'],
    [0.998, '1,0\u00A0km'],
    [7.5, '7,5\u00A0km'],
    [9.97, '10\u00A0km'],
    [41.98, '42\u00A0km'],
  ])('formats %f km as "%s"', (distanceKm, expectedText) => {
    expect(formatDistance(distanceKm, 'fr')).toBe(expectedText);
  });
});
