import type { Territory } from '../model';

export type Outline = Territory['polygon'];

export const toGeoJson = (outline: Outline) => ({
  type: 'Polygon' as const,
  coordinates: [[...outline, ...outline.slice(0, 1)]],
});
