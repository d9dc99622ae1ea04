import { formatPayoutDay, formatPayoutPeriod } from './payouts';

const TUESDAY = '2027-01-12T18:00:00Z';

it.each([
  ['2027-01-04', '2027-01-10', '4 – 10 janvier'],
  ['2026-12-28', '2027-01-03', '28 déc. – 3 janvier'],
  ['2026-12-21', '2026-12-27', '21 – 27 décembre 2026'],
])('formats the period from %s to %s as "%s"', (periodStart, periodEnd, expected) => {
  expect(formatPayoutPeriod({ periodStart, periodEnd }, TUESDAY, 'fr')).toBe(expected);
});

it('names the coming Wednesday by its weekday', () => {
  expect(formatPayoutDay('2027-01-13T03:00:00Z', TUESDAY, 'fr')).toBe('mercredi');
});

it('names a later Wednesday by its date', () => {
  expect(formatPayoutDay('2027-01-20T03:00:00Z', TUESDAY, 'fr')).toBe('20 janvier');
});
