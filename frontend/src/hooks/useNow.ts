import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 30_000;

/** The time, refreshed twice a minute and on returning to the app, for as long as `ticking`. */
export function useNow(ticking: boolean): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!ticking) return;
    const refresh = () => setNow(Date.now());
    const timer = setInterval(refresh, TICK_MS);
    const returns = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      returns.remove();
    };
  }, [ticking]);
  return now;
}
