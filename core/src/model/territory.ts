import { z } from 'zod';
import { pointSchema } from './place';
import { nameSchema } from './name';
import { stampedSchema } from './stamped';

export const MIN_TERRITORY_CORNERS = 3;
export const MAX_TERRITORY_CORNERS = 200;

export const territorySchema = stampedSchema.extend({
  name: nameSchema('territory'),
  /** `[lon, lat]` corners; the first is not repeated at the end. */
  polygon: z
    .array(z.tuple([pointSchema.shape.lon, pointSchema.shape.lat]))
    .min(MIN_TERRITORY_CORNERS)
    .max(MAX_TERRITORY_CORNERS),
});
export type Territory = z.infer<typeof territorySchema>;
