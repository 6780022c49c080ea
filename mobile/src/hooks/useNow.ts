import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

const TICK_INTERVAL_MS = 60_000;

/** The injected clock's time, refreshed every minute so that relative times stay current. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
