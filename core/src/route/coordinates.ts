import { pointSchema, type Place, type Point } from '../model';

// Decimals are required, so that "12 34" stays an address.
const COORDINATES = /^\(?([+-]?\d{1,2}[.,]\d+)°?\s*[,;\s]\s*([+-]?\d{1,3}[.,]\d+)°?\)?$/;

/** Reads "latitude, longitude" as typed or pasted from a maps app. */
export function parseCoordinates(text: string): Point | null {
  const match = COORDINATES.exec(text.trim());
  if (!match) return null;
  const [lat, lon] = match.slice(1).map((number) => Number(number.replace(',', '.')));
  return pointSchema.safeParse({ lat, lon }).data ?? null;
}

/** A point with no address goes by its coordinates. */
export const placeAt = ({ lat, lon }: Point): Place => ({
  lat,
  lon,
  address: `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
});
