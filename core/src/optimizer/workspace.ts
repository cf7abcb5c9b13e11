import type { Move } from './move';
import type { Neighbours } from './neighbours';
import { NodeQueue } from './nodeQueue';
import type { Problem } from './problem';
import { Solution } from './solution';

/** These keep rounding from passing for a gain. */
const ROUNDING = 2 ** -44;
const MIN_GAIN = 2 ** -11;

/** The solution that moves and kicks work on, and the queue of nodes that are worth a look. */
export class Workspace extends Solution {
  readonly queue: NodeQueue;
  /** How many more timed stops `attempt` may visit. Once they are spent it refuses every move. */
  visitsLeft = Infinity;

  constructor(
    problem: Problem,
    readonly neighbours: readonly Neighbours[],
  ) {
    super(problem);
    this.queue = new NodeQueue(problem.size);
  }

  /**
   * Makes `move` if it lowers the score. `saving` is the legs it removes less the legs it adds;
   * one-way streets inside a reversed segment, and windows, are priced here.
   */
  attempt(move: Move, saving: number): boolean {
    const { tour, timetable } = this;
    if (move.flipFirst) saving -= tour.reversalCost(move.i + 1, move.j);
    if (move.flipSecond) saving -= tour.reversalCost(move.j + 1, move.k);
    const limit = timetable.penalty * (1 - ROUNDING) + saving - MIN_GAIN;
    if (limit <= 0 || this.visitsLeft <= 0) return false;
    const penalty = timetable.penaltyAfter(move, limit);
    this.visitsLeft -= timetable.visits;
    if (penalty >= limit) return false;
    this.apply(move);
    return true;
  }

  apply(move: Move): void {
    this.queueCut(move.i);
    this.queueCut(move.j);
    this.queueCut(move.k);
    this.tour.apply(move);
    this.timetable.update(move.i, move.k + 1);
  }

  /** Queues the stops that miss their windows. */
  queueMissed(): void {
    for (const position of this.timetable.missedPositions()) this.queueCut(position - 1);
  }

  private queueCut(position: number): void {
    const { nodes } = this.tour;
    this.queue.add(nodes[position]!);
    this.queue.add(nodes[position + 1]!);
  }
}
