import {
  RENEWAL_ALLOWANCE_MS,
  type BillingFailure,
  type Plan,
  type PlanId,
  type PurchaseResult,
  type RestoreResult,
  type Standing,
  type Subscription,
} from '@multistop/core/subscription';
import type { Tone } from '@/constants/theme';
import { showLongDate } from '@/src/services/device/locale';

export const PLAN_WORDS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

export const showPrice = ({ id, price }: Plan) => `${price} a ${PLAN_WORDS[id].period}`;

export interface Message {
  tone: Tone;
  text: string;
}

/** `pill` names the plan; `title` and `text` explain the state. */
export function describeStanding(standing: Standing, subscription: Subscription | null) {
  const { expiresAt = 0, resumesAt, nextPlanId } = subscription ?? {};
  const end = showLongDate(expiresAt);
  const resume = resumesAt ? `Pro resumes on ${showLongDate(resumesAt)}.` : 'Resume it any time.';
  const asNextPlan = nextPlanId ? ` as ${PLAN_WORDS[nextPlanId].name}` : '';
  const kept = 'Your routes and territories are kept.';
  const looks: Record<Standing, [pill: string, tone: Tone, title: string, text: string]> = {
    free: ['Free', 'quiet', 'Free plan', 'Unlimited routes, stops and optimizing.'],
    pending: [
      'Free',
      'notice',
      'Waiting for payment or approval',
      'Pro starts as soon as the store says yes.',
    ],
    confirming: [
      'Free',
      'notice',
      'Confirming your purchase',
      "You have paid, and won't be charged again.",
    ],
    active: ['Pro', 'done', 'You have Pro', `Renews on ${end}${asNextPlan}.`],
    ending: ['Pro', 'notice', `Pro ends on ${end}`, "Auto-renew is off, so you won't be charged."],
    pausing: ['Pro', 'notice', `Pro pauses on ${end}`, resume],
    renewalDue: [
      'Pro',
      'notice',
      'Your renewal is due',
      `Connect by ${showLongDate(expiresAt + RENEWAL_ALLOWANCE_MS)} to confirm it.`,
    ],
    grace: ['Pro', 'caution', 'Payment failed', `Fix it by ${end} to keep Pro.`],
    onHold: [
      'On hold',
      'failed',
      'Pro is on hold',
      'Your last payment failed. Fix it to get Pro back.',
    ],
    paused: ['Paused', 'notice', 'Pro is paused', resume],
    unconfirmed: [
      'Unconfirmed',
      'caution',
      'Connect to confirm Pro',
      "We haven't been able to check your renewal.",
    ],
    expired: ['Free', 'quiet', `Pro ended on ${end}`, kept],
    revoked: ['Free', 'quiet', 'Pro has ended', `The store refunded or withdrew it. ${kept}`],
  };
  const [pill, tone, title, text] = looks[standing];
  return { pill, tone, title, text };
}

export const NO_STORE = "Purchases aren't available in this version of the app.";

const FAILURES: Record<Exclude<BillingFailure['cause'], 'declined'>, string> = {
  unavailable: NO_STORE,
  unreachable: "Couldn't reach the store. Check your connection and try again.",
  unverified: "We couldn't confirm it yet, and will keep trying.",
  invalid_proof: "The store didn't confirm this purchase. If you were charged, tap Restore.",
  other_account:
    "This store account's subscription belongs to another Multistop account. Sign in to that one to use it.",
  other_store_account:
    'Your Pro is billed to another store account. Change the plan on the phone that bought it.',
};

const OUTCOMES: Partial<Record<(PurchaseResult | RestoreResult)['status'], Message>> = {
  purchased: { tone: 'done', text: 'Thank you. Import and Territory are unlocked.' },
  pending: { tone: 'notice', text: 'Not charged yet. You can close this screen.' },
  alreadyOwned: { tone: 'notice', text: "You already subscribe, so you weren't charged." },
  restored: { tone: 'done', text: 'Pro is restored.' },
  inactive: { tone: 'quiet', text: "We found your subscription, but it isn't active." },
  nothingFound: { tone: 'quiet', text: 'Nothing to restore: this store account has no Pro.' },
};

/** A cancelled sheet says nothing. */
export function describeResult(result: PurchaseResult | RestoreResult): Message | undefined {
  if (result.status !== 'failed') return OUTCOMES[result.status];
  if (result.cause === 'declined') {
    return { tone: 'failed', text: `${result.reason} You weren't charged.` };
  }
  return {
    tone: result.cause === 'unverified' ? 'caution' : 'failed',
    text: FAILURES[result.cause],
  };
}
