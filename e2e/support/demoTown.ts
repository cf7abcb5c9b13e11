import { randomUUID } from 'node:crypto';
import type { FoundPlace, Region } from '@multistop/core/model';
import type { ServedTown } from './town';

/** Houses of the served town, each on another street, found as a driver would find them. */
export async function someHouses(backend: ServedTown, count: number): Promise<FoundPlace[]> {
  const { token } = await backend.signIn(`scout-${randomUUID()}@example.com`);
  const { bounds } = (await backend.call<Region>('/map', token)).body;
  const houses = new Map<string, FoundPlace>();
  for (let n = 0; houses.size < count && n < 200; n++) {
    // Steps by irrational fractions, which scatters the points evenly.
    const lat = bounds.south + ((n * 0.618) % 1) * (bounds.north - bounds.south);
    const lon = bounds.west + ((n * 0.414) % 1) * (bounds.east - bounds.west);
    const url = `/places?q=${1 + (n % 40)}+${'abcdefghlmoprsw'[n % 15]}&lat=${lat}&lon=${lon}`;
    const { places } = (await backend.call<{ places: FoundPlace[] }>(url, token)).body;
    const house = places.find((place) => place.precision === 'address');
    if (house) houses.set(house.address.replace(/^\d+/, ''), house);
  }
  return [...houses.values()];
}

export const streetOf = ({ address }: FoundPlace) => address.split(',')[0] ?? address;
