import type { BillingPorts } from './billingService';
import type { Entitlement, ProofRefusal } from './contract';
import type { HeldPurchase, StoreClient } from './storeClient';

export function storeOf({ stores, recall }: Pick<BillingPorts, 'stores' | 'recall'>) {
  const name = recall().entitlement?.store;
  return name ? stores[name] : undefined;
}

function accept(ports: BillingPorts, entitlement: Entitlement) {
  // A request that outlived a sign-out was answered for whoever signed in next.
  if (entitlement.accountId !== ports.accountId) throw new Error('The account has changed.');
  ports.remember({ entitlement, clock: { time: entitlement.serverTime, phoneTime: ports.now() } });
}

export async function refreshEntitlement(ports: BillingPorts) {
  accept(ports, await ports.backend.entitlement());
}

/** Verifies first and finishes second, so an interruption leaves the store holding the proof. */
export async function submitPurchase(
  ports: BillingPorts,
  store: StoreClient,
  { id, proof, progress }: HeldPurchase,
  { reclaim }: { reclaim: boolean },
): Promise<ProofRefusal | null> {
  const reply = await ports.backend.submit({ proof, reclaim });
  if (typeof reply === 'string') return reply;
  accept(ports, reply);
  // The purchase is safe by now. If this fails the store lists it again, and so it is retried.
  if (progress === 'unfinished') await store.finish(id).catch(() => undefined);
  return null;
}

/**
 * Brings the phone, the backend and the store into agreement, and returns what the store account
 * holds. Safe to repeat and to interrupt. Another app account's purchases are left alone.
 */
export async function settle(ports: BillingPorts): Promise<HeldPurchase[]> {
  await refreshEntitlement(ports);
  const store = storeOf(ports);
  const held = (await store?.purchases()) ?? [];
  const own = held.filter(({ accountId }) => accountId === ports.accountId);
  const unfinished = own.find(({ progress }) => progress === 'unfinished');
  if (store && unfinished) {
    ports.remember({ waiting: 'confirming' });
    await submitPurchase(ports, store, unfinished, { reclaim: false });
  }
  const isPending = own.some(({ progress }) => progress === 'pending');
  ports.remember({ waiting: isPending ? 'pending' : null });
  return held;
}
