import {
  planIdSchema,
  proofSubmissionSchema,
  type ProofRefusal,
} from '@multistop/core/subscription';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { HttpError } from '../http/httpError';
import { spend } from '../http/rateLimit';
import { repeatWhileOpen } from '../http/repeatWhileOpen';
import type { AppStore } from './appStore';
import { createBillingDesk } from './billingDesk';
import { createPurchaseBook } from './purchaseBook';

export const NOTIFICATIONS_PATH = '/billing/notifications';

const RECHECK_EVERY_MS = 60_000;
/** Each call spends some of the store's quota. */
const STORE_CALLS = { name: 'billing', max: 120, windowSeconds: 60 };

const REFUSALS: Record<ProofRefusal, [status: number, message: string]> = {
  invalid_proof: [422, 'The store did not confirm this purchase.'],
  other_account: [409, 'This purchase belongs to another account.'],
};

/** With no store, nothing is sold and every proof is refused. */
export const billingRoutes: FeaturePlugin<{ db: Database; store?: AppStore }> = async (
  app,
  { db, store },
) => {
  const desk = createBillingDesk({
    book: createPurchaseBook(db),
    store,
    now: () => Date.now(),
    onStoreFailure: (err) => app.log.warn({ err }, 'A check with the store failed'),
  });
  repeatWhileOpen(app, 'Rechecking purchases', RECHECK_EVERY_MS, desk.recheckDue);

  app.get('/billing/entitlement', async ({ userId }) => {
    await spend(db, STORE_CALLS, userId);
    return desk.entitlement(userId);
  });

  app.post('/billing/purchases', { schema: { body: proofSubmissionSchema } }, async (request) => {
    await spend(db, STORE_CALLS, request.userId);
    const result = await desk.submit(request.userId, request.body);
    if (typeof result !== 'string') return result;
    const [status, message] = REFUSALS[result];
    throw new HttpError(status, result, message);
  });

  app.post(NOTIFICATIONS_PATH, { config: { public: true } }, async ({ headers, body }) => {
    const notice = await store?.readNotification(headers, body);
    if (!notice) throw new HttpError(401, 'unauthorized', 'This did not come from the store.');
    if (!planIdSchema.safeParse(notice.productId).success) {
      throw new HttpError(422, 'unknown_product', 'That product is not sold here.');
    }
    await desk.notified(notice.purchaseId);
    return {};
  });
};
