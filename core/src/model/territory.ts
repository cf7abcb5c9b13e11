import { z } from 'zod';
import { pointSchema } from './place';
import { stampedSchema } from './stamped';

export const MIN_TERRITORY_CORNERS = 3;
export const MAX_TERRITORY_CORNERS = 200;

export const territorySchema = stampedSchema.extend({
  name: z
    .string()
    .trim()
    .min(1, 'Give the territory a name.')
    .max(60, 'Keep the name to 60 characters.'),
  /** `[lon, lat]` corners; the first is not repeated at the end. */
  polygon: z
    .array(z.tuple([pointSchema.shape.lon, pointSchema.shape.lat]))
    .min(MIN_TERRITORY_CORNERS)
    .max(MAX_TERRITORY_CORNERS),
});
export type Territory = z.infer<typeof territorySchema>;
