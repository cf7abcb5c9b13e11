import { spotOf, type LegIndex } from '../legs';
import { estimateLeg } from '../schedule';
import type { Outing } from './outing';

const SAMPLES = 60;
/** A search picks the very legs whose estimates are too kind, so the usual pace isn't enough. */
const MARGIN = 1.4;
/** Shorter legs say more about kerbs and corners than about the town's pace. */
const SHORTEST_SAMPLE_METERS = 150;

/**
 * What to multiply estimates by, judging by this outing's known legs. Left at their plain
 * estimates, unknown legs would look like shortcuts in any town slower than the fallback speed.
 * Never under 1, so that a stop which the search finds on time is on time in the ETAs too.
 */
export function cautionFor({ route, stops }: Outing, index: LegIndex): number {
  const ratios: number[] = [];
  const stride = Math.ceil(stops.length / SAMPLES);
  for (let at = 0; at < stops.length; at += stride) {
    for (const ahead of [1, 8]) {
      const [from, to] = [stops[at]!, stops[at + ahead]];
      const road = to && index.leg(spotOf(from), spotOf(to));
      if (!road) continue;
      const estimate = estimateLeg(from, to, route.fallbackSpeedKmh);
      if (estimate.meters >= SHORTEST_SAMPLE_METERS) ratios.push(road.seconds / estimate.seconds);
    }
  }
  ratios.sort((a, b) => a - b);
  return Math.max(1, MARGIN * (ratios[ratios.length >> 1] ?? 0));
}
