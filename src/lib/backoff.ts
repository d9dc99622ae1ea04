const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each retry. The random half keeps phones from all retrying at the same moment. */
export function calculateBackoffMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
