import { useEffect, useState } from 'react';

import { getServerTime, serverClock } from '@/services/api/server-clock';

/** The current time by the server's clock, updated every `intervalMs`. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const updateNow = () => setNow(getServerTime());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = serverClock.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
