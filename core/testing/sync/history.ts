import fc from 'fast-check';
import { expect } from 'vitest';
import type { RouteDoc } from '../../src/model';
import * as route from '../../src/route';
import * as sync from '../../src/sync';
import { FlakyPhone } from './flakyPhone';
import { nextId, withStops } from '../sampleRoute';
import type { SyncServer } from './phone';
import { routeOfHouses, sampleTerritory, houses } from './samples';

const WEIGHTS = {
  advance: 14,
  syncFully: 4,
  loseSignal: 2,
  repeatPush: 2,
  restart: 1,
  setClock: 1,
  newRoute: 1,
  deleteRoute: 1,
  addStop: 2,
  deleteStop: 1,
  reorder: 3,
  note: 3,
  done: 4,
  undo: 1,
  territory: 1,
  message: 1,
};
type Move = keyof typeof WEIGHTS;

const CLOCK_ERRORS = [0, 900, -900, 3_600_000, -3_600_000, 4e10, -4e10];
const STEP_MS = 50;

const moves = Object.entries(WEIGHTS).flatMap(([move, weight]) =>
  Array<Move>(weight).fill(move as Move),
);
const step = fc.record({ move: fc.constantFrom(...moves), who: fc.nat(2), pick: fc.nat(999) });
export const histories = fc.noBias(fc.array(step, { minLength: 1, maxLength: 120, size: 'max' }));
type History = typeof histories extends fc.Arbitrary<infer Steps> ? Steps : never;

/** Plays a history on three phones, lets them sync, and checks what must hold afterwards. */
export async function playHistory(history: History, server: SyncServer, clock: { now: number }) {
  const phones = [0, 1, 2].map(() => new FlakyPhone(server));
  const created = new Map<string, string>();
  const deleted = new Set<string>();
  const messages: string[] = [];
  /** Per field of a stop, each phone's last word. */
  const written = new Map<string, Map<FlakyPhone, string>>();

  async function play(move: Move, phone: FlakyPhone, pick: number) {
    const choose = <T>(among: T[]): T | undefined => among[pick % among.length];
    const now = (clock.now += STEP_MS) + phone.clockError;
    const { replica } = phone;
    const doc = choose(Object.values(replica.routes));
    const stopId = choose(Object.keys(doc?.stops ?? {}));

    function save(edited: RouteDoc) {
      for (const id of [edited.route.id, ...Object.keys(edited.stops)])
        created.set(id, edited.route.id);
      phone.edit(sync.saveRoute(replica, edited, now));
    }
    function write(field: string, value: string, edited: RouteDoc) {
      if (edited === doc) return;
      const key = `${stopId} ${field}`;
      written.set(key, (written.get(key) ?? new Map()).set(phone, value));
      save(edited);
    }

    if (move === 'advance' || move === 'syncFully' || move === 'loseSignal' || move === 'restart') {
      await phone[move]();
    } else if (move === 'repeatPush') {
      const request = choose(phone.pushes);
      if (request) await server.push(request);
    } else if (move === 'setClock') phone.clockError = choose(CLOCK_ERRORS)!;
    else if (move === 'message') {
      messages.push(nextId());
      phone.edit(sync.queueMessage(replica, { id: messages.at(-1)!, body: 'Hello' }, now));
    } else if (move === 'territory') {
      const held = choose(Object.values(replica.territories));
      if (held && pick % 3 === 0) {
        deleted.add(held.id);
        phone.edit(sync.deleteTerritory(replica, held.id, now));
      } else {
        const territory = { ...(held ?? sampleTerritory()), name: `Area ${pick}` };
        phone.edit(sync.saveTerritory(replica, territory, now));
      }
    } else if (move === 'newRoute' || !doc) save(routeOfHouses(3));
    else if (move === 'deleteRoute') {
      deleted.add(doc.route.id);
      phone.edit(sync.deleteRoute(replica, doc.route.id, now));
    } else if (move === 'addStop' || !stopId) save(withStops(doc, houses(1)));
    else if (move === 'deleteStop') {
      deleted.add(stopId);
      save(route.removeStop(doc, stopId));
    } else if (move === 'reorder') save(route.moveStop(doc, undefined, stopId, pick % 4));
    else if (move === 'note') {
      write('notes', `Note ${pick}`, route.editStop(doc, stopId, { notes: `Note ${pick}` }));
    } else if (move === 'done') {
      write('status', 'done', route.finishStop(doc, undefined, stopId, 'done', now));
    } else write('status', 'pending', route.undoOutcome(doc, stopId));
  }

  const everyoneSyncs = async () => {
    for (const phone of phones) await play('syncFully', phone, 0);
  };
  await play('newRoute', phones[0]!, 0);
  await everyoneSyncs();

  const deletedHere = phones.map(() => new Set<string>());
  for (const { move, who, pick } of history) {
    const phone = phones[who]!;
    const before = Object.keys(phone.replica.routes);
    await play(move, phone, pick);
    const { routes } = phone.replica;
    if (move === 'deleteRoute') before.forEach((id) => routes[id] || deletedHere[who]!.add(id));
    if ([...deletedHere[who]!].some((id) => routes[id]))
      throw new Error('A deleted route returned.');
  }

  await everyoneSyncs();
  phones.push(new FlakyPhone(server));
  await everyoneSyncs();

  const final = phones[3]!.replica;
  for (const phone of phones) expect(phone.replica).toEqual({ ...final, outbox: {}, waiting: {} });

  const docs = Object.values(final.routes);
  const present = docs.flatMap((doc) => [doc.route.id, ...Object.keys(doc.stops)]);
  const surviving = [...created].filter((ids) => !ids.some((id) => deleted.has(id)));
  expect(present.sort()).toEqual(surviving.map(([id]) => id).sort());
  expect(Object.keys(final.territories).filter((id) => deleted.has(id))).toEqual([]);
  expect(Object.keys(final.messages).sort()).toEqual(messages);

  // Only another word on the same field can undo a Done or a note: no reorder, and no old push.
  for (const [key, lastWords] of written) {
    const [stopId, field] = key.split(' ') as [string, string];
    const doc = final.routes[created.get(stopId)!];
    if (!doc?.stops[stopId]) continue;
    const value = field === 'notes' ? doc.stops[stopId].notes : doc.outcomes[stopId]?.status;
    expect([...lastWords.values()]).toContain(value);
  }
}
