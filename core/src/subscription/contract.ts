import { z } from 'zod';
import { instantSchema } from '../model';

export const planIdSchema = z.enum(['monthly', 'yearly']);
export type PlanId = z.infer<typeof planIdSchema>;

/** What the store last said about a paid purchase. */
export const subscriptionSchema = z.object({
  state: z.enum(['active', 'grace', 'on_hold', 'paused', 'expired', 'revoked']),
  planId: planIdSchema,
  /** When Pro ends or ended: the end of the paid period, or of the grace period. */
  expiresAt: instantSchema,
  autoRenew: z.boolean(),
  /** The plan that the next renewal switches to. */
  nextPlanId: planIdSchema.nullable(),
  /** The end of a pause, whether it has begun or starts at `expiresAt`. */
  resumesAt: instantSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The reply to `GET /billing/entitlement` and `POST /billing/purchases`. */
export const entitlementSchema = z.object({
  accountId: z.uuid(),
  /** The name of the store that this backend sells through. */
  store: z.string().nullable(),
  /** The store's id for the purchase behind `subscription`. */
  purchaseId: z.string().nullable(),
  subscription: subscriptionSchema.nullable(),
  serverTime: instantSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const proofSubmissionSchema = z.object({
  proof: z.string().min(1).max(20_000),
  /** The driver asked for it, so a purchase whose account was deleted may move to theirs. */
  reclaim: z.boolean().default(false),
});
export type ProofSubmission = z.infer<typeof proofSubmissionSchema>;

/** The error codes for which sending the same proof again is pointless. */
export const proofRefusalSchema = z.enum(['invalid_proof', 'other_account']);
export type ProofRefusal = z.infer<typeof proofRefusalSchema>;
