import type { Standing } from '@multistop/core/subscription';

const fixPayment = { title: 'Fix payment', task: 'manage' } as const;
const retry = { title: 'Retry', task: 'check' } as const;

/** The states in which something other than buying is the way forward. */
export const REMEDIES: Partial<Record<Standing, { title: string; task: 'manage' | 'check' }>> = {
  grace: fixPayment,
  onHold: fixPayment,
  paused: { title: 'Resume Pro', task: 'manage' },
  confirming: retry,
  unconfirmed: retry,
  renewalDue: retry,
};
