import { PLAN_MONTHS } from '@multistop/core/subscription';
import { DateTime } from 'luxon';
import { announce, type LedgerPurchase, type StoreAccount } from './ledger';

const DAY_MS = 24 * 60 * 60_000;
const ACKNOWLEDGE_WITHIN_MS = 3 * DAY_MS;
const GRACE_MS = 7 * DAY_MS;
const HOLD_MS = 30 * DAY_MS;

export const monthsAfter = (instant: number, months: number) =>
  DateTime.fromMillis(instant, { zone: 'utc' }).plus({ months }).toMillis();

/** Charges for the period that follows the last one paid. */
export function renew(account: StoreAccount, purchase: LedgerPurchase) {
  const planId = purchase.nextPlanId ?? purchase.planId;
  const from = monthsAfter(purchase.anchor, purchase.monthsPaid);
  purchase.monthsPaid += PLAN_MONTHS[planId];
  const until = monthsAfter(purchase.anchor, purchase.monthsPaid);
  change(purchase, {
    state: 'active',
    planId,
    expiresAt: until,
    nextPlanId: null,
    resumesAt: null,
  });
  account.charges.push({ purchaseId: purchase.id, planId, from, until, refunded: false });
}

/** Charges for a period that starts at `time`, which becomes the billing day. */
export function startBilling(account: StoreAccount, purchase: LedgerPurchase, time: number) {
  change(purchase, { anchor: time, monthsPaid: 0, cardWorks: true });
  renew(account, purchase);
}

export const change = (purchase: LedgerPurchase, changes: Partial<LedgerPurchase>) =>
  void Object.assign(purchase, changes);

export function end(purchase: LedgerPurchase, state: 'expired' | 'revoked', time: number) {
  const expiresAt = Math.min(time, purchase.expiresAt);
  change(purchase, { state, expiresAt, autoRenew: false, nextPlanId: null, resumesAt: null });
}

export function refundAndRevoke(account: StoreAccount, purchase: LedgerPurchase, time: number) {
  account.charges.at(-1)!.refunded = true;
  end(purchase, 'revoked', time);
}

/** When the store next acts on a purchase by itself. */
export function nextTurn({ state, acknowledged, anchor, expiresAt, resumesAt }: LedgerPurchase) {
  if (state === 'active' && !acknowledged) return anchor + ACKNOWLEDGE_WITHIN_MS;
  if (state === 'active' || state === 'grace') return expiresAt;
  if (state === 'on_hold') return expiresAt + HOLD_MS;
  return state === 'paused' ? resumesAt! : Infinity;
}

function takeTurn(account: StoreAccount, purchase: LedgerPurchase, time: number) {
  const { state } = purchase;
  if (!purchase.acknowledged) refundAndRevoke(account, purchase, time);
  else if (!purchase.autoRenew || state === 'on_hold') end(purchase, 'expired', time);
  else if (state === 'grace') change(purchase, { state: 'on_hold' });
  else if (state === 'paused') startBilling(account, purchase, time);
  else if (purchase.resumesAt !== null) change(purchase, { state: 'paused' });
  else if (purchase.cardWorks) renew(account, purchase);
  else change(purchase, { state: 'grace', expiresAt: time + GRACE_MS });
  announce(account, purchase);
}

/** Plays everything that has fallen due by `time`. */
export function catchUp(account: StoreAccount, time: number) {
  const purchase = account.purchases.at(-1);
  while (purchase && nextTurn(purchase) <= time) takeTurn(account, purchase, nextTurn(purchase));
}
