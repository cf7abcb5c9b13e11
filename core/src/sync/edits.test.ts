import { expect, test } from 'vitest';
import { nextId } from '../../testing/sampleRoute';
import { routeOfHouses } from '../../testing/sync/samples';
import { editStop, finishStop, removeStop } from '../route';
import { deleteRoute, emptyReplica, saveImportJob, saveRoute, unsyncedCount } from '.';

function synced(...docs) {
  const saved = docs.reduce((replica, doc) => saveRoute(replica, doc, 1000), emptyReplica());
  return { ...saved, outbox: {} };
}
const queued = (replica, routeId) => Object.keys(replica.outbox[routeId]).sort();

test('an edit stamps and queues one record, and leaves the rest identical', () => {
  const before = synced(routeOfHouses(3), routeOfHouses(2));
  const [doc, other] = Object.values(before.routes);
  const [edited, untouched] = doc.order.stopIds;

  const after = saveRoute(before, editStop(doc, edited, { notes: 'Side door' }), 2000);

  const saved = after.routes[doc.route.id];
  expect(saved.stops[edited].updatedAt).toBe(2000);
  expect(queued(after, doc.route.id)).toEqual([`stop:${edited}`]);
  expect(saved.stops[untouched]).toBe(doc.stops[untouched]);
  for (const part of ['route', 'order', 'outcomes']) expect(saved[part]).toBe(doc[part]);
  expect(after.routes[other.route.id]).toBe(other);
  expect(saveRoute(after, saved, 3000)).toBe(after);
});

test('an edit on a clock that went back still beats the version that it was made from', () => {
  const before = synced(routeOfHouses(1));
  const [doc] = Object.values(before.routes);
  const after = saveRoute(before, { ...doc, route: { ...doc.route, name: 'Late' } }, 5);
  expect(after.routes[doc.route.id].route.updatedAt).toBe(1001);
});

test('a missing stop is deleted with its outcome, and a missing outcome becomes pending', () => {
  const fresh = routeOfHouses(2);
  const [first, second] = fresh.order.stopIds;
  const done = (doc, id) => finishStop(doc, undefined, id, 'done', 1);
  const before = synced(done(done(fresh, first), second));
  const doc = before.routes[fresh.route.id];

  const after = saveRoute(before, { ...removeStop(doc, first), outcomes: {} }, 2000);

  expect(queued(after, doc.route.id)).toEqual([`outcome:${second}`, `stop:${first}`]);
  expect(Object.values(after.routes[doc.route.id].outcomes)).toMatchObject([
    { id: second, status: 'pending', completedAt: null },
  ]);
});

test('deleting a route leaves one change to send, and no import job', () => {
  const doc = routeOfHouses(5);
  const job = { id: nextId(), routeId: doc.route.id, updatedAt: 0 };
  const before = saveImportJob(saveRoute(emptyReplica(), doc, 1000), job, 1000);
  expect(unsyncedCount(before)).toBe(8);

  const after = deleteRoute(before, doc.route.id, 2000);

  expect(unsyncedCount(after)).toBe(1);
  expect(after.importJobs).toEqual({});
  expect(saveImportJob(after, job, 3000)).toBe(after);
});
