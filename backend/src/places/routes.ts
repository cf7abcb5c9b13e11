import { placesQuerySchema } from '@multistop/core/model';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { spend } from '../http/rateLimit';
import type { Geography } from '../maps/geography';

const SEARCHES = { name: 'search', max: 1200, windowSeconds: 60 };

export const placeRoutes: FeaturePlugin<{ db: Database; geography: Geography }> = async (
  app,
  { db, geography },
) => {
  app.get('/places', { schema: { querystring: placesQuerySchema } }, async (request) => {
    const { q, lat, lon } = request.query;
    await spend(db, SEARCHES, request.userId);
    const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
    return { places: await geography.search(q, near) };
  });
};
