import { z } from 'zod';

const lonLatSchema = z.tuple([z.number(), z.number()]);

const boundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

/** `GET /map`: the region that the backend serves. */
export const regionSchema = z.object({
  name: z.string(),
  demo: z.boolean(),
  bounds: boundsSchema,
  sampleAddress: z.string().nullable(),
});
export type Region = z.infer<typeof regionSchema>;

/** `GET /map/tiles/:z/:x/:y`: the lines that cross one web-mercator tile, for the browser's map. */
export const streetTileSchema = z.object({
  lines: z.array(
    z.object({
      kind: z.enum(['major', 'minor', 'service', 'water']),
      name: z.string().optional(),
      points: z.array(lonLatSchema),
    }),
  ),
});
export type StreetTile = z.infer<typeof streetTileSchema>;
