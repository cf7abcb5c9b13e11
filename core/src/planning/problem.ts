import { flatten, NO_ROAD, spotOf, type RoadSeconds } from '../legs';
import type { Point } from '../model';
import type { Problem } from '../optimizer';
import { endOf } from '../route';
import { estimateLeg, instantOf } from '../schedule';
import type { Outing } from './outing';

/**
 * An outing in the optimizer's terms: stop `i` is node `i + 1`. A leg that isn't known costs its
 * estimate times `caution`.
 */
export function problemOf(outing: Outing, roadSeconds: RoadSeconds, caution: number): Problem {
  const { route, origin, departAt, stops } = outing;
  const end = endOf(route);
  const anywhere = origin ?? stops[0] ?? { lat: 0, lon: 0 };
  const points: Point[] = [anywhere, ...stops, end ?? anywhere];
  const spots = points.map(spotOf);
  const freeStart = origin ? -1 : 0;
  const freeEnd = end ? -1 : points.length - 1;

  const secondsUntil = (minutes: number) => (instantOf(route, minutes) - departAt) / 1000;
  const opens = stops.map(({ windowStart }) =>
    windowStart === null ? 0 : Math.max(0, Math.floor(secondsUntil(windowStart))),
  );
  const closes = stops.map(({ windowEnd }) =>
    windowEnd === null ? Infinity : Math.floor(secondsUntil(windowEnd)),
  );

  return {
    size: points.length,
    travel(from, to) {
      if (from === freeStart || to === freeEnd) return 0;
      const seconds = roadSeconds(spots[from]!, spots[to]!);
      if (seconds !== NO_ROAD) return seconds;
      const estimate = estimateLeg(points[from]!, points[to]!, route.fallbackSpeedKmh);
      return Math.round(estimate.seconds * caution);
    },
    service: [0, ...stops.map((stop) => stop.serviceMin * 60), 0],
    earliest: [0, ...opens, 0],
    latest: [Infinity, ...closes, Infinity],
    points: flatten(points),
  };
}

/** The nodes of `order`, which holds the outing's stops. */
export function nodesOf({ stops }: Outing, order: Outing['stops']): number[] {
  const nodes = new Map(stops.map((stop, at) => [stop.id, at + 1]));
  return order.map((stop) => nodes.get(stop.id)!);
}

export const stopsAt = ({ stops }: Outing, nodes: readonly number[]) =>
  nodes.map((node) => stops[node - 1]!);
