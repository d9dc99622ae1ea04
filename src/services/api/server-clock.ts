import { createStore } from 'zustand';

// The Date header is truncated to the second and arrives with the network's latency.
const TOLERANCE_MS = 2000;

export const serverClock = createStore(() => ({ offsetMs: 0 }));

/** Ignores a change within `TOLERANCE_MS`, which would make countdowns jump on each response. */
export function synchronizeServerClock(dateHeader: string | undefined): void {
  if (!dateHeader) return;

  const offsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(offsetMs - serverClock.getState().offsetMs) > TOLERANCE_MS) {
    serverClock.setState({ offsetMs });
  }
}

/** The current time by the server's clock. Components use `useNow`. */
export function getServerTime(): Date {
  return new Date(Date.now() + serverClock.getState().offsetMs);
}
