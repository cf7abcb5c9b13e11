import type { Bounds, Point } from '@multistop/core/model';

export function boundsOf(points: Point[]): Bounds {
  const box = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of points) {
    [box.south, box.north] = [Math.min(box.south, lat), Math.max(box.north, lat)];
    [box.west, box.east] = [Math.min(box.west, lon), Math.max(box.east, lon)];
  }
  return box;
}

/** Negative inside. */
export const degreesOutside = ({ south, west, north, east }: Bounds, { lat, lon }: Point) =>
  Math.max(south - lat, lat - north, west - lon, lon - east);
