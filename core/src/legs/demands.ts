import type { Point } from '../model';
import { ALL_PAIRS_LIMIT, NEAREST_PRICED, nearestFinder } from '../optimizer';
import { alongCurve, flatten } from './plane';
import type { Fan } from './rectangles';
import { pointAt, spotOf, type Spot } from './spot';

/** Legs that some work needs, whether known already or not. */
export interface Demand {
  sources: Spot[];
  targetsOf(index: number): Spot[];
  /** Puts fans that can share a call next to each other. */
  arrange(fans: Fan[]): Fan[];
  /** See `packFans`. */
  spare: number;
}

/** The stops, the start and the end. */
const FULL_MATRIX_LIMIT = ALL_PAIRS_LIMIT + 2;

/** A huge route gets fewer neighbours, or their legs would push each other out of the cache. */
const MOST_LEGS_TO_NEIGHBOURS = 64_000;

/** A call's headers and round trip cost about as much as this many pairs. */
const PAIRS_WORTH_A_CALL = 600;
/** Enough for the diagonal of a square, and no more, since these spare pairs are known already. */
const SPARE_IN_FULL_MATRIX = 48;

const asListed = (fans: Fan[]) => fans;

/** The legs that are driven: from each point of the path to the next. */
export function legsAlong(path: readonly Point[]): Demand {
  const spots = path.map(spotOf);
  return {
    sources: spots.slice(0, -1),
    targetsOf: (index) => [spots[index + 1]!],
    arrange: asListed,
    spare: PAIRS_WORTH_A_CALL,
  };
}

function everyLeg(spots: Spot[]): Demand {
  return {
    sources: spots,
    targetsOf: () => spots,
    // One new stop then makes two calls: its row, and its column.
    arrange: (fans) => fans.sort((a, b) => b.targets.length - a.targets.length),
    spare: SPARE_IN_FULL_MATRIX,
  };
}

function legsToNeighbours(spots: Spot[]): Demand {
  const points = spots.map(pointAt);
  const count = Math.min(NEAREST_PRICED, Math.ceil(MOST_LEGS_TO_NEIGHBOURS / spots.length));
  const curve = alongCurve(points);
  const nearestTo = nearestFinder(flatten(points), points.length);
  return {
    sources: curve.map((at) => spots[at]!),
    targetsOf: (index) => nearestTo(curve[index]!, count).map((at) => spots[at]!),
    arrange: asListed,
    spare: PAIRS_WORTH_A_CALL,
  };
}

/** The legs that a search among these points should know. Parcels for one door count once. */
export function legsAmong(points: readonly Point[]): Demand {
  const spots = [...new Set(points.map(spotOf))];
  return spots.length <= FULL_MATRIX_LIMIT ? everyLeg(spots) : legsToNeighbours(spots);
}
