import { randomUUID } from 'node:crypto';
import {
  isRunning,
  type Checkout,
  type CheckoutResult,
  type HeldPurchase,
  type Plan,
} from '@multistop/core/subscription';
import { HttpError } from '../../http/httpError';
import { announce, subscriptionOf, type LedgerPurchase, type StoreAccount } from './ledger';
import { change, startBilling } from './lifecycle';

export const PLANS: Plan[] = [
  { id: 'monthly', price: '$9.99', priceMicros: 9_990_000, currency: 'USD' },
  { id: 'yearly', price: '$79.99', priceMicros: 79_990_000, currency: 'USD' },
];

export const storeOutage = () => new HttpError(503, 'store_down', 'The store is not answering.');

function openPurchase(account: StoreAccount, { planId, accountId }: Checkout, time: number) {
  const earlier = account.purchases.at(-1);
  // A late approval must not charge beside the purchase that replaced it.
  if (earlier?.state === 'pending') change(earlier, { state: 'refused' });
  const purchase: LedgerPurchase = {
    id: `${account.name}.${randomUUID()}`,
    accountId,
    planId,
    state: 'pending',
    anchor: time,
    monthsPaid: 0,
    expiresAt: time,
    autoRenew: true,
    nextPlanId: null,
    resumesAt: null,
    cardWorks: true,
    acknowledged: false,
    finished: false,
  };
  account.purchases.push(purchase);
  return purchase;
}

/** What happens once the shopper confirms the purchase sheet. */
export function checkOut(
  account: StoreAccount,
  checkout: Checkout,
  time: number,
  describe: (purchase: LedgerPurchase) => HeldPurchase,
): CheckoutResult {
  const current = account.purchases.at(-1);
  const owned = current && isRunning(subscriptionOf(current)) ? current : undefined;
  if (owned && owned.id !== checkout.replaces) return { status: 'alreadyOwned' };

  const outcome = account.settings.nextOutcome;
  account.settings.nextOutcome = 'approve';
  if (outcome === 'fail') throw storeOutage();
  if (outcome === 'cancel') return { status: 'cancelled' };
  if (outcome === 'decline') return { status: 'declined', reason: 'Your card was declined.' };

  const purchase = owned ?? openPurchase(account, checkout, time);
  if (owned) {
    const nextPlanId = checkout.planId === owned.planId ? null : checkout.planId;
    change(owned, { nextPlanId, autoRenew: true });
  } else if (outcome === 'pending') return { status: 'pending' };
  else startBilling(account, purchase, time);

  announce(account, purchase);
  if (outcome === 'cancel_but_charge') return { status: 'cancelled' };
  return { status: 'paid', purchase: describe(purchase) };
}
