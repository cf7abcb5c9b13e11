import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

export const MAX_ADDRESS_LENGTH = 300;

export const placeSchema = pointSchema.extend({
  address: z.string().min(1).max(MAX_ADDRESS_LENGTH),
});
export type Place = z.infer<typeof placeSchema>;

/** `address` only when the house number itself was found. */
const precisionSchema = z.enum(['address', 'street']);

const foundPlaceSchema = placeSchema.extend({ precision: precisionSchema });
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

export const placesQuerySchema = z.object({
  q: z.string().max(MAX_ADDRESS_LENGTH),
  lat: z.coerce.number().min(-90).max(90).optional(),
  lon: z.coerce.number().min(-180).max(180).optional(),
});
export const placesReplySchema = z.object({ places: z.array(foundPlaceSchema) });

export const MAX_IMPORT_ROWS = 2000;

export const geocodeRequestSchema = z.object({
  addresses: z.array(z.string().max(MAX_ADDRESS_LENGTH)).max(MAX_IMPORT_ROWS),
  jobId: z.uuid().optional(),
});

const geocodedPlaceSchema = foundPlaceSchema.extend({ ambiguous: z.boolean().optional() });
export type GeocodedPlace = z.infer<typeof geocodedPlaceSchema>;

export const geocodeReplySchema = z.object({ results: z.array(geocodedPlaceSchema.nullable()) });
