import type { LegSupply } from '../legs';
import { reorderStops } from '../route';
import { findOrder, gatherLegs, type Errand, type Finding } from './findOrder';
import { openHolds } from './holds';
import { idsOf, isSameSequence, outingOf, type RouteView } from './outing';
import type { PlannerPorts } from './ports';
import type { Retries } from './retries';
import { openRoughOrders } from './roughOrders';
import { isSamePlan, isUntouched } from './samePlan';
import type { Undos } from './undos';

/** Why a search runs: after an add, on Optimize, or to redo a rough order once its legs arrive. */
type Cause = 'automatic' | 'asked' | 'sharpening';

interface Run {
  cause: Cause;
  /** The latest version of the route that the run still answers. */
  view: RouteView;
}

function isAllowed(cause: Cause, { doc: { route, order, drive } }: RouteView): boolean {
  if (route.locked) return false;
  if (cause === 'asked') return true;
  return route.autoOptimize && (cause === 'automatic' || (order.optimized && !drive));
}

/** At most one search for each route, ended by any edit that changes what it was asked. */
export function openRuns(ports: PlannerPorts, legs: LegSupply, retries: Retries, undos: Undos) {
  const { clock, read, edit, report } = ports;
  const runs = new Map<string, Run>();
  const holds = openHolds();
  const roughOrders = openRoughOrders(ports.store);

  function end(routeId: string) {
    const run = runs.get(routeId);
    if (!run) return;
    runs.delete(routeId);
    if (run.cause === 'sharpening') void roughOrders.remove(routeId);
    report(routeId, { running: false });
  }

  function apply(routeId: string, cause: Cause, finding: Finding) {
    const { outing, order, rough } = finding;
    // The van is loaded by then, so a late addition's reshuffle is shown and can be undone.
    const announced = cause === 'asked' || !!read(routeId)?.doc.drive;
    const replaced = announced ? outing.stops : undos.replacedIn(routeId);
    end(routeId);
    edit(routeId, (doc) => reorderStops(doc, idsOf(order), true));
    // Sharpening carries on an Optimize, so Undo still leads to the order before that.
    if (replaced && (cause === 'asked' || !isSameSequence(order, outing.stops))) {
      undos.offer(routeId, replaced, finding);
    }
    if (rough) start(routeId, 'sharpening');
  }

  async function carryOut(routeId: string, run: Run) {
    const wanted = () => runs.get(routeId) === run;
    const errand: Errand = {
      clock,
      legs,
      wanted,
      outing: () => outingOf(run.view, legs.lookup(), clock.now()),
      released: () => holds.released(routeId),
    };
    try {
      await clock.pause();
      if (run.cause === 'sharpening') {
        await retries.keepTrying(async () => ports.isOnline() && gatherLegs(errand), wanted);
        if (wanted()) report(routeId, { running: true });
      }
      if (wanted()) await findOrder(errand, (finding) => apply(routeId, run.cause, finding));
    } finally {
      if (wanted()) end(routeId);
    }
  }

  function start(routeId: string, cause: Cause): boolean {
    const view = read(routeId);
    if (!view || !isAllowed(cause, view)) return false;
    end(routeId);
    const run = { cause, view };
    runs.set(routeId, run);
    if (cause === 'sharpening') void roughOrders.add(routeId);
    else {
      undos.withdraw(routeId);
      report(routeId, { running: true });
    }
    void carryOut(routeId, run);
    return true;
  }

  return {
    start,
    hold: holds.hold,

    async resume() {
      for (const routeId of await roughOrders.list()) {
        if (!runs.has(routeId) && !start(routeId, 'sharpening')) void roughOrders.remove(routeId);
      }
    },

    routesChanged() {
      for (const [routeId, run] of runs) {
        const view = read(routeId);
        if (view && isUntouched(view, run.view)) continue;
        if (view && isAllowed(run.cause, view) && isSamePlan(view, run.view)) run.view = view;
        else end(routeId);
      }
    },

    /** Leaves the saved list of rough orders for the next launch. */
    stop: () => runs.clear(),
    forget: roughOrders.clear,
  };
}
