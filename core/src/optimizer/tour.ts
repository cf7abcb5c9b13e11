import type { Move } from './move';
import type { Problem, Travel } from './problem';
import type { Work } from './work';

const LINKS_PER_PAUSE = 200;

/** An order being searched, from the start at position 0 to the end at position `last`. */
export class Tour {
  readonly last: number;
  readonly nodes: Int32Array;
  readonly positions: Int32Array;
  /** The leg that leaves each position. */
  readonly legs: Int32Array;
  driving = 0;
  /** Whether every leg seen so far takes as long in both directions. */
  symmetric = true;

  /** The same legs, driven the other way. */
  private readonly backLegs: Int32Array;
  /**
   * The four arrays above and a spare one share this, so that tours are copied and segments are
   * moved by native calls.
   */
  private readonly state: Int32Array;
  private readonly travel: Travel;
  /** Running sums of back leg minus leg, which are up to date as far as `skewKnownTo`. */
  private readonly skew: Float64Array;
  private skewKnownTo = 0;

  constructor({ size, travel }: Problem) {
    this.last = size - 1;
    this.travel = travel;
    this.state = new Int32Array(5 * size);
    const column = (index: number) => this.state.subarray(index * size, (index + 1) * size);
    this.nodes = column(0);
    this.legs = column(1);
    this.backLegs = column(2);
    this.positions = column(3);
    this.skew = new Float64Array(size);
  }

  /** Takes on `order`, which lists the stops only. */
  *load(order: readonly number[]): Work {
    this.nodes.set(order, 1);
    this.nodes[this.last] = this.last;
    this.indexPositions(0, this.last);
    this.driving = this.skewKnownTo = 0;
    for (let position = 0; position < this.last; position++) {
      this.driving += this.link(position);
      if (position % LINKS_PER_PAUSE === 0) yield;
    }
  }

  /** The stops alone. */
  order(): number[] {
    const order: number[] = [];
    for (let position = 1; position < this.last; position++) order.push(this.nodes[position]!);
    return order;
  }

  copyFrom(other: Tour): void {
    this.state.set(other.state);
    this.driving = other.driving;
    this.symmetric = other.symmetric;
    this.skewKnownTo = 0;
  }

  /** How much longer the stretch between two positions takes when driven backwards. */
  reversalCost(from: number, to: number): number {
    if (this.symmetric) return 0;
    const { skew, legs, backLegs } = this;
    if (to > this.skewKnownTo) {
      let position = this.skewKnownTo;
      for (let sum = skew[position]!; position < to; position++) {
        skew[position + 1] = sum += backLegs[position]! - legs[position]!;
      }
      this.skewKnownTo = to;
    }
    return skew[to]! - skew[from]!;
  }

  /** The legs that a move of two segments removes, less the legs that it adds. */
  savingOf({ i, j, k, swap, flipFirst, flipSecond }: Move): number {
    const { nodes, legs, travel } = this;
    const firstIn = nodes[flipFirst ? j : i + 1]!;
    const firstOut = nodes[flipFirst ? i + 1 : j]!;
    const secondIn = nodes[flipSecond ? k : j + 1]!;
    const secondOut = nodes[flipSecond ? j + 1 : k]!;
    const added = swap
      ? travel(nodes[i]!, secondIn) + travel(secondOut, firstIn) + travel(firstOut, nodes[k + 1]!)
      : travel(nodes[i]!, firstIn) + travel(firstOut, secondIn) + travel(secondOut, nodes[k + 1]!);
    return legs[i]! + legs[j]! + legs[k]! - added;
  }

  apply({ i, j, k, swap, flipFirst, flipSecond }: Move): void {
    const { legs } = this;
    this.driving -= legs[i]! + legs[k]! + (j < k ? legs[j]! : 0);
    if (flipFirst) this.driving += this.reversalCost(i + 1, j);
    if (flipSecond) this.driving += this.reversalCost(j + 1, k);
    if (flipFirst) this.flip(i + 1, j);
    if (flipSecond) this.flip(j + 1, k);
    if (swap) this.rotate(i + 1, j + 1, k + 1);
    this.driving += this.link(i) + this.link(k) + (j < k ? this.link(swap ? i + k - j : j) : 0);
    this.indexPositions(i + 1, k);
    if (i < this.skewKnownTo) this.skewKnownTo = i;
  }

  private flip(from: number, to: number): void {
    const { nodes, legs, backLegs } = this;
    for (let left = from, right = to; left < right; left++, right--) {
      const node = nodes[left]!;
      nodes[left] = nodes[right]!;
      nodes[right] = node;
      const leg = legs[left]!;
      const backLeg = backLegs[left]!;
      const farLeg = legs[right - 1]!;
      legs[left] = backLegs[right - 1]!;
      backLegs[left] = farLeg;
      legs[right - 1] = backLeg;
      backLegs[right - 1] = leg;
    }
  }

  /** Moves the nodes and legs from `middle` up to `end` in front of those from `start`. */
  private rotate(start: number, middle: number, end: number): void {
    const { state } = this;
    const size = this.last + 1;
    const spare = 4 * size;
    for (let column = 0; column < 3 * size; column += size) {
      state.copyWithin(spare, column + start, column + middle);
      state.copyWithin(column + start, column + middle, column + end);
      state.copyWithin(column + start + end - middle, spare, spare + middle - start);
    }
  }

  /** Prices the leg that leaves `position`, in both directions. */
  private link(position: number): number {
    const from = this.nodes[position]!;
    const to = this.nodes[position + 1]!;
    const leg = this.travel(from, to);
    // The first and the last leg are never driven backwards.
    const backLeg = from === 0 || to === this.last ? leg : this.travel(to, from);
    if (backLeg !== leg) this.symmetric = false;
    this.legs[position] = leg;
    this.backLegs[position] = backLeg;
    return leg;
  }

  private indexPositions(from: number, to: number): void {
    const { nodes, positions } = this;
    for (let position = from; position <= to; position++) positions[nodes[position]!] = position;
  }
}
