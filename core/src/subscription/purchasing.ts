import { grantsPro, isRunning } from './access';
import type { BillingFailure, BillingPorts, PurchaseResult, RestoreResult } from './billingService';
import type { PlanId, ProofRefusal } from './contract';
import { settle, storeOf, submitPurchase } from './settling';
import type { HeldPurchase, StoreClient } from './storeClient';

export const failure = (cause: Exclude<BillingFailure['cause'], 'declined'>): BillingFailure => ({
  status: 'failed',
  cause,
});

function current(ports: BillingPorts) {
  const { entitlement, clock } = ports.recall();
  const subscription = entitlement?.subscription ?? null;
  return {
    purchaseId: entitlement?.purchaseId,
    /** The plan that the store would charge for next, or `null` if it won't charge again. */
    billedPlanId:
      subscription && isRunning(subscription)
        ? (subscription.nextPlanId ?? subscription.planId)
        : null,
    isPro: grantsPro(subscription, clock.time),
  };
}

const isPaid = ({ progress }: HeldPurchase) => progress !== 'pending';

async function reclaimAll(ports: BillingPorts, store: StoreClient, held: HeldPurchase[]) {
  let refusal: ProofRefusal | null = null;
  for (const purchase of held.filter(isPaid)) {
    refusal = (await submitPurchase(ports, store, purchase, { reclaim: true })) ?? refusal;
  }
  return refusal;
}

async function confirm(
  ports: BillingPorts,
  store: StoreClient,
  purchase: HeldPurchase,
  planId: PlanId,
): Promise<PurchaseResult> {
  ports.remember({ waiting: 'confirming' });
  const refusal = await submitPurchase(ports, store, purchase, { reclaim: false }).catch(
    () => 'unverified' as const,
  );
  if (refusal !== 'unverified') ports.remember({ waiting: null });
  if (refusal) return failure(refusal);
  // A genuine proof can still be an old one, which bought nothing just now.
  const { isPro, billedPlanId } = current(ports);
  return isPro && billedPlanId === planId ? { status: 'purchased' } : failure('invalid_proof');
}

export async function purchasePlan(ports: BillingPorts, planId: PlanId): Promise<PurchaseResult> {
  const wasPro = current(ports).isPro;
  // Only the backend knows of a purchase made on another phone, so no sheet opens without it.
  const held = await settle(ports);
  const store = storeOf(ports);
  if (!store) return failure('unavailable');

  const { billedPlanId, purchaseId, isPro } = current(ports);
  let replaces: string | null = null;
  if (billedPlanId !== null) {
    if (!wasPro || !isPro || billedPlanId === planId) return { status: 'alreadyOwned' };
    replaces = held.find(({ id }) => id === purchaseId)?.id ?? null;
    if (replaces === null) return failure('other_store_account');
  } else if (held.some(isPaid)) {
    const refusal = await reclaimAll(ports, store, held);
    return refusal ? failure(refusal) : { status: 'alreadyOwned' };
  }

  const result = await store.checkOut({ planId, accountId: ports.accountId, replaces });
  if (result.status === 'paid') return confirm(ports, store, result.purchase, planId);
  if (result.status === 'declined') {
    return { status: 'failed', cause: 'declined', reason: result.reason };
  }
  if (result.status === 'pending') ports.remember({ waiting: 'pending' });
  return { status: result.status };
}

export async function restorePurchases(ports: BillingPorts): Promise<RestoreResult> {
  const held = await settle(ports);
  const store = storeOf(ports);
  const refusal = store ? await reclaimAll(ports, store, held) : 'unavailable';
  const { isPro, billedPlanId } = current(ports);
  if (isPro) return { status: 'restored' };
  if (billedPlanId !== null) return { status: 'inactive' };
  return refusal ? failure(refusal) : { status: 'nothingFound' };
}
