import { LATENESS_WEIGHT } from './cost';
import type { Move } from './move';
import type { Problem } from './problem';
import type { Tour } from './tour';

/** Outweighs any driving or lateness that giving up a window could save. */
export const LATE_STOP_PENALTY = 2 ** 28;
/** Just under a second of driving, so that of two equally long days the shorter drive wins. */
const WAIT_WEIGHT = 1 - 2 ** -10;
/** Visiting a stop backwards is as much work as this many forwards. */
const BACKWARD_VISIT = 4;

/**
 * Prices what the windows add to a tour's driving. A missed window is repaired by a "time warp"
 * back to its end, charged at `warpRate` a second (Nagata et al.), so one delay is counted once and
 * not at every later stop. At an infinite rate there are no warps, and the cost is the true one.
 *
 * Only stops with a window, the "timed" ones, are visited. Every other time is counted from the
 * timed stop before it, so that a move leaves those further on as they are.
 */
export class Timetable {
  warpRate = 1;
  /** Waiting, warps and late stops of the whole tour. */
  penalty = 0;
  /** Seconds warped in the whole tour. At 0 the penalty is the true one. */
  warp = 0;
  /** How many timed stops `penaltyAfter` visited the last time: a measure of its work. */
  visits = 0;
  readonly timedCount: number;

  /** By position: how many timed stops come earlier, and the driving and jobs since the last. */
  private readonly timedBefore: Float64Array;
  private readonly sinceTimed: Float64Array;
  /** By timed stop, in tour order. An approach is the stop's own `sinceTimed`. */
  private readonly timedAt: Float64Array;
  private readonly approaches: Float64Array;
  private readonly opens: Float64Array;
  private readonly closes: Float64Array;
  /** After that many timed stops: the clock, once the last has waited or warped, and the totals. */
  private readonly clocks: Float64Array;
  private readonly penalties: Float64Array;
  private readonly warps: Float64Array;
  /** The arrays above share this one, so that a timetable is copied in a single native call. */
  private readonly state: Float64Array;

  private readonly isTimed: Uint8Array;
  /** The walk that prices a move: the node it is leaving, when, and the penalty so far. */
  private from = 0;
  private time = 0;
  private sum = 0;

  constructor(
    private readonly problem: Problem,
    private readonly tour: Tour,
    /** Marks the nodes whose windows are given up, so that only their lateness counts. */
    private readonly conceded: Uint8Array,
  ) {
    const { size, earliest, latest } = problem;
    this.isTimed = new Uint8Array(size);
    for (let node = 1; node < size; node++) {
      if (earliest[node]! > 0 || latest[node]! < Infinity) this.isTimed[node] = 1;
    }
    this.timedCount = this.isTimed.reduce((count, flag) => count + flag);
    const length = this.timedCount > 0 ? size + 1 : 0;
    this.state = new Float64Array(9 * length);
    const column = (index: number) => this.state.subarray(index * length, (index + 1) * length);
    this.timedBefore = column(0);
    this.sinceTimed = column(1);
    this.timedAt = column(2);
    this.approaches = column(3);
    this.opens = column(4);
    this.closes = column(5);
    this.clocks = column(6);
    this.penalties = column(7);
    this.warps = column(8);
  }

  copyFrom(other: Timetable): void {
    this.state.set(other.state);
    this.warpRate = other.warpRate;
    this.penalty = other.penalty;
    this.warp = other.warp;
  }

  /** Retimes the tour, whose order is as it was up to position `kept` and from `resumed` on. */
  update(kept: number, resumed: number): void {
    if (this.timedCount === 0) return;
    const { timedBefore, sinceTimed, timedAt, approaches, opens, closes, isTimed } = this;
    const { nodes, legs, last } = this.tour;
    const { service, earliest, latest } = this.problem;
    const firstChanged = timedBefore[kept + 1]!;
    let rank = firstChanged;
    let node = nodes[kept]!;
    let time = this.sinceLastWindow(kept);
    for (let position = kept + 1; position <= last; position++) {
      sinceTimed[position] = time += service[node]! + legs[position - 1]!;
      node = nodes[position]!;
      if (isTimed[node] === 0) {
        timedBefore[position + 1] = rank;
        continue;
      }
      timedAt[rank] = position;
      approaches[rank] = time;
      opens[rank] = earliest[node]!;
      closes[rank] = latest[node]!;
      timedBefore[position + 1] = ++rank;
      time = 0;
      if (position >= resumed) break;
    }
    this.updatePenalties(firstChanged);
  }

  private updatePenalties(first: number): void {
    const { approaches, opens, closes, clocks, penalties, warps, timedCount } = this;
    let clock = clocks[first]!;
    let warp = warps[first]!;
    let penalty = (this.sum = penalties[first]!);
    for (let rank = first; rank < timedCount; rank++) {
      clock += approaches[rank]!;
      if (clock < opens[rank]! || clock > closes[rank]!) {
        const shift = this.charge(rank, clock);
        clock += shift;
        if (shift < 0) warp -= shift;
        penalty = this.sum;
      }
      clocks[rank + 1] = clock;
      warps[rank + 1] = warp;
      penalties[rank + 1] = penalty;
    }
    this.penalty = penalty;
    this.warp = warp;
  }

  /** The positions of the stops that are warped or late. */
  missedPositions(): number[] {
    const { approaches, clocks, opens, closes, timedAt, timedCount } = this;
    const missed: number[] = [];
    for (let rank = 0; rank < timedCount; rank++) {
      const end = closes[rank]!;
      if (clocks[rank]! + approaches[rank]! > end || opens[rank]! > end)
        missed.push(timedAt[rank]!);
    }
    return missed;
  }

  /** The arrival at a position, before any waiting or warp there. */
  arrivalAt(position: number): number {
    return this.clocks[this.timedBefore[position]!]! + this.sinceTimed[position]!;
  }

  /** The last position that the driver reaches by `time`. */
  positionAt(time: number): number {
    let low = 0;
    for (let high = this.tour.last; low < high;) {
      const middle = (low + high + 1) >> 1;
      if (this.arrivalAt(middle) <= time) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** The penalty after `move`, or any value of at least `limit` once that much is certain. */
  penaltyAfter({ i, j, k, swap, flipFirst, flipSecond }: Move, limit: number): number {
    if (this.timedCount === 0) return 0;
    const rank = this.timedBefore[i + 1]!;
    this.from = this.tour.nodes[i]!;
    this.time = this.clocks[rank]! + this.sinceLastWindow(i);
    this.sum = this.penalties[rank]!;
    this.visits = 0;
    if (!swap) this.walk(i + 1, j, flipFirst, limit);
    if (j < k) this.walk(j + 1, k, flipSecond, limit);
    if (swap) this.walk(i + 1, j, flipFirst, limit);
    this.walk(k + 1, this.tour.last, false, limit);
    return this.sum;
  }

  private walk(from: number, to: number, backwards: boolean, limit: number): void {
    if (this.sum >= limit) return;
    if (backwards) this.walkBackwards(from, to, limit);
    else this.walkForwards(from, to, limit);
  }

  private walkForwards(from: number, to: number, limit: number): void {
    const { timedBefore, approaches, opens, closes, clocks, penalties } = this;
    const { nodes } = this.tour;
    let clock = this.arriveAt(nodes[from]!) - this.sinceTimed[from]!;
    const first = timedBefore[from]!;
    const end = timedBefore[to + 1]!;
    let rank = first;
    for (; rank < end; rank++) {
      clock += approaches[rank]!;
      if (clock >= opens[rank]! && clock <= closes[rank]!) continue;
      clock += this.charge(rank, clock);
      if (this.sum >= limit) break;
      if (clock === clocks[rank + 1]) {
        // Back on the old schedule, so the rest of this stretch is as it was.
        this.sum += penalties[end]! - penalties[rank + 1]!;
        clock = clocks[end]!;
        break;
      }
    }
    this.visits += rank - first;
    this.from = nodes[to]!;
    this.time = clock + this.sinceLastWindow(to);
  }

  private walkBackwards(from: number, to: number, limit: number): void {
    const { timedBefore, timedAt, approaches, opens, closes } = this;
    let entry = this.arriveAt(this.tour.nodes[to]!);
    let forwards = this.sinceLastWindow(to);
    for (let rank = timedBefore[to + 1]! - 1; rank >= timedBefore[from]!; rank--) {
      const arrival = entry + forwards + this.extraBackwards(timedAt[rank]!, to);
      forwards += approaches[rank]!;
      this.visits += BACKWARD_VISIT;
      if (arrival >= opens[rank]! && arrival <= closes[rank]!) continue;
      entry += this.charge(rank, arrival);
      if (this.sum >= limit) return;
    }
    this.from = this.tour.nodes[from]!;
    this.time = entry + forwards - this.sinceTimed[from]! + this.extraBackwards(from, to);
  }

  /** How much longer it is from arriving at `to` until arriving at `from` than the other way. */
  private extraBackwards(from: number, to: number): number {
    const { tour } = this;
    const { service } = this.problem;
    return service[tour.nodes[to]!]! - service[tour.nodes[from]!]! + tour.reversalCost(from, to);
  }

  /** Like `sinceTimed`, but counting a window at the position itself. */
  private sinceLastWindow(position: number): number {
    return this.isTimed[this.tour.nodes[position]!] === 1 ? 0 : this.sinceTimed[position]!;
  }

  private arriveAt(node: number): number {
    return this.time + this.problem.service[this.from]! + this.problem.travel(this.from, node);
  }

  /** Charges for an arrival outside its window, and returns how far the clock moves. */
  private charge(rank: number, arrival: number): number {
    const wait = arrival < this.opens[rank]! ? this.opens[rank]! - arrival : 0;
    this.sum += WAIT_WEIGHT * wait;
    const lateness = arrival + wait - this.closes[rank]!;
    if (lateness <= 0) return wait;
    const conceded = this.conceded[this.tour.nodes[this.timedAt[rank]!]!] === 1;
    if (!conceded && this.warpRate < Infinity) {
      this.sum += this.warpRate * lateness;
      return -lateness;
    }
    this.sum += (conceded ? 0 : LATE_STOP_PENALTY) + LATENESS_WEIGHT * lateness;
    return wait;
  }
}
