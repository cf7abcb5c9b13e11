import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Point, Territory } from '../model';
import { toGeoJson } from './outline';

/** A point on the edge or on a corner is inside. */
export const containsPoint = ({ polygon }: Pick<Territory, 'polygon'>, { lat, lon }: Point) =>
  booleanPointInPolygon([lon, lat], toGeoJson(polygon));
