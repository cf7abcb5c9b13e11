import type { BillingPorts, BillingService, PurchaseResult } from './billingService';
import { failure, purchasePlan, restorePurchases } from './purchasing';
import { refreshEntitlement, settle, storeOf } from './settling';
import { advanceClock } from './trustedClock';

export function createBillingService(ports: BillingPorts): BillingService {
  let queue: Promise<unknown> = Promise.resolve();
  let nextSettling: Promise<unknown> | null = null;
  let purchaseUnderWay: Promise<PurchaseResult> | null = null;

  /** One call at a time, so that a slow reply never overwrites a newer one. */
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  const interrupted = () =>
    failure(ports.recall().waiting === 'confirming' ? 'unverified' : 'unreachable');

  return {
    async getPlans() {
      if (!storeOf(ports)) await inTurn(() => refreshEntitlement(ports));
      return storeOf(ports)?.plans() ?? null;
    },

    purchase(planId) {
      purchaseUnderWay ??= inTurn(() => purchasePlan(ports, planId).catch(interrupted)).finally(
        () => (purchaseUnderWay = null),
      );
      return purchaseUnderWay;
    },

    restore: () => inTurn(() => restorePurchases(ports).catch(interrupted)),

    async getEntitlement() {
      ports.remember({ clock: advanceClock(ports.recall().clock, ports.now()) });
      // Callers share a settling that hasn't begun, so that on a weak signal they don't pile up.
      nextSettling ??= inTurn(() => {
        nextSettling = null;
        // No answer changes nothing: the last one stands until the access rule ends it.
        return settle(ports).catch(() => undefined);
      });
      await nextSettling;
      return ports.recall();
    },
  };
}
