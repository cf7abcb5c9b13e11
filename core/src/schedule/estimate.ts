import type { Leg, Point } from '../model';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS = Math.PI / 180;
const ROAD_DETOUR = 1.3;

/** Great-circle distance. */
export function metersBetween(from: Point, to: Point): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const squaredChord =
    sinLat * sinLat + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * sinLon * sinLon;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(squaredChord < 1 ? squaredChord : 1));
}

/** The leg to assume when the roads are unknown. */
export function estimateLeg(from: Point, to: Point, speedKmh: number): Leg {
  const meters = metersBetween(from, to) * ROAD_DETOUR;
  return { meters: Math.round(meters), seconds: Math.round((meters * 3.6) / speedKmh) };
}

/** The road leg in that direction, if one is known. */
export type LegLookup = (from: Point, to: Point) => Leg | undefined;

export const isSamePoint = (a: Point, b: Point) => a.lat === b.lat && a.lon === b.lon;
