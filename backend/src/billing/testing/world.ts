import { grantsPro, type BillingBackend } from '@multistop/core/subscription';
import { createBillingDesk } from '../billingDesk';
import type { PurchaseBook } from '../purchaseBook';
import { newLedger } from '../simulator/ledger';
import { createSimulator } from '../simulator/simulator';
import { createPhone } from './phone';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** `unsent` never arrives; `unanswered` takes effect, but its reply is lost. */
type Fault = 'unsent' | 'unanswered' | null;

/** The simulated store, the backend's desk and any number of phones, on one clock. */
export function createWorld(book: PurchaseBook, startsAt = Date.UTC(2030, 0, 10)) {
  const clock = { time: startsAt };
  const now = () => clock.time;
  const ledger = newLedger();
  const simulator = createSimulator({
    ledger,
    now,
    save: async () => {},
    post: ({ payload }) =>
      desk.notified(payload.purchaseId).then(
        () => true,
        () => false,
      ),
  });
  const store = simulator.appStore;
  const desk = createBillingDesk({ book, store, now, onStoreFailure: () => {} });

  function phone(accountId: string, storeAccount = 'shopper') {
    const conditions = { clockErrorMs: 0, fault: (_call: string): Fault => null };
    const overNetwork =
      <Args extends unknown[], T>(name: string, call: (...args: Args) => Promise<T>) =>
      async (...args: Args) => {
        const fault = conditions.fault(name);
        const reply = fault === 'unsent' ? undefined : await call(...args);
        if (fault) throw new Error('No reply.');
        return reply as T;
      };
    const shopper = () => simulator.shopper(storeAccount);
    const backend: BillingBackend = {
      entitlement: overNetwork('entitlement', () => desk.entitlement(accountId)),
      submit: overNetwork('submit', (submission) => desk.submit(accountId, submission)),
    };
    const app = createPhone({
      accountId,
      backend,
      now: () => now() + conditions.clockErrorMs,
      store: {
        plans: overNetwork('plans', () => shopper().plans()),
        purchases: overNetwork('purchases', () => shopper().purchases()),
        checkOut: overNetwork('checkOut', (checkout) => shopper().checkOut(checkout)),
        finish: overNetwork('finish', (purchaseId) => shopper().finish(purchaseId)),
      },
    });
    return Object.assign(app, { conditions });
  }

  return {
    clock,
    ledger,
    desk,
    store,
    phone,
    shopper: (name = 'shopper') => simulator.shopper(name),
    /** Lets time pass, and then the backend's timer fire. */
    async pass(ms: number) {
      clock.time += ms;
      await desk.recheckDue();
    },
    backendGrants: async (userId: string) =>
      (await book.ownedBy(userId)).some(({ subscription }) => grantsPro(subscription, now())),
  };
}
