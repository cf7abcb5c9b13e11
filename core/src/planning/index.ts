export type { RouteView } from './outing';
export { createPlanner, type Planner } from './planner';
export type { PlannerPorts, SearchStatus } from './ports';
