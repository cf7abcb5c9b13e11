import { z } from 'zod';
import type { FeaturePlugin } from '../http/featurePlugin';
import type { Geography } from './geography';
import { MAX_ZOOM, MIN_ZOOM } from './streetTiles';

const index = z.coerce.number().int().min(0);
const tileSchema = z
  .object({ z: index.min(MIN_ZOOM).max(MAX_ZOOM), x: index, y: index })
  .refine(({ z: zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'There is no such tile.');

export const mapRoutes: FeaturePlugin<{ geography: Geography }> = async (app, { geography }) => {
  app.get('/map', () => geography.region());

  app.get('/map/tiles/:z/:x/:y', { schema: { params: tileSchema } }, async (request, reply) => {
    const tile = await geography.tile(request.params);
    return reply.header('cache-control', 'private, max-age=300').send(tile);
  });
};
