import type { LegSupply } from '../legs';
import { timedPath, type RouteView } from './outing';
import type { PlannerPorts } from './ports';
import type { Retries } from './retries';
import { isUntouched } from './samePlan';

/** Keeps road legs under the ETAs of the routes that are on screen. */
export function openWatches({ read, clock }: PlannerPorts, legs: LegSupply, retries: Retries) {
  const watches = new Map<string, { screens: number; view?: RouteView }>();

  function follow(routeId: string) {
    const watch = watches.get(routeId);
    const view = read(routeId);
    if (!watch || (view && watch.view && isUntouched(view, watch.view))) return;
    watch.view = view;
    if (!view) return;
    const wanted = () => watches.get(routeId)?.view === view;
    const fetchLegs = async () => {
      await clock.pause();
      return legs.fetchAlong(timedPath(view), wanted);
    };
    void retries.keepTrying(fetchLegs, wanted);
  }

  return {
    watch(routeId: string): () => void {
      const watch = watches.get(routeId) ?? { screens: 0 };
      watches.set(routeId, watch);
      watch.screens++;
      follow(routeId);
      return () => {
        if (--watch.screens === 0) watches.delete(routeId);
      };
    },
    routesChanged: () => watches.forEach((_, routeId) => follow(routeId)),
    stop: () => watches.forEach((watch) => (watch.view = undefined)),
  };
}
