import { deferStop } from './moves/deferStop';
import { flipSegment } from './moves/flipSegment';
import { rescheduleStop } from './moves/rescheduleStop';
import { reverseSegment } from './moves/reverseSegment';
import { swapSegments } from './moves/swapSegments';
import type { Workspace } from './workspace';

const NODES_PER_STEP = 6;
/** With more windows than this, pricing the moves of one node is a step's worth of work. */
const MANY_WINDOWS = 100;
/** Where many windows conflict, one node can offer thousands of moves, each a long walk to price. */
const VISITS_PER_NODE = 8000;

/**
 * Improves the tour around a few queued nodes. Returns whether to go on, which is pointless once
 * the moves have led back to `settledScore`: most descents merely undo their kick.
 */
export function descend(workspace: Workspace, settledScore?: number): boolean {
  const { queue, timetable } = workspace;
  const nodes = timetable.timedCount > MANY_WINDOWS ? 1 : NODES_PER_STEP;
  for (let count = 0; count < nodes && queue.length > 0; count++) {
    if (improveAt(workspace, queue.take()) && workspace.score() === settledScore) return false;
  }
  return queue.length > 0;
}

/** Makes the first move that gains. A move queues the nodes whose legs it changed. */
function improveAt(workspace: Workspace, node: number): boolean {
  const { tour, timetable } = workspace;
  workspace.visitsLeft = VISITS_PER_NODE;
  const shortened =
    swapSegments(workspace, node) ||
    reverseSegment(workspace, node) ||
    // Among one-way streets flips seldom gain, and the time is better spent on more kicks.
    (tour.symmetric && flipSegment(workspace, node));
  if (shortened || timetable.penalty === 0) return shortened;
  workspace.visitsLeft = VISITS_PER_NODE;
  return rescheduleStop(workspace, node) || deferStop(workspace, node);
}
