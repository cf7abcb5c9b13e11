import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { openTestDatabase } from '../../testing/testDatabase';
import { openScene } from './testing/scene';
import { DAY_MS, HOUR_MS } from './testing/world';

const { db, close } = await openTestDatabase();
afterAll(close);

let scene, app;
const start = async (startsAt) => ({ app } = scene = await openScene(db, startsAt));
beforeEach(() => start().then(() => {}));

const set = (settings) => scene.shopper().configure(settings);
const buy = (planId = 'monthly') => app.billing.purchase(planId);
const backendGrants = () => scene.backendGrants(scene.userId);
const failed = (cause) => ({ status: 'failed', cause });
const loseSignal = () => (app.conditions.fault = () => 'unsent');
const regainSignal = () => (app.conditions.fault = () => null);

/** Plays store events, and gives the standing that the phone then learns. */
async function after(...events) {
  for (const event of events) expect(await scene.shopper().play(event)).toBe(true);
  await app.billing.getEntitlement();
  return app.standing();
}

describe('buying', () => {
  test('a purchase is verified, recorded on the account, acknowledged and finished', async () => {
    await set({ notifications: 'never' });
    expect(await buy()).toEqual({ status: 'purchased' });
    expect(await scene.userRow()).toMatchObject({
      plan: 'pro',
      proExpiresAt: new Date('2030-02-10'),
    });
    expect(scene.ledger.accounts[0].purchases).toMatchObject([
      { acknowledged: true, finished: true, accountId: scene.userId },
    ]);
  });

  test('a cancelled sheet and a declined payment both leave the driver free', async () => {
    await set({ nextOutcome: 'cancel' });
    expect(await buy()).toEqual({ status: 'cancelled' });
    await set({ nextOutcome: 'decline' });
    expect(await buy()).toEqual({ ...failed('declined'), reason: 'Your card was declined.' });
    expect([await after(), scene.charges()]).toEqual(['free', []]);
  });

  test('offline there are no prices, and no sheet opens', async () => {
    loseSignal();
    await expect(app.billing.getPlans()).rejects.toThrow();
    expect(await buy()).toEqual(failed('unreachable'));
    expect(scene.charges()).toEqual([]);
  });

  test('a double tap charges once', async () => {
    const results = await Promise.all([buy(), buy('yearly')]);
    expect(results).toEqual([{ status: 'purchased' }, { status: 'purchased' }]);
    expect(await buy()).toEqual({ status: 'alreadyOwned' });
    expect(scene.charges()).toHaveLength(1);
  });

  test('pending survives a restart, and approval unlocks', async () => {
    await set({ nextOutcome: 'pending', notifications: 'never' });
    expect(await buy()).toEqual({ status: 'pending' });
    app.restart();
    expect(app.standing()).toBe('pending');
    expect(await after('approve')).toBe('active');
  });

  test('neither a refusal nor silence blocks buying again', async () => {
    await set({ nextOutcome: 'pending' });
    await buy();
    expect(await after('refuse')).toBe('free');
    await set({ nextOutcome: 'pending' });
    await buy();
    expect(await buy()).toEqual({ status: 'purchased' });
    expect(await scene.shopper().play('approve')).toBe(false);
    expect(scene.charges()).toHaveLength(1);
  });

  test('a purchase reported cancelled but charged unlocks at the next settling', async () => {
    await set({ nextOutcome: 'cancel_but_charge', notifications: 'never' });
    expect(await buy()).toEqual({ status: 'cancelled' });
    expect(await after()).toBe('active');
  });

  test('an app killed after payment is granted and acknowledged by the notification', async () => {
    app.conditions.fault = (call) => (call === 'checkOut' ? 'unanswered' : null);
    await buy();
    await scene.pass(4 * DAY_MS);
    expect(await backendGrants()).toBe(true);
    expect(scene.charges()).toMatchObject([{ refunded: false }]);
  });

  test('a purchase that nobody acknowledges is refunded after three days', async () => {
    await set({ nextOutcome: 'cancel_but_charge', notifications: 'never' });
    await buy();
    await scene.pass(3 * DAY_MS);
    expect([await after(), scene.charges()]).toMatchObject(['free', [{ refunded: true }]]);
  });

  test.each(['unsent', 'unanswered'])(
    'a verification that goes %s is retried across restarts, with no second charge',
    async (fault) => {
      await set({ notifications: 'never' });
      app.conditions.fault = (call) => (call === 'submit' ? fault : null);
      expect(await buy()).toEqual(failed('unverified'));
      app.restart();
      expect(app.standing()).toBe('confirming');
      expect(await buy('yearly')).toEqual(failed('unverified'));
      regainSignal();
      expect(await after()).toBe('active');
      expect(scene.charges()).toHaveLength(1);
    },
  );

  test('a replayed, forged or expired proof adds no time', async () => {
    await buy();
    const [{ id, proof }] = await scene.shopper().purchases();
    const submit = (sent) => scene.desk.submit(scene.userId, { proof: sent, reclaim: true });
    const bought = app.subscription();
    await scene.pass(DAY_MS);
    expect((await submit(proof)).subscription).toEqual(bought);
    expect(await submit(`${id}~forged`)).toBe('invalid_proof');
    await after('expire');
    expect((await submit(proof)).subscription.state).toBe('expired');
    expect(await backendGrants()).toBe(false);
  });
});

describe('lifecycle', () => {
  test("renewal extends to the store's date, through month ends and a leap day", async () => {
    await start(Date.UTC(2031, 11, 31));
    await buy();
    const ends = [];
    for (let month = 0; month < 4; month++) {
      ends.push((await scene.userRow()).proExpiresAt.toISOString().slice(0, 10));
      await after('end_period');
    }
    expect(ends).toEqual(['2032-01-31', '2032-02-29', '2032-03-31', '2032-04-30']);
  });

  test('auto-renew off keeps Pro until expiry, and on again charges nothing', async () => {
    await buy();
    expect(await after('auto_renew_off')).toBe('ending');
    expect(await after('auto_renew_on')).toBe('active');
    await after('auto_renew_off');
    await scene.pass(31 * DAY_MS - 1);
    expect(await backendGrants()).toBe(true);
    await scene.pass(1);
    expect([await backendGrants(), (await scene.userRow()).plan]).toEqual([false, 'free']);
    expect(scene.charges()).toHaveLength(1);
  });

  test('after a failed renewal grace keeps Pro, hold removes it and recovery restores it', async () => {
    await buy();
    expect([await after('fail_renewal'), await backendGrants()]).toEqual(['grace', true]);
    expect([await after('end_period'), await backendGrants()]).toEqual(['onHold', false]);
    expect(await buy('yearly')).toEqual({ status: 'alreadyOwned' });
    expect(await app.billing.restore()).toEqual({ status: 'inactive' });
    expect([await after('fix_payment'), await backendGrants()]).toEqual(['active', true]);
  });

  test("a pause removes Pro at the period's end, and resuming restores it", async () => {
    await buy();
    expect([await after('pause'), app.hasPro()]).toEqual(['pausing', true]);
    expect([await after('end_period'), app.hasPro()]).toEqual(['paused', false]);
    expect(await after('resume')).toBe('active');
  });

  test('revocation ends Pro at once, and a refund of an older period does not', async () => {
    await buy();
    expect(await after('end_period', 'refund_earlier')).toBe('active');
    await scene.shopper().play('revoke');
    expect([await backendGrants(), await after()]).toEqual([false, 'revoked']);
  });

  test('monthly to yearly and back is one subscription with no gap', async () => {
    await buy();
    expect(await buy('yearly')).toEqual({ status: 'purchased' });
    expect(app.subscription()).toMatchObject({ planId: 'monthly', nextPlanId: 'yearly' });
    await after('end_period');
    await buy('monthly');
    await after('end_period');
    const [first, second, third] = scene.charges();
    expect(scene.charges().map(({ planId }) => planId)).toEqual(['monthly', 'yearly', 'monthly']);
    expect([second.from, third.from]).toEqual([first.until, second.until]);
    expect(await scene.book.ownedBy(scene.userId)).toHaveLength(1);
  });
});

describe('the backend', () => {
  test('late, repeated and shuffled notifications converge on what the store says', async () => {
    await set({ notifications: 'twice' });
    await buy();
    await set({ notifications: 'late' });
    for (const event of ['fail_renewal', 'fix_payment', 'revoke'])
      await scene.shopper().play(event);
    expect(await backendGrants()).toBe(true);
    await scene.shopper().play('deliver_late');
    expect(await backendGrants()).toBe(false);
  });

  test('a slow answer from the store never overwrites a newer one', async () => {
    await buy();
    const [slow] = await scene.book.ownedBy(scene.userId);
    await scene.pass(1000);
    await scene.shopper().play('revoke');
    await scene.book.record(slow);
    expect([await backendGrants(), (await scene.userRow()).plan]).toEqual([false, 'free']);
  });

  test('with its notification lost, the check at expiry finds the renewal', async () => {
    await set({ notifications: 'never' });
    await buy();
    await scene.pass(31 * DAY_MS);
    expect((await scene.userRow()).proExpiresAt).toEqual(new Date('2030-03-10'));
  });

  test('with its notification lost, a refund is noticed within a day', async () => {
    await set({ notifications: 'never' });
    await buy();
    await scene.shopper().play('revoke');
    await scene.pass(DAY_MS);
    expect(await backendGrants()).toBe(false);
  });

  test('a store outage never counts as revocation', async () => {
    await buy();
    await set({ availability: 'down' });
    await scene.pass(32 * DAY_MS);
    expect([await after(), await backendGrants()]).toEqual(['renewalDue', true]);
    await set({ availability: 'up' });
    await scene.pass(HOUR_MS);
    expect((await scene.userRow()).proExpiresAt).toEqual(new Date('2030-03-10'));
  });
});

describe('accounts', () => {
  test('on a new phone signing in gives Pro, and nothing more is sold', async () => {
    await buy();
    app = scene.phone(scene.userId, 'another-store-account');
    expect(await buy('yearly')).toEqual({ status: 'alreadyOwned' });
    expect(app.hasPro()).toBe(true);
    expect(await buy('yearly')).toEqual(failed('other_store_account'));
    expect(scene.shopper('another-store-account').view().charges).toEqual([]);
  });

  test('Restore tells nothing found from failure', async () => {
    expect(await app.billing.restore()).toEqual({ status: 'nothingFound' });
    await set({ availability: 'down' });
    expect(await app.billing.restore()).toEqual(failed('unreachable'));
  });

  test('another account that signs in mid-purchase inherits nothing, and is told why', async () => {
    await set({ notifications: 'never' });
    app.conditions.fault = (call) => (call === 'submit' ? 'unsent' : null);
    await buy();
    app = scene.phone(await scene.signUp());
    expect(await after()).toBe('free');
    expect(await app.billing.restore()).toEqual(failed('other_account'));
    expect(await buy()).toEqual(failed('other_account'));
    expect([app.hasPro(), await backendGrants(), scene.charges().length]).toEqual([false, true, 1]);
  });

  test('after deletion notifications recreate nothing, and Restore reclaims Pro once', async () => {
    await buy();
    await scene.deleteAccount();
    await scene.shopper().play('end_period');
    expect([await scene.userRow(), await backendGrants()]).toEqual([undefined, false]);

    app = scene.phone(await scene.signUp());
    expect(await after()).toBe('free');
    expect(await app.billing.restore()).toEqual({ status: 'restored' });
    expect(await scene.phone(await scene.signUp()).billing.restore()).toEqual(
      failed('other_account'),
    );
    expect(await after('revoke')).toBe('revoked');
  });
});

describe('offline', () => {
  async function reopenAfter(ms) {
    scene.clock.time += ms;
    app.restart();
    return after();
  }

  test('a restart keeps Pro until expiry plus 72 hours, then asks to connect', async () => {
    await buy();
    loseSignal();
    expect(await reopenAfter(31 * DAY_MS - 1)).toBe('active');
    expect([await reopenAfter(72 * HOUR_MS), app.hasPro()]).toEqual(['renewalDue', true]);
    expect([await reopenAfter(1), app.hasPro()]).toEqual(['unconfirmed', false]);
  });

  test('there is no allowance when no renewal was due', async () => {
    await buy();
    await after('auto_renew_off');
    loseSignal();
    expect(await reopenAfter(31 * DAY_MS)).toBe('expired');
  });

  test('a clock moved back adds no time', async () => {
    await buy();
    loseSignal();
    await reopenAfter(30 * DAY_MS);
    app.conditions.clockErrorMs = -365 * DAY_MS;
    await reopenAfter(0);
    expect(await reopenAfter(4 * DAY_MS)).toBe('unconfirmed');
  });

  test('with the clock moved forward, reconnecting restores Pro', async () => {
    await buy();
    loseSignal();
    app.conditions.clockErrorMs = 365 * DAY_MS;
    expect(await after()).toBe('unconfirmed');
    regainSignal();
    expect(await after()).toBe('active');
    loseSignal();
    expect(await reopenAfter(DAY_MS)).toBe('active');
  });
});
