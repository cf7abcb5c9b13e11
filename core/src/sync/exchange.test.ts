import { expect, test } from 'vitest';
import { memoryServer } from '../../testing/sync/memoryServer';
import { nextId } from '../../testing/sampleRoute';
import { phoneOn } from '../../testing/sync/phone';
import { routeOfHouses } from '../../testing/sync/samples';
import { editStop } from '../route';
import * as sync from '.';

const { exchangeChanges, saveRoute, unsyncedCount } = sync;

async function twoPhones() {
  const server = memoryServer();
  const [a, b] = [phoneOn(server), phoneOn(server)];
  const doc = routeOfHouses(2);
  const { route, order } = doc;
  a.replica = saveRoute(a.replica, doc, 1000);
  await exchangeChanges(a);
  await exchangeChanges(b);
  const docOf = (phone) => phone.replica.routes[route.id];
  const [stopId] = order.stopIds;
  return {
    server,
    a,
    b,
    docOf,
    noteOf: (phone) => docOf(phone).stops[stopId].notes,
    note(phone, notes, now) {
      phone.replica = saveRoute(phone.replica, editStop(docOf(phone), stopId, { notes }), now);
    },
  };
}

test.each([
  ['the later edit wins, though it arrives first', 3000, 2000, 'Bell'],
  ['the later edit wins, though it arrives last', 2000, 3000, 'Knock'],
  ['a tie goes the same way on both phones', 2000, 2000, 'Knock'],
])('%s', async (_name, atA, atB, winner) => {
  const { a, b, note, noteOf } = await twoPhones();
  note(a, 'Bell', atA);
  note(b, 'Knock', atB);
  for (const phone of [a, b, a]) await exchangeChanges(phone);
  expect([noteOf(a), noteOf(b)]).toEqual([winner, winner]);
});

test('a clock a year ahead does not outrank edits made afterwards', async () => {
  const { a, b, note, noteOf } = await twoPhones();
  note(a, 'From the future', Date.now() + 365 * 86_400_000);
  await exchangeChanges(a);
  note(b, 'A minute later', Date.now() + 60_000);
  for (const phone of [b, a]) await exchangeChanges(phone);
  expect([noteOf(a), noteOf(b)]).toEqual(['A minute later', 'A minute later']);
});

test('an exchange with nothing new leaves the replica identical', async () => {
  const { a } = await twoPhones();
  const before = a.replica;
  await exchangeChanges(a);
  expect(a.replica).toBe(before);
});

test('a refused record stays on the phone, blocks nothing, and goes once corrected', async () => {
  const { a, b, docOf, note, noteOf } = await twoPhones();
  note(a, 'x'.repeat(501), 2000);
  a.replica = saveRoute(a.replica, routeOfHouses(1), 2000);
  for (const phone of [a, b]) await exchangeChanges(phone);

  expect(Object.keys(b.replica.routes)).toHaveLength(2);
  expect(sync.refusedEntries(a.replica)).toMatchObject([
    { scope: docOf(a).route.id, refusal: expect.stringContaining('500 characters') },
  ]);
  expect(sync.hasChangesToSend(a.replica)).toBe(false);
  expect(sync.hasChangesToSend(sync.retryRefused(a.replica))).toBe(true);

  note(a, 'Short', 3000);
  for (const phone of [a, b]) await exchangeChanges(phone);
  expect([noteOf(b), unsyncedCount(a.replica)]).toEqual(['Short', 0]);
});

test('a record too large for any request is set aside without being sent', async () => {
  const { a, note } = await twoPhones();
  note(a, 'x'.repeat(sync.MAX_RECORD_LENGTH), 2000);
  a.push = () => Promise.reject(new Error('Sent'));
  await exchangeChanges(a);
  expect(sync.refusedEntries(a.replica)).toMatchObject([{ refusal: 'It is too large to sync.' }]);
});

test('a pulled record that this app cannot read is passed over', async () => {
  const { server, a } = await twoPhones();
  const pull = async (since) => {
    const page = await server.pull(since);
    return { ...page, records: [{ kind: 'photo', data: {} }, null, ...page.records] };
  };
  const fresh = phoneOn({ ...server, pull });
  await exchangeChanges(fresh);
  expect(fresh.replica).toEqual(a.replica);
});

test('messages keep their order and turn from queued to sent, whatever the clock', async () => {
  const { a } = await twoPhones();
  const future = Date.now() + 86_400_000;
  for (const [at, body] of ['One', 'Two', 'Three'].entries()) {
    a.replica = sync.queueMessage(a.replica, { id: nextId(), body }, future + at);
  }
  const thread = (serverFailing = false) =>
    sync
      .threadOf(a.replica.messages, sync.accountQueue(a.replica), serverFailing)
      .map(({ body, delivery }) => `${body} ${delivery}`);

  expect(thread()).toEqual(['One queued', 'Two queued', 'Three queued']);
  expect(thread(true)[0]).toBe('One failed');
  await exchangeChanges(a);
  expect(thread(true)).toEqual(['One sent', 'Two sent', 'Three sent']);
});
