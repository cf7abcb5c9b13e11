import type { LegLookup } from '@multistop/core/schedule';
import { useEffect, useSyncExternalStore } from 'react';
import { planner } from '@/src/services/optimizing';

/** The known road legs: a new function when more arrive. Fetches those that the ETAs lack. */
export function useLegs(routeId: string): LegLookup {
  useEffect(() => planner.watch(routeId), [routeId]);
  return useSyncExternalStore(planner.subscribeToLegs, planner.legs);
}
