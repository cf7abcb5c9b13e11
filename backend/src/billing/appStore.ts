import type { IncomingHttpHeaders } from 'node:http';
import type { Subscription } from '@multistop/core/subscription';

export interface StorePurchase {
  /** Stays the same across renewals and changes of plan. */
  id: string;
  /** The opaque id of the app account that started it. */
  accountId: string | null;
  acknowledged: boolean;
  /** `null` until it has been paid for. */
  subscription: Subscription | null;
}

/** The backend's side of an app store. A method rejects when the store can't be reached. */
export interface AppStore {
  /** Tells the app which of its store clients to use. */
  name: string;
  /** The purchase that a phone's proof vouches for, or `null` unless it is genuine and ours. */
  verify(proof: string): Promise<string | null>;
  /** The purchase as it stands now, or `null` when the store has no such purchase of ours. */
  lookUp(purchaseId: string): Promise<StorePurchase | null>;
  acknowledge(purchaseId: string): Promise<void>;
  /** Authenticates a notification, or gives `null`. Nothing else in it is believed. */
  readNotification(
    headers: IncomingHttpHeaders,
    body: unknown,
  ): Promise<{ purchaseId: string; productId: string } | null>;
}
