import { existsSync, readFileSync } from 'node:fs';
import type { FoundPlace } from '@multistop/core/model';
import { metersBetween } from '@multistop/core/schedule';
import { sharedFile } from '../../../testing/sharedFile';

export const hasRealMaps = existsSync(sharedFile('maps'));

/** With no position, the house doesn't exist. */
type Query = { q: string } & ({ lat: number; lon: number } | { lat: null });

export function querySet(town: string): { extract: string; queries: Query[] } {
  const file = sharedFile(`addresses/${town.toLowerCase()}.json`);
  const { map, queries } = JSON.parse(readFileSync(file, 'utf8'));
  return { extract: sharedFile(`maps/${map}`), queries };
}

export function isRight(query: Query, places: FoundPlace[]): boolean {
  if (query.lat === null) return places.every(({ precision }) => precision !== 'address');
  return places[0]?.precision === 'address' && metersBetween(places[0], query) <= 30;
}

/** Two hundred Queens addresses, each with its ZIP code. */
export const courierDay = () =>
  readFileSync(sharedFile('import-samples/courier-day-200.csv'), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((row) => row.split(',').slice(1, 3).join(', '));
