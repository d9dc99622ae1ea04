import { formatCountdown, formatDuration } from './durations';

describe('formatDuration', () => {
  it.each([
    [0.2, '1 min'],
    [45, '45 min'],
    [120, '2 h'],
    [185, '3 h 05'],
    [4400, '3 jours'],
  ])('formats %f minutes as "%s"', (minutes, expectedText) => {
    expect(formatDuration(minutes * 60_000, 'fr')).toBe(expectedText);
  });
});

describe('formatCountdown', () => {
  it.each([
    [582_000, '9\u00A0min\u00A042\u00A0s'],
    [60_999, '1\u00A0min\u00A000\u00A0s'],
    [42_000, '42\u00A0s'],
    [-5000, '0\u00A0s'],
  ])('formats %i ms as "%s"', (durationMs, expectedText) => {
    expect(formatCountdown(durationMs)).toBe(expectedText);
  });
});
