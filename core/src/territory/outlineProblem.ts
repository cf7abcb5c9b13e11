import { kinks } from '@turf/kinks';
import { MIN_TERRITORY_CORNERS } from '../model';
import { toGeoJson, type Outline } from './outline';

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
