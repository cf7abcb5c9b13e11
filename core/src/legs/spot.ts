import type { Point } from '../model';

/** A position to about a metre, as one number: cheap to compare and to use as a key. */
export type Spot = number;

const STEPS_PER_DEGREE = 100_000;
const SOUTH = 90 * STEPS_PER_DEGREE;
const WEST = 180 * STEPS_PER_DEGREE;
const ROW_LENGTH = 2 * WEST + 1;

export const spotOf = ({ lat, lon }: Point): Spot =>
  Math.round(lat * STEPS_PER_DEGREE + SOUTH) * ROW_LENGTH +
  Math.round(lon * STEPS_PER_DEGREE + WEST);

export function pointAt(spot: Spot): Point {
  const column = spot % ROW_LENGTH;
  const row = (spot - column) / ROW_LENGTH;
  return { lat: (row - SOUTH) / STEPS_PER_DEGREE, lon: (column - WEST) / STEPS_PER_DEGREE };
}
