import { normalizeSpaces } from '@/dev/test-utilities/normalize-spaces';

import { formatHandoverWindow } from './farm-orders';

const TUESDAY = '2027-01-12T18:00:00Z';

it.each([
  ['12', 'Aujourd’hui\n08:00 – 12:00'],
  ['13', 'Demain, 08:00 – 12:00'],
  ['18', 'Lundi, 08:00 – 12:00'],
  ['19', 'Mardi 19 janvier\n08:00 – 12:00'],
])('formats a handover window on %s January as %j', (day, expectedText) => {
  const window = { start: `2027-01-${day}T11:00:00Z`, end: `2027-01-${day}T15:00:00Z` };

  expect(normalizeSpaces(formatHandoverWindow(window, TUESDAY, 'fr'))).toBe(expectedText);
});
