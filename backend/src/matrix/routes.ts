import { matrixRequestSchema } from '@multistop/core/model';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { HttpError } from '../http/httpError';
import { spend } from '../http/rateLimit';
import type { Geography } from '../maps/geography';

/** A 2,000-stop import asks for about 250,000 pairs. */
const PAIRS = { name: 'matrix', max: 2_000_000, windowSeconds: 60 };
const LEAST_PAIRS_CHARGED = 500;
const BODY_LIMIT = 1_000_000;

export const matrixRoutes: FeaturePlugin<{ db: Database; geography: Geography }> = async (
  app,
  { db, geography },
) => {
  const options = { schema: { body: matrixRequestSchema }, bodyLimit: BODY_LIMIT };
  app.post('/matrix', options, async ({ body, userId }, reply) => {
    const gone = new AbortController();
    const giveUp = () => gone.abort(new HttpError(408, 'cancelled', 'The caller left.'));
    reply.raw.once('close', giveUp);
    const [rows, columns] = [body.sources.length, body.targets.length];
    await spend(db, PAIRS, userId, Math.max(rows * columns, rows + columns, LEAST_PAIRS_CHARGED));
    const legs = await geography.matrix(body, { account: userId, signal: gone.signal });
    // Compressing a large reply takes all the listeners that Node allows without a warning.
    reply.raw.off('close', giveUp);
    return { legs };
  });
};
