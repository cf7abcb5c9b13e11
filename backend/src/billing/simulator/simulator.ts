import { createHmac } from 'node:crypto';
import {
  isRunning,
  SIMULATED_STORE,
  type Checkout,
  type HeldPurchase,
  type SimulatorSettings,
  type StoreAccountView,
  type StoreEvent,
} from '@multistop/core/subscription';
import { z } from 'zod';
import type { AppStore } from '../appStore';
import { checkOut, PLANS, storeOutage } from './checkout';
import { playEvent, possibleEvents } from './events';
import {
  newStoreAccount,
  subscriptionOf,
  type Ledger,
  type LedgerPurchase,
  type Notice,
  type StoreAccount,
} from './ledger';
import { catchUp } from './lifecycle';

const SIGNATURE_HEADER = 'x-store-signature';
const noticeSchema = z.object({ purchaseId: z.string(), productId: z.string() });

interface SignedNotification {
  headers: Record<string, string>;
  payload: Notice;
}

export interface SimulatorParts {
  ledger: Ledger;
  now(): number;
  save(): Promise<void>;
  /** Sends a notification to the backend, and tells whether it was taken. */
  post(notification: SignedNotification): Promise<boolean>;
}

export type Simulator = ReturnType<typeof createSimulator>;

/** A store with two faces: `appStore` for the backend, and `shopper` for phones and the panel. */
export function createSimulator({ ledger, now, save, post }: SimulatorParts) {
  const sign = (text: string) =>
    createHmac('sha256', ledger.signingKey).update(text).digest('base64url');
  const proofOf = (purchaseId: string) => `${purchaseId}~${sign(purchaseId)}`;
  const signNotice = (payload: Notice): SignedNotification => ({
    headers: { [SIGNATURE_HEADER]: sign(`${payload.purchaseId} ${payload.productId}`) },
    payload,
  });

  const timeOf = (account: StoreAccount) => now() + account.clockAheadMs;
  const accountNamed = (name?: string) => ledger.accounts.find((each) => each.name === name);

  function describe({ id, accountId, state, finished }: LedgerPurchase): HeldPurchase {
    const paid = finished ? 'finished' : 'unfinished';
    return { id, accountId, proof: proofOf(id), progress: state === 'pending' ? state : paid };
  }

  function findForBackend(purchaseId: string) {
    const account = accountNamed(purchaseId.split('.')[0]);
    if (!account) return undefined;
    if (['down', 'no_verification'].includes(account.settings.availability)) throw storeOutage();
    catchUp(account, timeOf(account));
    return account.purchases.find(({ id }) => id === purchaseId);
  }

  const appStore: AppStore = {
    name: SIMULATED_STORE,
    async verify(proof) {
      const [purchaseId = ''] = proof.split('~');
      return proof === proofOf(purchaseId) ? purchaseId : null;
    },
    async lookUp(purchaseId) {
      const purchase = findForBackend(purchaseId);
      if (!purchase) return null;
      const { id, accountId, acknowledged } = purchase;
      return { id, accountId, acknowledged, subscription: subscriptionOf(purchase) };
    },
    async acknowledge(purchaseId) {
      const purchase = findForBackend(purchaseId);
      if (purchase) purchase.acknowledged = true;
      await save();
    },
    async readNotification(headers, body) {
      const notice = noticeSchema.safeParse(body).data;
      if (!notice) return null;
      const expected = signNotice(notice).headers[SIGNATURE_HEADER];
      return headers[SIGNATURE_HEADER] === expected ? notice : null;
    },
  };

  function shopper(name: string) {
    const account = accountNamed(name) ?? newStoreAccount(name);

    function read<T>(answer: (time: number) => T): T {
      const time = timeOf(account);
      catchUp(account, time);
      return answer(time);
    }

    async function write<T>(act: (time: number) => T): Promise<T> {
      if (!ledger.accounts.includes(account)) ledger.accounts.push(account);
      const result = read(act);
      catchUp(account, timeOf(account));
      await save();
      for (const notice of account.outbox.splice(0)) {
        if (!(await post(signNotice(notice)))) account.late.push(notice);
      }
      return result;
    }

    /** The panel keeps working during an outage; what a phone does, doesn't. */
    const unlessDown =
      <Args extends unknown[], T>(call: (...args: Args) => T | Promise<T>) =>
      async (...args: Args) => {
        if (account.settings.availability === 'down') throw storeOutage();
        return call(...args);
      };

    const isHeld = (purchase: LedgerPurchase) =>
      purchase.state === 'pending' || isRunning(subscriptionOf(purchase));

    return {
      plans: unlessDown(() => (account.settings.availability === 'no_plans' ? [] : PLANS)),
      purchases: unlessDown(() => read(() => account.purchases.filter(isHeld).map(describe))),
      checkOut: unlessDown((checkout: Checkout) =>
        write((time) => checkOut(account, checkout, time, describe)),
      ),
      finish: unlessDown((purchaseId: string) =>
        write(() => {
          const purchase = account.purchases.find(({ id }) => id === purchaseId);
          if (purchase) purchase.finished = true;
        }),
      ),
      configure: (settings: Partial<SimulatorSettings>) =>
        write(() => void Object.assign(account.settings, settings)),
      play: (event: StoreEvent) => write((time) => playEvent(account, event, time)),
      view: (): StoreAccountView =>
        read((time) => ({
          time,
          settings: account.settings,
          subscription: subscriptionOf(account.purchases.at(-1)),
          charges: account.charges,
          events: possibleEvents(account, time),
        })),
    };
  }

  return { appStore, shopper };
}
