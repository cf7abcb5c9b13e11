import { spotOf, type LegIndex } from '../legs';
import { estimateLeg } from '../schedule';
import type { Outing } from './outing';

const SAMPLES = 60;
/** Shorter legs say more about kerbs and corners than about the town's pace. */
const SHORTEST_SAMPLE_METERS = 150;

/**
 * How many times longer than their estimates this outing's known legs take. Left at their plain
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
  return Math.max(1, ratios[ratios.length >> 1] ?? 1);
}
