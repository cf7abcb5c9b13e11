import type { SupplyPorts } from '../src/legs';
import type { RouteDoc, Stop, Territory } from '../src/model';
import { createPlanner, type SearchStatus } from '../src/planning';
import { fixNumbers, lineupOf, newStop, type StopDraft } from '../src/route';
import { timetableOf, type Timetable } from '../src/schedule';
import { nextId } from './sampleRoute';

/** The planner with one route, wired as the app wires it. */
export function plannedRoute(doc: RouteDoc, ports: SupplyPorts) {
  const { now } = ports.clock;
  const planner = createPlanner({
    ...ports,
    read: () => (route.deleted ? undefined : { doc: route.doc, territory: route.territory }),
    edit: (_, change) => route.edit(change),
    report: (_, status) => (route.status = { ...route.status, ...status }),
  });

  const route = {
    routeId: doc.route.id,
    planner,
    started: planner.start(),
    doc,
    deleted: false,
    territory: undefined as Territory | undefined,
    status: { running: false, result: null } as SearchStatus,
    edit(change: (doc: RouteDoc) => RouteDoc): void {
      route.doc = fixNumbers(change(fixNumbers(route.doc, route.territory)), route.territory);
      planner.routesChanged();
    },
    add(drafts: StopDraft[]): void {
      const stops = drafts.map((draft) => newStop(route.doc, draft, nextId(), now()));
      route.edit((doc) => planner.insertStops({ doc, territory: route.territory }, stops, now()));
      planner.autoOptimize(route.routeId);
    },
    pending: (): Stop[] => lineupOf(route.doc, route.territory).pending,
    addresses: (): string[] => route.pending().map((stop) => stop.address),
    table: (): Timetable => timetableOf(route.doc, route.territory, planner.legs(), now()),
  };
  return route;
}
