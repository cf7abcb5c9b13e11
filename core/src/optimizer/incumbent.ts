import { costOf, isBetter, type Cost } from './cost';
import { stopsOf, type Problem } from './problem';

/** The best order so far by the true cost, whatever simplified problem an offer came from. */
export class Incumbent {
  private cost: Cost | undefined;
  private pending: (() => number[]) | undefined;

  constructor(
    private readonly problem: Problem,
    private order?: readonly number[],
  ) {}

  offer(order: readonly number[]): void {
    const cost = costOf(this.problem, order);
    if (this.order && !isBetter(cost, (this.cost ??= costOf(this.problem, this.order)))) return;
    this.order = order;
    this.cost = cost;
  }

  /** For a stream of ever better orders: only the latest is read and priced, and only on demand. */
  offerLater(read: () => number[]): void {
    this.pending = read;
  }

  best(): number[] {
    if (this.pending) this.offer(this.pending());
    this.pending = undefined;
    return this.order ? [...this.order] : stopsOf(this.problem);
  }
}
