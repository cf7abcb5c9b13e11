import { randomUUID } from 'node:crypto';
import { isRunning, storeEventSchema } from '@multistop/core/subscription';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openTestDatabase } from '../../testing/testDatabase';
import { subscriptionOf } from './simulator/ledger';
import { createMemoryBook } from './testing/memoryBook';
import { openScene } from './testing/scene';
import { createWorld, DAY_MS, HOUR_MS } from './testing/world';

const SHOPPERS = ['family', 'work'];
const oneOf = fc.constantFrom;
const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const onPhone = {
  phone: fc.nat(2),
  faults: fc.array(oneOf(null, null, null, null, 'unsent', 'unanswered'), { maxLength: 6 }),
  restart: fc.boolean(),
};
const atStore = { shopper: oneOf('family', 'family', 'work') };

const history = fc.array(
  fc.oneof(
    step('buy', 5, {
      ...onPhone,
      planId: oneOf('monthly', 'yearly'),
      taps: oneOf(1, 2),
      outcome: oneOf('approve', 'approve', 'pending', 'decline', 'cancel_but_charge', 'fail'),
    }),
    step('restore', 1, onPhone),
    step('settle', 2, onPhone),
    step('event', 7, { ...atStore, pick: fc.nat(storeEventSchema.options.length * 10) }),
    step('notifications', 2, { ...atStore, mode: oneOf('prompt', 'late', 'twice', 'never') }),
    step('availability', 1, { ...atStore, mode: oneOf('up', 'up', 'no_verification', 'down') }),
    step('shuffle', 1, { ...atStore, pick: fc.nat(9) }),
    step('wait', 2, { ms: oneOf(HOUR_MS, 2 * DAY_MS, 8 * DAY_MS, 32 * DAY_MS) }),
  ),
  { minLength: 8, maxLength: 30, size: 'max' },
);

/** One driver has a phone on each store account; a second driver shares the first of those. */
async function play(steps, world, book, [driver, other], seen) {
  const owners = [driver, driver, other];
  const shopperOf = ['family', 'work', 'family'];
  const phones = owners.map((userId, index) => world.phone(userId, shopperOf[index]));
  const accounts = () => world.ledger.accounts;
  const allPurchases = () => accounts().flatMap((account) => account.purchases);

  async function buy(phone, { phone: index, planId, taps, outcome }) {
    await world.shopper(shopperOf[index]).configure({ nextOutcome: outcome });
    const before = allPurchases().length;
    const known = (await book.ownedBy(owners[index])).map(({ id }) => id);
    await Promise.all(Array.from({ length: taps }, () => phone.billing.purchase(planId)));
    expect(allPurchases().length - before).toBeLessThanOrEqual(1);
    if (allPurchases().length === before) return;
    // Nothing is sold to a driver who is known to be paying through another store account.
    const paying = allPurchases().filter((each) => isRunning(subscriptionOf(each)));
    expect(paying.filter(({ id }) => known.includes(id))).toEqual([]);
  }

  for (const each of steps) {
    const phone = phones[each.phone];
    const shopper = each.shopper && world.shopper(each.shopper);
    const faults = [...(each.faults ?? [])];
    if (phone) phone.conditions.fault = () => faults.shift() ?? null;
    if (each.restart) phone.restart();

    if (each.kind === 'buy') await buy(phone, each);
    if (each.kind === 'restore') await phone.billing.restore();
    if (each.kind === 'settle') await phone.billing.getEntitlement();
    if (each.kind === 'wait') await world.pass(each.ms);
    if (each.kind === 'notifications' || each.kind === 'availability') {
      await shopper.configure({ [each.kind]: each.mode });
    }
    if (each.kind === 'shuffle') {
      const late = accounts().find(({ name }) => name === each.shopper)?.late ?? [];
      late.push(...late.splice(0, each.pick % (late.length + 1)));
      await shopper.play('deliver_late');
    }
    if (each.kind === 'event') {
      const { events } = shopper.view();
      if (events.length > 0) await shopper.play(events[each.pick % events.length]);
    }
  }

  // Things settle: the store is back, and each phone is opened once with a signal.
  for (const name of SHOPPERS) await world.shopper(name).configure({ availability: 'up' });
  for (const phone of [...phones, ...phones]) {
    phone.conditions.fault = () => null;
    await phone.billing.getEntitlement();
  }

  for (const [index, phone] of phones.entries()) {
    const paidUp = allPurchases().some(
      ({ accountId, state }) => accountId === owners[index] && ['active', 'grace'].includes(state),
    );
    expect(phone.hasPro()).toBe(paidUp);
    expect(await world.backendGrants(owners[index])).toBe(paidUp);
    expect(phone.standing()).not.toBe('confirming');
    seen.add(phone.standing());
  }
  for (const { charges, purchases } of accounts()) {
    const kept = charges.filter(({ refunded }) => !refunded);
    kept
      .slice(1)
      .forEach(({ from }, index) => expect(from).toBeGreaterThanOrEqual(kept[index].until));
    expect(purchases.filter((each) => each.state === 'active' && !each.acknowledged)).toEqual([]);
  }
}

test('after any of 2,000 histories, access matches the ledger and nothing is charged twice', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(history, (steps) => {
      const userIds = [randomUUID(), randomUUID()];
      const book = createMemoryBook(userIds);
      return play(steps, createWorld(book), book, userIds, seen);
    }),
    { seed: 20, numRuns: 2000 },
  );
  expect([...seen].sort().join(' ')).toBe(
    'active ending expired free grace onHold paused pausing pending revoked',
  );
});

test('the same holds on the database', async () => {
  const { db, close } = await openTestDatabase();
  await fc
    .assert(
      fc.asyncProperty(history, async (steps) => {
        const scene = await openScene(db);
        await play(steps, scene, scene.book, [scene.userId, await scene.signUp()], new Set());
      }),
      { seed: 21, numRuns: 15 },
    )
    .finally(close);
});
