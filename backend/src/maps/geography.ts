import type {
  FoundPlace,
  GeocodedPlace,
  MatrixReply,
  MatrixRequest,
  Point,
  Region,
  StreetTile,
} from '@multistop/core/model';
import type { Caller } from '../matrix/roadRouter';
import type { TileId } from './streetTiles';

/** Everything that the handlers ask of a map. */
export interface OpenMap {
  search(query: string, near?: Point): Promise<FoundPlace[]>;
  /** One result per address, in order. */
  geocode(addresses: string[]): Promise<(GeocodedPlace | null)[]>;
  matrix(request: MatrixRequest, caller: Caller): Promise<MatrixReply['legs']>;
  region(): Promise<Region>;
  tile(tile: TileId): Promise<StreetTile>;
}

/** The map that a backend serves, which may change while it runs. */
export interface Geography extends OpenMap {
  close(): Promise<void>;
}

/** A geography that puts each question to whichever map `current` gives at the time. */
export const geographyOver = (
  current: () => Promise<OpenMap>,
  close = async () => {},
): Geography => ({
  search: async (query, near) => (await current()).search(query, near),
  geocode: async (addresses) => (await current()).geocode(addresses),
  matrix: async (request, caller) => (await current()).matrix(request, caller),
  region: async () => (await current()).region(),
  tile: async (tile) => (await current()).tile(tile),
  close,
});
