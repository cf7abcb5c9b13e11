import type { SupplyPorts } from '../legs';
import type { RouteDoc } from '../model';
import type { Gain } from './gain';
import type { RouteView } from './outing';

export interface SearchStatus {
  running: boolean;
  /** What the last Optimize gained, for as long as it can be undone. */
  result: Gain | null;
}

/** All that the planner asks of the app. */
export interface PlannerPorts extends SupplyPorts {
  read(routeId: string): RouteView | undefined;
  /** Applies and saves the edit before it returns. */
  edit(routeId: string, change: (doc: RouteDoc) => RouteDoc): void;
  report(routeId: string, status: Partial<SearchStatus>): void;
}
