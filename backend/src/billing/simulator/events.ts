import { isRunning, storeEventSchema, type StoreEvent } from '@multistop/core/subscription';
import { announce, subscriptionOf, type LedgerPurchase, type StoreAccount } from './ledger';
import {
  change,
  end,
  monthsAfter,
  nextTurn,
  refundAndRevoke,
  renew,
  startBilling,
} from './lifecycle';

interface Scene {
  account: StoreAccount;
  purchase: LedgerPurchase;
  time: number;
}

const running = ({ purchase }: Scene) => isRunning(subscriptionOf(purchase));
const pending = ({ purchase }: Scene) => purchase.state === 'pending';
const renewing = ({ purchase }: Scene) =>
  purchase.state === 'active' && purchase.autoRenew && purchase.resumesAt === null;

const earlierCharge = ({ account, purchase }: Scene) =>
  account.charges.slice(0, -1).find((each) => each.purchaseId === purchase.id && !each.refunded);

function skipToNextTurn({ account, purchase, time }: Scene) {
  account.clockAheadMs += nextTurn(purchase) - time;
}

function turnOffAutoRenew({ purchase, time }: Scene) {
  if (purchase.state !== 'active') return end(purchase, 'expired', time);
  change(purchase, { autoRenew: false, nextPlanId: null, resumesAt: null });
}

const EVENTS: Record<StoreEvent, { when(scene: Scene): boolean; play(scene: Scene): void }> = {
  approve: {
    when: pending,
    play: ({ account, purchase, time }) => startBilling(account, purchase, time),
  },
  refuse: { when: pending, play: ({ purchase }) => change(purchase, { state: 'refused' }) },
  auto_renew_off: {
    when: (scene) => running(scene) && scene.purchase.autoRenew,
    play: turnOffAutoRenew,
  },
  auto_renew_on: {
    when: (scene) => running(scene) && !scene.purchase.autoRenew,
    play: ({ purchase }) => change(purchase, { autoRenew: true }),
  },
  pause: {
    when: renewing,
    play: ({ purchase }) => change(purchase, { resumesAt: monthsAfter(purchase.expiresAt, 1) }),
  },
  resume: {
    when: ({ purchase }) => purchase.resumesAt !== null,
    play({ account, purchase, time }) {
      if (purchase.state === 'paused') startBilling(account, purchase, time);
      else change(purchase, { resumesAt: null });
    },
  },
  fix_payment: {
    when: ({ purchase }) => purchase.state === 'grace' || purchase.state === 'on_hold',
    play({ account, purchase, time }) {
      if (purchase.state === 'on_hold') return startBilling(account, purchase, time);
      change(purchase, { cardWorks: true });
      renew(account, purchase);
    },
  },
  end_period: { when: running, play: skipToNextTurn },
  fail_renewal: {
    when: renewing,
    play(scene) {
      change(scene.purchase, { cardWorks: false });
      skipToNextTurn(scene);
    },
  },
  expire: {
    when: running,
    play(scene) {
      turnOffAutoRenew(scene);
      if (running(scene)) skipToNextTurn(scene);
    },
  },
  revoke: {
    when: running,
    play: ({ account, purchase, time }) => refundAndRevoke(account, purchase, time),
  },
  refund_earlier: {
    when: (scene) => earlierCharge(scene) !== undefined,
    play: (scene) => void (earlierCharge(scene)!.refunded = true),
  },
  deliver_late: {
    when: ({ account }) => account.late.length > 0,
    play: ({ account }) => void account.outbox.push(...account.late.splice(0).reverse()),
  },
};

export function possibleEvents(account: StoreAccount, time: number): StoreEvent[] {
  const purchase = account.purchases.at(-1);
  if (!purchase) return [];
  return storeEventSchema.options.filter((name) => EVENTS[name].when({ account, purchase, time }));
}

/** Whether the event could happen. */
export function playEvent(account: StoreAccount, event: StoreEvent, time: number): boolean {
  if (!possibleEvents(account, time).includes(event)) return false;
  const purchase = account.purchases.at(-1)!;
  EVENTS[event].play({ account, purchase, time });
  if (event !== 'deliver_late') announce(account, purchase);
  return true;
}
