import { kinks } from '@turf/kinks';
import { MAX_TERRITORY_CORNERS, MIN_TERRITORY_CORNERS } from '../model';
import { toGeoJson, type Outline } from './outline';

/** A tap on the last corner again adds nothing, and neither does one past the limit. */
export function addCorner(outline: Outline, corner: Outline[number]): Outline {
  const repeats = outline.at(-1)?.every((value, axis) => value === corner[axis]);
  return repeats || outline.length >= MAX_TERRITORY_CORNERS ? outline : [...outline, corner];
}

/** Why an outline can't be saved, in words for the driver. */
export function outlineProblem(outline: Outline): string | null {
  if (outline.length < MIN_TERRITORY_CORNERS) {
    return `Tap the map to place at least ${MIN_TERRITORY_CORNERS} corners.`;
  }
  if (kinks(toGeoJson(outline)).features.length > 0) {
    return 'The edges cross. Undo, and place the corners in order around the area.';
  }
  return null;
}
