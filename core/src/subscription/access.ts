import type { Subscription } from './contract';

/** How long Pro outlasts its expiry while a renewal is due and nobody could ask the store. */
export const RENEWAL_ALLOWANCE_MS = 72 * 60 * 60 * 1000;

const PRO_PHASES = ['active', 'ending', 'pausing', 'grace', 'renewalDue'] as const;

export type Phase =
  | (typeof PRO_PHASES)[number]
  | 'free'
  | 'unconfirmed'
  | 'onHold'
  | 'paused'
  | 'expired'
  | 'revoked';

/** Where a subscription stands at `now`, however long ago the store described it. */
export function phaseAt(subscription: Subscription | null, now: number): Phase {
  if (!subscription) return 'free';
  const { state, expiresAt, autoRenew, resumesAt } = subscription;
  const covered = now < expiresAt;
  if (state === 'expired' || state === 'revoked') return state;
  if (state === 'on_hold') return 'onHold';
  if (state === 'grace') return covered ? 'grace' : 'onHold';
  if (state === 'active' && covered) {
    if (!autoRenew) return 'ending';
    return resumesAt === null ? 'active' : 'pausing';
  }
  if (!autoRenew) return 'expired';
  if (resumesAt !== null) return now < resumesAt ? 'paused' : 'unconfirmed';
  if (state === 'paused') return 'paused';
  return now < expiresAt + RENEWAL_ALLOWANCE_MS ? 'renewalDue' : 'unconfirmed';
}

export const isProPhase = (phase: string) => PRO_PHASES.some((granting) => granting === phase);

/** The one access rule, behind the app's gates and the backend's. */
export const grantsPro = (subscription: Subscription | null, now: number) =>
  isProPhase(phaseAt(subscription, now));

/** The store may still charge for it, so selling another could charge twice. */
export const isRunning = (subscription: Pick<Subscription, 'state'> | null) =>
  subscription !== null && subscription.state !== 'expired' && subscription.state !== 'revoked';
