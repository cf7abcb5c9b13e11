import type { Territory } from '../../src/model';
import { nextId, sampleRoute } from '../sampleRoute';

/** Stops with addresses of a usual length. */
export const houses = (count: number) =>
  Array.from({ length: count }, (_, at) => ({
    address: `${at + 1} Hawthorn Avenue, Millbrook, NY 11428`,
    lat: 40.7 + Math.sin(at) / 50,
    lon: -73.7 + Math.cos(at) / 50,
  }));

export const routeOfHouses = (count: number) => sampleRoute(houses(count));

export const sampleTerritory = (): Territory => ({
  id: nextId(),
  updatedAt: 0,
  name: 'North side',
  polygon: [
    [-73.8, 40.7],
    [-73.7, 40.7],
    [-73.7, 40.8],
  ],
});
