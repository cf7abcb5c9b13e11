import type { Point } from '@multistop/core/model';

/** One named street within one town. Its point lies on it, near the middle. */
export interface Street extends Point {
  id: number;
  /** Every spelling and translation, with the one to show first. */
  names: string[];
  town: string;
  /** Keys of the other names for where it lies: districts, and neighbours of a guessed town. */
  areas: string[];
  postcodes: string[];
}

export type House = [number: string, lat: number, lon: number, postcode: string];

/** What holds for a whole map's addresses. */
export interface AddressStyle {
  /** "12 High Street", as against "Landstrasse 12". */
  numberFirst: boolean;
  /** Keys of the county, state and country names that may trail an address. */
  regions: string[];
}
