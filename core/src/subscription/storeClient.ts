import { z } from 'zod';
import type { PlanId } from './contract';
import type { Plan } from './plans';

/** A purchase that the phone's store account holds. */
export const heldPurchaseSchema = z.object({
  id: z.string(),
  /** What the backend verifies. */
  proof: z.string(),
  /** The opaque id of the app account that started it. */
  accountId: z.string().nullable(),
  /** `unfinished` is paid, and stays so until the app calls `finish`. */
  progress: z.enum(['pending', 'unfinished', 'finished']),
});
export type HeldPurchase = z.infer<typeof heldPurchaseSchema>;

export const checkoutResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('paid'), purchase: heldPurchaseSchema }),
  z.object({ status: z.literal('declined'), reason: z.string() }),
  z.object({ status: z.enum(['pending', 'cancelled', 'alreadyOwned']) }),
]);
export type CheckoutResult = z.infer<typeof checkoutResultSchema>;

export interface Checkout {
  planId: PlanId;
  accountId: string;
  /** The purchase whose plan this changes, from its next renewal. */
  replaces: string | null;
}

/** The phone's side of an app store. A method rejects when the store can't be reached. */
export interface StoreClient {
  plans(): Promise<Plan[]>;
  /** Shows the store's purchase sheet. */
  checkOut(checkout: Checkout): Promise<CheckoutResult>;
  /** Pending purchases and those that have not ended, including any on hold or paused. */
  purchases(): Promise<HeldPurchase[]>;
  finish(purchaseId: string): Promise<void>;
  /** Shows the store's subscription page, and resolves when the driver is back. */
  manage(): Promise<void>;
}
