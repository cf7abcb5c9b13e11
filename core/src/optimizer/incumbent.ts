import { costOf, isBetter, type Cost } from './cost';
import type { Problem } from './problem';

/** The best order so far by the true cost, whatever simplified problem an offer came from. */
export class Incumbent {
  private held: { order: readonly number[]; cost: Cost } | undefined;
  private pending: (() => number[]) | undefined;

  constructor(private readonly problem: Problem) {}

  /** On a tie the earlier offer stays. */
  offer(order: readonly number[]): void {
    const cost = costOf(this.problem, order);
    if (!this.held || isBetter(cost, this.held.cost)) this.held = { order, cost };
  }

  /** For a stream of ever better orders: only the latest is read and priced, and only on demand. */
  offerLater(read: () => number[]): void {
    this.pending = read;
  }

  best(): readonly number[] | undefined {
    if (this.pending) this.offer(this.pending());
    this.pending = undefined;
    return this.held?.order;
  }
}
