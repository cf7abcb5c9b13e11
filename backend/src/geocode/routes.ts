import { geocodeRequestSchema, MAX_ADDRESS_LENGTH, MAX_IMPORT_ROWS } from '@multistop/core/model';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { HttpError } from '../http/httpError';
import { spend } from '../http/rateLimit';
import type { Geography } from '../maps/geography';
import { mayGeocode } from './jobs';

const ROWS_LIMIT = { name: 'geocode', max: 10 * MAX_IMPORT_ROWS, windowSeconds: 60 };

export const geocodeRoutes: FeaturePlugin<{ db: Database; geography: Geography }> = async (
  app,
  { db, geography },
) => {
  app.post(
    '/geocode',
    { schema: { body: geocodeRequestSchema }, bodyLimit: 3 * MAX_ADDRESS_LENGTH * MAX_IMPORT_ROWS },
    async ({ userId, body: { addresses, jobId } }) => {
      await spend(db, ROWS_LIMIT, userId, Math.max(1, addresses.length));
      if (!(await mayGeocode(db, userId, jobId, addresses.length))) {
        throw new HttpError(403, 'pro_required', 'Importing needs Pro.');
      }
      return { results: await geography.geocode(addresses) };
    },
  );
};
