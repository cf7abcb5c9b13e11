import { Budget } from './budget';
import { Incumbent } from './incumbent';
import { stopsOf, type Problem } from './problem';
import { seededRandom } from './random';
import { runStages } from './stages';

/** A slice this long, with the step that overruns it, stays inside one frame. */
export const SLICE_MS = 6;
export const DEFAULT_LIMIT_MS = 2000;

/** Leaves room under the limit for the last step and for reading the result. */
const LAST_STEP_AT = 0.99;

export interface SearchOptions {
  /** The present order, with every stop once. It is kept unless a better one is found. */
  order?: readonly number[];
  seed?: number;
  /** The most time to spend, summed over the slices. */
  limitMs?: number;
  /** A clock in milliseconds. */
  now: () => number;
}

/** To cancel a search, stop calling `run`. */
export interface Search {
  /** Works for about `sliceMs`, and says whether the search has finished. */
  run(sliceMs: number): boolean;
  /** The best order so far, stops only. */
  best(): number[];
}

/** Returns at once: all of the work, set-up included, happens in slices. */
export function startSearch(problem: Problem, options: SearchOptions): Search {
  const { seed = 1, limitMs = DEFAULT_LIMIT_MS, now } = options;
  const order = options.order && [...options.order];
  const budget = new Budget(limitMs, now);
  const incumbent = new Incumbent(problem);
  const work = runStages(problem, order, { budget, incumbent, random: seededRandom(seed) });
  let finished = false;
  return {
    run(sliceMs) {
      budget.resume();
      const sliceEnd = budget.tick() + sliceMs;
      while (!finished) {
        finished = work.next().done === true;
        const spentMs = budget.tick();
        finished ||= budget.used() >= LAST_STEP_AT;
        if (spentMs >= sliceEnd) break;
      }
      return finished;
    },
    best: () => [...(incumbent.best() ?? order ?? stopsOf(problem))],
  };
}
