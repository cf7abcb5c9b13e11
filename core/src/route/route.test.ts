import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { minutesAway, sampleRoute, SURROUNDINGS, withStops } from '../../testing/sampleRoute';
import * as rules from '.';

const three = () => sampleRoute([10, 20, 30].map(minutesAway));
const pendingOf = (doc, territory?) => rules.lineupOf(doc, territory).pending.map((s) => s.id);
const statusOf = (doc, territory?) => rules.routeStatus(doc, territory);
const done = (doc, id, now = 5000) => rules.finishStop(doc, undefined, id, 'done', now);

// Holds the road's first 25 minutes.
const territory = {
  polygon: [
    [0, -1],
    [0.25, -1],
    [0.25, 1],
    [0, 1],
  ],
};

describe('a locked route', () => {
  const doc = rules.setLocked(three(), true);
  const [first, , last] = doc.order.stopIds;

  it.each([
    ['adding', () => withStops(doc, [minutesAway(5)])],
    ['deleting', () => rules.removeStop(doc, first)],
    ['dragging', () => rules.moveStop(doc, undefined, last, 0)],
    ['making a stop next', () => rules.makeNext(doc, undefined, last)],
    ['a new window', () => rules.editStop(doc, first, { windowEnd: 600 })],
    ['a territory change', () => rules.setTerritory(doc, { excludeOutside: true })],
  ])('refuses %s', (_name, edit) => expect(edit).toThrow('Unlock to edit'));

  it('still takes an outcome, a note and a phone number', () => {
    const edited = done(rules.editStop(doc, first, { notes: 'Dog', customerPhone: '555' }), first);
    expect(edited.stops[first]).toMatchObject({ notes: 'Dog', customerPhone: '555' });
    expect(rules.statusOfStop(edited, first)).toBe('done');
  });
});

describe('status', () => {
  it('is optimized until a change that the search has not seen', () => {
    const doc = three();
    const [first] = doc.order.stopIds;
    const optimized = rules.reorderStops(doc, doc.order.stopIds, true);
    expect([statusOf(doc), statusOf(optimized)]).toEqual(['draft', 'optimized']);
    expect(statusOf(rules.editStop(optimized, first, { notes: 'Dog' }))).toBe('optimized');
    expect(statusOf(rules.changeSettings(optimized, { name: 'Other' }))).toBe('optimized');
    expect(statusOf(rules.editStop(optimized, first, { serviceMin: 9 }))).toBe('draft');
    expect(statusOf(rules.changeSettings(optimized, { returnToStart: true }))).toBe('draft');
    expect(statusOf(rules.removeStop(optimized, first))).toBe('draft');
  });

  it('completes with the last outcome, and resumes on an undo or a new stop', () => {
    const started = rules.startDrive(three(), undefined, 2000);
    const completed = started.order.stopIds.reduce((doc, id) => done(doc, id), started);
    expect([statusOf(started), statusOf(completed)]).toEqual(['in_progress', 'completed']);
    expect(statusOf(rules.undoOutcome(completed, started.order.stopIds[2]))).toBe('in_progress');
    expect(statusOf(withStops(completed, [minutesAway(5)]))).toBe('in_progress');
  });

  it('is not held up by a stop that is set aside', () => {
    const doc = rules.setTerritory(three(), { excludeOutside: true });
    const [a, b, outside] = doc.order.stopIds;
    expect(rules.lineupOf(doc, territory).setAside.map((stop) => stop.id)).toEqual([outside]);
    expect(statusOf(done(done(doc, a), b), territory)).toBe('completed');
  });

  it('cannot start without a pending stop', () => {
    expect(() => rules.startDrive(sampleRoute([]), undefined, 0)).toThrow(rules.EditRefused);
  });
});

it('turns auto-optimize off on a drag, but not when a stop is made next', () => {
  const doc = three();
  const [a, b, c] = doc.order.stopIds;
  const dragged = rules.moveStop(doc, undefined, a, 2);
  const promoted = rules.makeNext(doc, undefined, c);
  expect([pendingOf(dragged), dragged.route.autoOptimize]).toEqual([[b, c, a], false]);
  expect([pendingOf(promoted), promoted.route.autoOptimize]).toEqual([[c, a, b], true]);
});

it('counts a repeated Done or Arrive once', () => {
  const doc = three();
  const [first] = doc.order.stopIds;
  const arrived = rules.arriveAt(doc, first, 3000);
  const finished = done(arrived, first);
  expect(rules.arriveAt(arrived, first, 4000)).toBe(arrived);
  expect(done(finished, first, 9000)).toBe(finished);
});

it('duplicates with new ids, today, no lock and no outcomes, keeping order and details', () => {
  let doc = sampleRoute([{ ...minutesAway(10), notes: 'Dog', windowEnd: 600 }, minutesAway(20)]);
  doc = rules.moveStop(doc, undefined, doc.order.stopIds[1], 0);
  doc = rules.setLocked(done(doc, doc.order.stopIds[0]), true);
  const copy = rules.duplicateRoute(doc, { ...SURROUNDINGS, today: '2027-03-02' });
  expect(copy).toMatchObject({ route: { date: '2027-03-02', locked: false }, drive: null });
  expect(rules.lineupOf(copy, undefined).pending).toMatchObject([
    { address: '20 Long Road', routeId: copy.route.id },
    { address: '10 Long Road', notes: 'Dog', windowEnd: 600 },
  ]);
  expect(copy.order.stopIds.filter((id) => id in doc.stops)).toEqual([]);
});

it('shows every stop once when a merged order lacks one and names a deleted one', () => {
  const doc = three();
  const [a, b, c] = doc.order.stopIds;
  const merged = { ...doc, order: { ...doc.order, stopIds: [c, 'gone', a, c] } };
  expect(pendingOf(merged)).toEqual([c, a, b]);
});

it('never changes or reuses a number, or loses a stop, from Start on', () => {
  const edits = {
    add: (doc) => withStops(doc, [minutesAway(40)]),
    remove: (doc, id) => rules.removeStop(doc, id),
    drag: (doc, id, n) => rules.moveStop(doc, undefined, id, n),
    next: (doc, id) => rules.makeNext(doc, undefined, id),
    reverse: (doc) => rules.reorderStops(doc, pendingOf(doc).reverse(), true),
    finish: (doc, id, n) => done(doc, id, 5000 + n),
    undo: (doc, id) => rules.undoOutcome(doc, id),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.nat(9), fc.nat(9)));
  fc.assert(
    fc.property(steps, (history) => {
      let doc = rules.startDrive(three(), undefined, 2000);
      for (const [name, pick, n] of history) {
        const before = rules.numberingOf(doc, undefined);
        const ids = Object.keys(doc.stops);
        doc = rules.fixNumbers(edits[name](doc, ids[pick % ids.length], n), undefined);
        const after = rules.numberingOf(doc, undefined);
        const { finished, pending } = rules.lineupOf(doc, undefined);
        expect(after.slice(0, before.length)).toEqual(before);
        expect(new Set(after).size).toBe(after.length);
        expect([...finished, ...pending].map((s) => s.id).sort()).toEqual(
          Object.keys(doc.stops).sort(),
        );
      }
    }),
    { seed: 11, numRuns: 300 },
  );
});

describe('finding a place without the backend', () => {
  it.each([
    ['40.7094, -73.7596', { lat: 40.7094, lon: -73.7596 }],
    ['(47,1346 9,5215)', { lat: 47.1346, lon: 9.5215 }],
    ['47,1346; 9,5215', { lat: 47.1346, lon: 9.5215 }],
    ['95.0, 10.0', null],
    ['100 33', null],
    ['12, 34', null],
  ])('reads %s', (text, point) => expect(rules.parseCoordinates(text)).toEqual(point));

  it('matches addresses used before by the beginnings of their words', () => {
    const doc = sampleRoute([{ ...minutesAway(9), address: 'Mühlegarten 4, Ruggell' }]);
    function find(query) {
      const search = rules.openPastSearch(query);
      [doc, doc].forEach(search.lookIn);
      return search.places();
    }
    expect(find('4 muhle')).toMatchObject([{ lon: 0.09 }]);
    expect(find('garten')).toEqual([]);
    expect(find(', ')).toEqual([]);
  });
});

it('keeps a typed flat, or a house number that the map lacks, with the stop', () => {
  const street = { address: '199th Street', lat: 1, lon: 2, precision: 'street' };
  const house = { ...street, address: '100-33 199th Street', precision: 'address' };
  expect(rules.draftFromSearch(street, '77 199th St')).toMatchObject({ label: '77 199th St' });
  expect(rules.draftFromSearch(street, '199th').label).toBeUndefined();
  expect(rules.draftFromSearch(house, '100-33 199th St Apt 4B').notes).toBe('Apt 4B');
  expect(rules.draftFromSearch(house, '100-33 199th St').notes).toBe('');
});

it('names a copy apart from a route of the same day', () => {
  expect(rules.duplicateRoute(three(), SURROUNDINGS).route.name).toBe('Monday (copy)');
});

it('finds stops by label, the closest first', () => {
  const doc = sampleRoute(
    ['Parcel 77', 'Parcel 7', 'Flowers'].map((label) => ({ ...minutesAway(1), label })),
  );
  expect(rules.stopsLabelled(doc, 'parcel 7').map((stop) => stop.label)).toEqual([
    'Parcel 7',
    'Parcel 77',
  ]);
  expect(rules.stopsLabelled(doc, '7')).toEqual([]);
});
