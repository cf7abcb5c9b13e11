import { openLegSupply } from '../legs';
import type { Stop } from '../model';
import { insertStops } from './insertion';
import type { RouteView } from './outing';
import type { PlannerPorts } from './ports';
import { openRetries } from './retries';
import { openRuns } from './runs';
import { openUndos } from './undos';
import { openWatches } from './watches';

/** Keeps routes supplied with road legs and in a good order, in the background. */
export function createPlanner(ports: PlannerPorts) {
  const legs = openLegSupply(ports);
  const retries = openRetries(ports.clock);
  const undos = openUndos(ports, legs);
  const runs = openRuns(ports, legs, retries, undos);
  const watches = openWatches(ports, legs, retries);

  return {
    async start(): Promise<void> {
      await Promise.all([legs.load(), runs.resume()]);
    },
    stop(): Promise<void> {
      runs.stop();
      watches.stop();
      retries.wake();
      return legs.save();
    },
    /** Forgets every leg, in memory and on the phone: they tell where a driver has been. */
    async forget(): Promise<void> {
      await Promise.all([legs.clear(), runs.forget()]);
    },

    /** Call after every change to a route or a territory, before anything else can run. */
    routesChanged() {
      runs.routesChanged();
      undos.routesChanged();
      watches.routesChanged();
    },
    signalReturned: retries.wake,

    legs: legs.lookup,
    subscribeToLegs: legs.subscribe,
    watch: watches.watch,

    insertStops: (view: RouteView, added: Stop[], now: number) =>
      insertStops(view, added, legs, now),
    /** Searches if auto-optimize is on. */
    autoOptimize: (routeId: string) => void runs.start(routeId, 'automatic'),
    /** Searches, and reports the gain. */
    optimize: (routeId: string) => void runs.start(routeId, 'asked'),
    undo: undos.undo,
    holdReorders: runs.hold,
  };
}

export type Planner = ReturnType<typeof createPlanner>;
