import { MAX_TERRITORY_CORNERS, type Territory } from '../model';

export type Outline = Territory['polygon'];

/** A tap on the last corner again adds nothing, and neither does one past the limit. */
export function addCorner(outline: Outline, corner: Outline[number]): Outline {
  const repeats = outline.at(-1)?.every((value, axis) => value === corner[axis]);
  return repeats || outline.length >= MAX_TERRITORY_CORNERS ? outline : [...outline, corner];
}

export const toGeoJson = (outline: Outline) => ({
  type: 'Polygon' as const,
  coordinates: [[...outline, ...outline.slice(0, 1)]],
});
