import {
  isRunning,
  type Entitlement,
  type ProofRefusal,
  type ProofSubmission,
  type Subscription,
} from '@multistop/core/subscription';
import { leadingPurchase } from './access';
import type { AppStore } from './appStore';
import type { PurchaseBook } from './purchaseBook';

const RETRY_MS = 10 * 60_000;
/** Bounds how long a refund whose notification was lost can go unnoticed. */
const LONGEST_UNCHECKED_MS = 24 * 60 * 60_000;

function nextCheck(subscription: Subscription, now: number): number | null {
  if (!isRunning(subscription)) return null;
  const { state, expiresAt, resumesAt } = subscription;
  if (state === 'active' && expiresAt <= now) return now + RETRY_MS;
  const turns = [expiresAt, resumesAt ?? 0].filter((instant) => instant > now);
  return Math.min(now + LONGEST_UNCHECKED_MS, ...turns);
}

interface DeskParts {
  book: PurchaseBook;
  store: AppStore | undefined;
  now(): number;
  onStoreFailure(error: unknown): void;
}

/**
 * The only writer of Pro. Proofs, notifications and rechecks all end in the same step, which asks
 * the store and records its answer, so any of them can be repeated, reordered or lost.
 */
export function createBillingDesk({ book, store, now, onStoreFailure }: DeskParts) {
  /** Gives the purchase's owner. `claimant` gets it only when no existing account has it. */
  async function reconcile(id: string, claimant?: string): Promise<string | undefined> {
    const checkedAt = now();
    const purchase = await store?.lookUp(id);
    if (!store || !purchase?.subscription) return undefined;
    const { subscription, accountId, acknowledged } = purchase;
    const heir = isRunning(subscription) ? claimant : undefined;
    const userId = (await book.ownerOf(id, accountId)) ?? heir;
    if (!userId) return undefined;

    const mustAcknowledge = !acknowledged && isRunning(subscription);
    const recheckAt = mustAcknowledge ? checkedAt + RETRY_MS : nextCheck(subscription, checkedAt);
    await book.record({ id, userId, subscription, checkedAt, recheckAt });
    // Only once it is recorded: the store refunds what we never acknowledge.
    if (mustAcknowledge) await store.acknowledge(id).catch(onStoreFailure);
    return userId;
  }

  /** An outage leaves the record as it was. */
  const recheck = (ids: string[]) =>
    Promise.all(ids.map((id) => reconcile(id).catch(onStoreFailure)));

  async function recorded(userId: string): Promise<Entitlement> {
    const leading = leadingPurchase(await book.ownedBy(userId), now());
    return {
      accountId: userId,
      store: store?.name ?? null,
      purchaseId: leading?.id ?? null,
      subscription: leading?.subscription ?? null,
      serverTime: now(),
    };
  }

  return {
    async entitlement(userId: string) {
      const owned = await book.ownedBy(userId);
      await recheck(owned.filter((each) => isRunning(each.subscription)).map(({ id }) => id));
      return recorded(userId);
    },

    async submit(userId: string, submission: ProofSubmission): Promise<Entitlement | ProofRefusal> {
      const id = await store?.verify(submission.proof);
      const owner = id && (await reconcile(id, submission.reclaim ? userId : undefined));
      if (!owner) return 'invalid_proof';
      return owner === userId ? recorded(userId) : 'other_account';
    },

    /** Rejects on an outage, so that the store sends the notification again. */
    notified: (purchaseId: string) => reconcile(purchaseId),

    async recheckDue() {
      for (;;) {
        const due = await book.takeDue(now(), now() + RETRY_MS);
        if (due.length === 0) return;
        await recheck(due);
      }
    },
  };
}
