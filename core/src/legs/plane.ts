import type { Point } from '../model';

/** Points on a flat map, in degrees of latitude on both axes. True enough across one route. */
export function flatten(points: readonly Point[]) {
  const origin = points[0] ?? { lat: 0, lon: 0 };
  const narrowing = Math.cos((origin.lat * Math.PI) / 180);
  const eastOf = (lon: number) => ((lon - origin.lon + 540) % 360) - 180;
  return {
    x: points.map(({ lon }) => eastOf(lon) * narrowing),
    y: points.map(({ lat }) => lat - origin.lat),
  };
}

const GRID = 1 << 14;

/** How far along the Hilbert curve a cell of the grid lies. */
function hilbertDistance(x: number, y: number): number {
  let distance = 0;
  for (let half = GRID >> 1; half > 0; half >>= 1) {
    const right = (x & half) !== 0;
    if (y & half) distance = distance * 4 + (right ? 2 : 1);
    else {
      distance = distance * 4 + (right ? 3 : 0);
      const turned = right ? ~x : x;
      x = right ? ~y : y;
      y = turned;
    }
  }
  return distance;
}

const least = (values: number[]) => values.reduce((a, b) => (a < b ? a : b), 0);
const most = (values: number[]) => values.reduce((a, b) => (a > b ? a : b), 0);

/** The indices of `points` along a space-filling curve, which keeps near points together. */
export function alongCurve(points: readonly Point[]): number[] {
  const { x, y } = flatten(points);
  const [left, bottom] = [least(x), least(y)];
  const scale = (GRID - 1) / (Math.max(most(x) - left, most(y) - bottom) || 1);
  const count = points.length;
  // The index rides in the low part, so that the engine sorts plain numbers with no callback.
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const distance = hilbertDistance((x[index]! - left) * scale, (y[index]! - bottom) * scale);
    keys[index] = distance * count + index;
  }
  keys.sort();
  return points.map((_, at) => keys[at]! % count);
}
