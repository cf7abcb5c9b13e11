import { isProPhase, isRunning, phaseAt, type Phase } from './access';
import type { Entitlement } from './contract';
import type { TrustedClock } from './trustedClock';

/** `pending`: the store awaits payment or approval. `confirming`: paid, but not yet verified. */
export type Waiting = 'pending' | 'confirming';

/** What a phone remembers about one account's Pro, across restarts. */
export interface BillingMemory {
  entitlement: Entitlement | null;
  clock: TrustedClock;
  waiting: Waiting | null;
}

export const emptyBillingMemory: BillingMemory = {
  entitlement: null,
  clock: { time: 0, phoneTime: 0 },
  waiting: null,
};

export type Standing = Phase | Waiting;

export function standingOf({ entitlement, clock, waiting }: BillingMemory): Standing {
  const subscription = entitlement?.subscription ?? null;
  const phase = phaseAt(subscription, clock.time);
  if (isProPhase(phase) || waiting === null) return phase;
  return waiting === 'pending' && isRunning(subscription) ? phase : waiting;
}

/** A locked action shows a Pro tag and opens the Paywall. */
type GateAccess = 'granted' | 'locked' | 'hidden';

export function gateAccessOf(standing: Standing): GateAccess {
  if (isProPhase(standing)) return 'granted';
  return standing === 'expired' || standing === 'revoked' ? 'hidden' : 'locked';
}

/** The phone is acting on a guess, and should keep asking until it has an answer. */
export function awaitsAnswer({ entitlement, clock, waiting }: BillingMemory): boolean {
  if (entitlement === null || waiting !== null) return true;
  const { subscription, serverTime } = entitlement;
  const phase = phaseAt(subscription, clock.time);
  return (
    phase === 'renewalDue' || phase === 'unconfirmed' || phase !== phaseAt(subscription, serverTime)
  );
}
