import type { LegSupply } from '../legs';
import type { Stop } from '../model';
import { reorderStops } from '../route';
import type { Finding } from './findOrder';
import { gainOf } from './gain';
import { idsOf, inSequence, movableStops, type RouteView } from './outing';
import type { PlannerPorts } from './ports';
import { isSamePlan, isUntouched } from './samePlan';

/** What each Optimize gained and replaced, until an edit leaves nothing to go back to. */
export function openUndos({ read, edit, report }: PlannerPorts, legs: LegSupply) {
  const undos = new Map<string, { view: RouteView; replaced: Stop[] }>();

  function withdraw(routeId: string) {
    if (undos.delete(routeId)) report(routeId, { result: null });
  }

  return {
    withdraw,
    replacedIn: (routeId: string) => undos.get(routeId)?.replaced,

    /** Call once the finding is the route's order. */
    offer(routeId: string, replaced: Stop[], { outing, order }: Finding) {
      const view = read(routeId);
      if (!view) return;
      undos.set(routeId, { view, replaced });
      const before = inSequence(outing.stops, replaced);
      report(routeId, { result: gainOf(outing, before, order, legs.index()) });
    },

    undo(routeId: string) {
      const undo = undos.get(routeId);
      if (!undo) return;
      const order = inSequence(movableStops(undo.view), undo.replaced);
      withdraw(routeId);
      edit(routeId, (doc) => reorderStops(doc, idsOf(order), false));
    },

    routesChanged() {
      for (const [routeId, undo] of undos) {
        const view = read(routeId);
        if (view && (isUntouched(view, undo.view) || isSamePlan(view, undo.view))) undo.view = view;
        else withdraw(routeId);
      }
    },
  };
}

export type Undos = ReturnType<typeof openUndos>;
