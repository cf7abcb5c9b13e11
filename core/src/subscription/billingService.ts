import type { Entitlement, PlanId, ProofRefusal, ProofSubmission } from './contract';
import type { Plan } from './plans';
import type { BillingMemory } from './standing';
import type { StoreClient } from './storeClient';

export type BillingFailure =
  | { status: 'failed'; cause: 'declined'; reason: string }
  | {
      status: 'failed';
      cause:
        | ProofRefusal
        /** This build has no store. */
        | 'unavailable'
        /** The store or the backend didn't answer. */
        | 'unreachable'
        /** Paid, and verification will be tried again. */
        | 'unverified'
        /** Pro is billed to a store account other than this phone's. */
        | 'other_store_account';
    };

export type PurchaseResult =
  { status: 'purchased' | 'pending' | 'cancelled' | 'alreadyOwned' } | BillingFailure;

/** `inactive`: a subscription was found, but it is on hold or paused. */
export type RestoreResult = { status: 'restored' | 'inactive' | 'nothingFound' } | BillingFailure;

export interface BillingService {
  /** `null` when this build has no store. Rejects when the store can't be reached. */
  getPlans(): Promise<Plan[] | null>;
  /** Subscribes, or changes the plan of a running subscription. Never rejects. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Never rejects. */
  restore(): Promise<RestoreResult>;
  /** Settles unfinished purchases too. With no signal, gives what the phone remembers. */
  getEntitlement(): Promise<BillingMemory>;
}

/** Both calls reject on anything worth retrying: no reply, a 5xx or a 401. */
export interface BillingBackend {
  entitlement(): Promise<Entitlement>;
  submit(submission: ProofSubmission): Promise<Entitlement | ProofRefusal>;
}

/** Everything that billing needs from a phone, for one signed-in account. */
export interface BillingPorts {
  accountId: string;
  backend: BillingBackend;
  /** The stores that this build can talk to, by the name that the backend gives. */
  stores: Partial<Record<string, StoreClient>>;
  recall(): BillingMemory;
  remember(change: Partial<BillingMemory>): void;
  now(): number;
}
