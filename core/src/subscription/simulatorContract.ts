import { z } from 'zod';
import { instantSchema } from '../model';
import { planIdSchema, subscriptionSchema } from './contract';
import { planSchema } from './plans';
import { heldPurchaseSchema } from './storeClient';

export const SIMULATED_STORE = 'simulated';

export const storeAccountNameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{1,40}$/, 'Use up to 40 letters, digits and hyphens.');

export const simulatorSettingsSchema = z.object({
  /** Applies to one purchase, then returns to `approve`. */
  nextOutcome: z.enum(['approve', 'pending', 'decline', 'cancel', 'cancel_but_charge', 'fail']),
  notifications: z.enum(['prompt', 'late', 'twice', 'never']),
  /** `no_verification` answers phones but not the backend. */
  availability: z.enum(['up', 'no_plans', 'no_verification', 'down']),
});
export type SimulatorSettings = z.infer<typeof simulatorSettingsSchema>;

export const storeEventSchema = z.enum([
  'approve',
  'refuse',
  'auto_renew_off',
  'auto_renew_on',
  'pause',
  'resume',
  'fix_payment',
  'end_period',
  'fail_renewal',
  'expire',
  'revoke',
  'refund_earlier',
  'deliver_late',
]);
export type StoreEvent = z.infer<typeof storeEventSchema>;

export const simulatedCheckoutSchema = z.object({
  planId: planIdSchema,
  accountId: z.uuid(),
  replaces: z.string().max(200).nullable(),
});

const chargeSchema = z.object({
  purchaseId: z.string(),
  planId: planIdSchema,
  from: instantSchema,
  until: instantSchema,
  refunded: z.boolean(),
});
export type Charge = z.infer<typeof chargeSchema>;

/** One store account, as the simulator's panel and subscription page show it. */
export const storeAccountViewSchema = z.object({
  time: instantSchema,
  settings: simulatorSettingsSchema,
  subscription: subscriptionSchema.nullable(),
  charges: z.array(chargeSchema),
  /** The events that can happen now. */
  events: z.array(storeEventSchema),
});
export type StoreAccountView = z.infer<typeof storeAccountViewSchema>;

export const plansReplySchema = z.object({ plans: z.array(planSchema) });
export const heldPurchasesReplySchema = z.object({ purchases: z.array(heldPurchaseSchema) });
