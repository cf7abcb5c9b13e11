import { exchange, type Move } from '../move';
import type { Workspace } from '../workspace';

const NEIGHBOURS_TRIED = 12;
/** How many gaps are tried around the moment that a window opens or closes. */
const GAPS_BY_TIME = 6;

/**
 * Moves a stop that waits or misses its window to its best gap, even at the price of more driving,
 * which the other moves never pay. It tries gaps beside its neighbours and gaps inside its window.
 */
export function rescheduleStop(workspace: Workspace, node: number): boolean {
  const { tour, timetable, problem } = workspace;
  const position = tour.positions[node]!;
  const arrival = timetable.arrivalAt(position);
  const inWindow = arrival >= problem.earliest[node]! && arrival <= problem.latest[node]!;
  if (inWindow || position === 0 || position === tour.last) return false;

  let best: Move | undefined;
  let bestGain = 0;
  const consider = (gap: number) => {
    if (gap < 0 || gap >= tour.last || gap === position || gap === position - 1) return;
    const move =
      gap < position
        ? exchange(gap, position - 1, position)
        : exchange(position - 1, position, gap);
    const limit = timetable.penalty + tour.savingOf(move) - bestGain;
    if (limit <= 0) return;
    const gain = limit - timetable.penaltyAfter(move, limit);
    if (gain <= 0) return;
    best = move;
    bestGain += gain;
  };

  for (const neighbour of workspace.neighbours[node]!.nodes.slice(0, NEIGHBOURS_TRIED)) {
    consider(tour.positions[neighbour]! - 1);
    consider(tour.positions[neighbour]!);
  }
  const closing = timetable.positionAt(problem.latest[node]!);
  const opening = timetable.positionAt(problem.earliest[node]!);
  for (let step = 0; step < GAPS_BY_TIME; step++) {
    consider(closing < position ? closing - step : opening + step);
  }
  return best !== undefined && workspace.attempt(best, tour.savingOf(best));
}
