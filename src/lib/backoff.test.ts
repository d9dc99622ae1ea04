import { calculateBackoffMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, 0, 500],
  [0, 1, 1000],
  [3, 1, 8000],
  [5000, 0, 15_000],
  [5000, 1, 30_000],
])('delays retry %d with random value %d by %d ms', (retryCount, randomValue, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

  expect(calculateBackoffMs(retryCount)).toBe(expectedMs);
});
