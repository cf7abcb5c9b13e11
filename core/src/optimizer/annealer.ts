import type { Budget } from './budget';
import { descend } from './descend';
import { kick } from './kicks';
import type { Random } from './random';
import type { Solution } from './solution';
import { steerWarpRate, STEERING_PERIOD } from './steering';
import type { Work } from './work';
import type { Workspace } from './workspace';

/** The rest of the time is kept for tidying. */
const SEARCH_SHARE = 0.97;
/** A small route needs about this many kicks for each pair of stops, and then finishes early. */
const KICKS_PER_PAIR = 2;
const LEAST_KICKS = 200;
/** The share of those kicks that may pass without a gain before such a search ends. */
const PATIENCE = 0.5;

/** In mean legs. Without windows a tour needs less heat, and a long one has no time to cool. */
const HEAT = { timed: 3, untimed: 1, cooling: 0.1, stopsAtFullHeat: 100 };

/** Iterated local search: kick, descend, and keep the result by the rule of simulated annealing. */
export class Annealer {
  /** The best solution so far that needs no warp. */
  best: Solution | undefined;
  private readonly plannedKicks: number;
  private kicks = 0;
  private kicksAtBest = 0;

  constructor(
    readonly workspace: Workspace,
    readonly budget: Budget,
    readonly random: Random,
    private readonly onBest: (best: Solution) => void,
  ) {
    this.plannedKicks = Math.max(KICKS_PER_PAIR * (workspace.problem.size - 2) ** 2, LEAST_KICKS);
  }

  /** From 0 to 1, by time or by kicks, whichever runs out first. */
  progress(): number {
    const planned = Math.max(this.plannedKicks, this.kicksAtBest + PATIENCE * this.plannedKicks);
    return Math.max(this.budget.used() / SEARCH_SHARE, this.kicks / planned);
  }

  /** Improves `current` in place until the progress reaches `until`. */
  *anneal(current: Solution, until: number): Work {
    const { workspace, random } = this;
    workspace.copyFrom(current);
    let onTime = 0;
    for (let count = 1; this.progress() < until; count++) {
      this.kicks++;
      kick(workspace, random);
      yield* this.settle(until, current.score());
      const allowance = -this.temperature() * Math.log(random());
      if (workspace.score() <= current.score() + allowance) current.copyFrom(workspace);
      else workspace.copyFrom(current);

      if (current.timetable.warp === 0) onTime++;
      if (count % STEERING_PERIOD === 0) {
        steerWarpRate(workspace, onTime / STEERING_PERIOD, this.best === undefined);
        yield* this.settle(until);
        current.copyFrom(workspace);
        onTime = 0;
      }
      yield;
    }
  }

  /**
   * Descends until no queued node gains, or the score is back at `settledScore`. A descent that
   * still warps at `until` is cut short.
   */
  *settle(until: number, settledScore?: number): Work {
    const { workspace, budget } = this;
    this.record();
    while (workspace.timetable.warp === 0 || budget.used() < until) {
      if (!descend(workspace, settledScore)) break;
      yield;
    }
    workspace.queue.clear();
    this.record();
  }

  private record(): void {
    const { workspace } = this;
    if (workspace.timetable.warp > 0 || (this.best && this.best.score() <= workspace.score()))
      return;
    if (this.best) this.best.copyFrom(workspace);
    else this.best = workspace.snapshot();
    this.kicksAtBest = this.kicks;
    this.onBest(this.best);
  }

  private temperature(): number {
    const { tour, timetable } = this.workspace;
    const timed = timetable.timedCount > 0;
    const heat =
      (timed ? HEAT.timed : HEAT.untimed) * Math.min(1, HEAT.stopsAtFullHeat / tour.last);
    return (tour.driving / tour.last) * heat * HEAT.cooling ** this.progress();
  }
}
