import type { Rectangle } from './block';
import type { Spot } from './spot';

/** The legs wanted from one spot. */
export interface Fan {
  source: Spot;
  targets: Spot[];
}

/** Far below what the backend takes: a reply then fits a weak signal, and parses in a frame. */
export const PAIRS_PER_CALL = 1000;

/**
 * Covers the fans with rectangles, joining neighbours in the list. A rectangle holds pairs that
 * nobody wanted, and `spare` is how many of those are worth the saving of one call.
 */
export function* packFans(fans: readonly Fan[], spare: number): Generator<Rectangle> {
  let sources = new Set<Spot>();
  let targets = new Set<Spot>();
  let wanted = 0;

  for (const fan of fans) {
    for (let from = 0; from < fan.targets.length; from += PAIRS_PER_CALL) {
      const part = fan.targets.slice(from, from + PAIRS_PER_CALL);
      const columns = targets.size + part.filter((target) => !targets.has(target)).length;
      const area = (sources.size + 1) * columns;
      if (area > PAIRS_PER_CALL || area - wanted - part.length > spare) {
        yield { sources: [...sources], targets: [...targets] };
        [sources, targets, wanted] = [new Set(), new Set(), 0];
      }
      sources.add(fan.source);
      for (const target of part) targets.add(target);
      wanted += part.length;
    }
  }
  if (wanted > 0) yield { sources: [...sources], targets: [...targets] };
}
