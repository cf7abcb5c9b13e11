import { cheapestGap } from './cheapestGap';
import { costOf, isBetter } from './cost';
import { stopsOf, type Problem } from './problem';

export interface SearchOptions {
  /** The present order, stops only. The result is never worse. */
  order?: readonly number[];
  seed?: number;
  /** The most time to spend, summed over the slices. */
  limitMs?: number;
  /** A clock in milliseconds. */
  now: () => number;
}

export interface Search {
  /** Works for about `sliceMs`, and says whether the search has finished. */
  run(sliceMs: number): boolean;
  /** The best order so far, stops only. */
  best(): number[];
}

export function startSearch(problem: Problem, options: SearchOptions): Search {
  let best = [...(options.order ?? stopsOf(problem))];
  const waiting = [...best];
  const built: number[] = [];
  return {
    run(sliceMs) {
      const until = options.now() + sliceMs;
      do {
        const stop = waiting.pop();
        if (stop === undefined) {
          if (isBetter(costOf(problem, built), costOf(problem, best))) best = built;
          return true;
        }
        built.splice(cheapestGap(problem, built, stop), 0, stop);
      } while (options.now() < until);
      return false;
    },
    best: () => [...best],
  };
}
