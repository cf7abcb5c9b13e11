import {
  geocodeRequestSchema,
  MAX_ADDRESS_LENGTH,
  MAX_IMPORT_ROWS,
  type GeocodedPlace,
} from '@multistop/core/model';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { HttpError } from '../http/httpError';
import { spend } from '../http/rateLimit';
import { mayGeocode } from './jobs';

const ROWS_LIMIT = { name: 'geocode', max: 10 * MAX_IMPORT_ROWS, windowSeconds: 60 };

interface Parts {
  db: Database;
  geography: { geocode(addresses: string[]): Promise<(GeocodedPlace | null)[]> };
}

export const geocodeRoutes: FeaturePlugin<Parts> = async (app, { db, geography }) => {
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
