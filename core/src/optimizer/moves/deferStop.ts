import { exchange } from '../move';
import type { Workspace } from '../workspace';

const STOPS_TRIED = 16;

/** Makes time for a stop that misses its window, by moving one of those before it to just after. */
export function deferStop(workspace: Workspace, node: number): boolean {
  const { tour, timetable, problem } = workspace;
  const position = tour.positions[node]!;
  if (position === tour.last || timetable.arrivalAt(position) <= problem.latest[node]!)
    return false;
  for (let from = position - 1; from > 0 && from >= position - STOPS_TRIED; from--) {
    if (problem.latest[tour.nodes[from]!]! <= problem.latest[node]!) continue;
    const move = exchange(from - 1, from, position);
    if (workspace.attempt(move, tour.savingOf(move))) return true;
  }
  return false;
}
