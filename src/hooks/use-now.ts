import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getDayOffset } from '@/lib/dates';
import { getServerTime, serverClock } from '@/services/api/server-clock';

const DEFAULT_INTERVAL_MS = 30_000;

function subscribeToTime(listener: (now: Date) => void, intervalMs: number): () => void {
  const emitTime = () => listener(getServerTime());
  const intervalId = setInterval(emitTime, intervalMs);
  const unsubscribeFromClock = serverClock.subscribe(emitTime);
  // Timers are paused while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(emitTime);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromClock();
    unsubscribeFromFocus();
  };
}

/** The current time by the server's clock, updated every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => subscribeToTime(setNow, intervalMs), [intervalMs]);
  return now;
}

/** An instant of the current day in Cayenne. The caller renders again only when the day changes. */
export function useToday(): Date {
  const [today, setToday] = useState(getServerTime);

  useEffect(() => {
    function updateToday(now: Date) {
      if (getDayOffset(now, today) !== 0) setToday(now);
    }
    return subscribeToTime(updateToday, DEFAULT_INTERVAL_MS);
  }, [today]);

  return today;
}
