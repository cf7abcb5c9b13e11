import {
  placesReplySchema,
  regionSchema,
  streetTileSchema,
  type Point,
} from '@multistop/core/model';
import { request } from './client';

export async function searchPlaces(q: string, near: Point | undefined, signal: AbortSignal) {
  const params = { q, lat: near?.lat, lon: near?.lon };
  return (await request(placesReplySchema, { url: '/places', params, signal })).places;
}

export const fetchRegion = () => request(regionSchema, { url: '/map' });

export const fetchStreetTile = (z: number, x: number, y: number) =>
  request(streetTileSchema, { url: `/map/tiles/${z}/${x}/${y}` });
