import { randomUUID } from 'node:crypto';
import type { Charge, SimulatorSettings, Subscription } from '@multistop/core/subscription';

export interface LedgerPurchase extends Omit<Subscription, 'state'> {
  id: string;
  accountId: string;
  state: Subscription['state'] | 'pending' | 'refused';
  /** Periods are counted in months from here, so the 31st comes back after a short month. */
  anchor: number;
  monthsPaid: number;
  cardWorks: boolean;
  acknowledged: boolean;
  finished: boolean;
}

export interface Notice {
  purchaseId: string;
  productId: string;
}

/** One shopper. Each has a clock of its own, so skipping ahead disturbs nobody else. */
export interface StoreAccount {
  name: string;
  clockAheadMs: number;
  settings: SimulatorSettings;
  /** The last one is current; all before it have ended. */
  purchases: LedgerPurchase[];
  charges: Charge[];
  /** Notifications about to be sent. */
  outbox: Notice[];
  /** Notifications held back, or that the backend failed to take. */
  late: Notice[];
}

/** Plain JSON, changed in place. */
export interface Ledger {
  signingKey: string;
  accounts: StoreAccount[];
}

export const newLedger = (): Ledger => ({ signingKey: randomUUID(), accounts: [] });

export const newStoreAccount = (name: string): StoreAccount => ({
  name,
  clockAheadMs: 0,
  settings: { nextOutcome: 'approve', notifications: 'prompt', availability: 'up' },
  purchases: [],
  charges: [],
  outbox: [],
  late: [],
});

export function subscriptionOf(purchase: LedgerPurchase | undefined): Subscription | null {
  if (!purchase || purchase.state === 'pending' || purchase.state === 'refused') return null;
  const { state, planId, expiresAt, autoRenew, nextPlanId, resumesAt } = purchase;
  return { state, planId, expiresAt, autoRenew, nextPlanId, resumesAt };
}

export function announce(account: StoreAccount, { id, planId }: LedgerPurchase) {
  const notice = { purchaseId: id, productId: planId };
  const { notifications } = account.settings;
  if (notifications === 'late') account.late.push(notice);
  if (notifications === 'prompt') account.outbox.push(notice);
  if (notifications === 'twice') account.outbox.push(notice, notice);
}
