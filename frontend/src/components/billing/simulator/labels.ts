import {
  phaseAt,
  type SimulatorSettings,
  type StoreAccountView,
  type StoreEvent,
} from '@multistop/core/subscription';
import { describeStanding, PLAN_WORDS } from '../wording';

/** What a shopper can do on the store's subscription page. */
export const SHOPPER_EVENTS = {
  fix_payment: 'Update card and pay',
  resume: 'Resume subscription',
  auto_renew_on: 'Turn auto-renew on',
  pause: 'Pause for a month',
  auto_renew_off: 'Cancel subscription',
} satisfies Partial<Record<StoreEvent, string>>;

export const ALL_EVENTS: Record<StoreEvent, string> = {
  approve: 'Approve',
  refuse: 'Refuse',
  end_period: 'Skip to period end',
  fail_renewal: 'Fail the renewal',
  expire: 'Expire',
  revoke: 'Refund and revoke',
  refund_earlier: 'Refund an older period',
  deliver_late: 'Deliver late notifications',
  ...SHOPPER_EVENTS,
};

export const SETTINGS: {
  [Key in keyof SimulatorSettings]: [title: string, Record<SimulatorSettings[Key], string>];
} = {
  nextOutcome: [
    'Next purchase',
    {
      approve: 'Succeeds',
      pending: 'Pending',
      decline: 'Declined',
      cancel: 'Cancelled',
      cancel_but_charge: 'Cancelled but charged',
      fail: 'Fails',
    },
  ],
  notifications: [
    'Notifications',
    { prompt: 'On time', late: 'Late', twice: 'Twice', never: 'Never' },
  ],
  availability: [
    'Store',
    { up: 'Up', no_plans: 'No plans', no_verification: "Can't verify", down: 'Down' },
  ],
};

export function summarize({ subscription, time }: StoreAccountView): string {
  if (!subscription) return 'This store account has no subscription.';
  const { title, text } = describeStanding(phaseAt(subscription, time), subscription);
  return `${PLAN_WORDS[subscription.planId].name}. ${title}. ${text}`;
}
