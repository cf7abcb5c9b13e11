import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gridLeg, planningRig, scatteredHouses } from '../../testing/planningRig';
import { minutesAway, sampleRoute } from '../../testing/sampleRoute';
import {
  changeSettings,
  editStop,
  finishStop,
  moveStop,
  removeStop,
  setLocked,
  setTerritory,
  startDrive,
  undoOutcome,
} from '../route';

const places = (rig) => rig.addresses().map((address) => parseInt(address));
const tangled = (settings) => planningRig(sampleRoute([4, 1, 5, 2, 3].map(minutesAway), settings));
const firstId = (rig) => rig.pending()[0].id;
const start = (rig) => rig.edit((doc) => startDrive(doc, undefined, rig.clock.now()));
const finishCurrent = (rig) =>
  rig.edit((doc) => finishStop(doc, undefined, firstId(rig), 'done', rig.clock.now()));

async function optimized(rig) {
  rig.planner.optimize(rig.routeId);
  await rig.settle();
  return rig;
}

describe('Optimize', () => {
  it('orders by the roads, says what the ETAs gained, and can be undone', async () => {
    const rig = tangled();
    rig.planner.watch(rig.routeId);
    await rig.settle();
    const before = rig.table().finishAt;

    rig.planner.optimize(rig.routeId);
    expect(rig.status.running).toBe(true);
    await rig.settle();
    expect([places(rig), rig.doc.order.optimized]).toEqual([[1, 2, 3, 4, 5], true]);
    const savedSeconds = (before - rig.table().finishAt) / 1000;
    const result = { reordered: true, savedSeconds, lateBefore: 0, lateAfter: 0 };
    expect(rig.status).toEqual({ running: false, result });

    rig.planner.undo(rig.routeId);
    expect([places(rig), rig.doc.order.optimized]).toEqual([[4, 1, 5, 2, 3], false]);
    expect(rig.status.result).toBeNull();
  });

  it('keeps Undo through a note, and withdraws it after a drag', async () => {
    const rig = await optimized(tangled());
    rig.edit((doc) => editStop(doc, firstId(rig), { notes: 'Side door' }));
    expect(rig.status.result).not.toBeNull();
    rig.edit((doc) => moveStop(doc, undefined, firstId(rig), 1));
    rig.planner.undo(rig.routeId);
    expect([places(rig), rig.status.result]).toEqual([[2, 1, 3, 4, 5], null]);
  });

  it('ends where the route ends, and begins anywhere while it has no start', async () => {
    const homeward = tangled({ start: minutesAway(6), end: minutesAway(0) });
    expect(places(await optimized(homeward))).toEqual([5, 4, 3, 2, 1]);
    expect(places(await optimized(tangled({ start: null })))).toEqual([1, 2, 3, 4, 5]);
  });

  it('leaves the current stop and every number alone once started', async () => {
    const rig = tangled();
    start(rig);
    await optimized(rig);
    expect(places(rig)).toEqual([4, 5, 3, 2, 1]);
    expect(rig.table().pending.map((visit) => visit.number)).toEqual([1, 3, 5, 4, 2]);
  });

  it('offers Undo when an addition reorders a started route, and not before Start', async () => {
    const planned = tangled();
    planned.add([minutesAway(6)]);
    await planned.settle();
    expect([places(planned), planned.status.result]).toEqual([[1, 2, 3, 4, 5, 6], null]);

    const rig = tangled();
    start(rig);
    rig.add([minutesAway(6)]);
    const slotted = places(rig);
    await rig.settle();
    expect(places(rig)).not.toEqual(slotted);
    expect(rig.status.result.savedSeconds).toBeGreaterThan(0);
    rig.planner.undo(rig.routeId);
    await rig.settle();
    expect(places(rig)).toEqual(slotted);
  });

  it('neither orders nor fetches for stops that are set aside', async () => {
    const rig = tangled();
    const corners = [[0, -1], [0.035, -1], [0.035, 1], [0, 1]]; // prettier-ignore
    rig.territory = { id: 'west', polygon: corners };
    rig.edit((doc) => setTerritory(doc, { territoryId: 'west', excludeOutside: true }));
    expect(places(await optimized(rig))).toEqual([1, 2, 3]);
    expect(rig.backend.calls.flatMap((call) => call.targets).some((at) => at.lon > 0.035)).toBe(
      false,
    );
  });

  it.each([0, 1])('finishes on a route of %i stops', async (count) => {
    const rig = await optimized(planningRig(sampleRoute(scatteredHouses(count))));
    expect(rig.status).toMatchObject({ running: false, result: { reordered: false } });
  });

  it('finishes a large route with a road leg under every ETA', async () => {
    const rig = planningRig(sampleRoute([], { returnToStart: true }));
    rig.add(scatteredHouses(400));
    const before = rig.table().meters;
    await rig.settle();
    expect([rig.doc.order.optimized, rig.table().estimated]).toEqual([true, false]);
    expect(rig.table().meters).toBeLessThan(before * 1.3);
    expect(rig.backend.pairsAsked()).toBeLessThan(400 * 150);
  });
});

describe('a result that is ready while a finger is on the list', () => {
  async function heldThrough(change) {
    const rig = tangled();
    const release = rig.planner.holdReorders(rig.routeId);
    await optimized(rig);
    expect([places(rig), rig.status.running]).toEqual([[4, 1, 5, 2, 3], true]);
    change(rig);
    const edited = rig.doc;
    release();
    await rig.settle();
    expect(rig.status.running).toBe(false);
    return { rig, edited };
  }
  const editing = (change) => (rig) => rig.edit((doc) => change(doc, firstId(rig)));

  it.each([
    ['a note', editing((doc, id) => editStop(doc, id, { notes: 'Dog' }))],
    ['a new name', editing((doc) => changeSettings(doc, { name: 'Tuesday' }))],
    ['sync replacing every record', editing((doc) => JSON.parse(JSON.stringify(doc)))],
  ])('survives %s', async (_, change) => {
    const { rig, edited } = await heldThrough(change);
    expect(places(rig)).toEqual([1, 2, 3, 4, 5]);
    expect(rig.doc.stops).toBe(edited.stops);
  });

  it('survives a Done, and goes on from the new current stop', async () => {
    expect(places((await heldThrough(finishCurrent)).rig)).toEqual([1, 2, 3, 5]);
  });

  it.each([
    ['a drag', editing((doc, id) => moveStop(doc, undefined, id, 1))],
    ['a delete', editing(removeStop)],
    ['a window', editing((doc, id) => editStop(doc, id, { windowEnd: 500 }))],
    ['a new start', editing((doc) => changeSettings(doc, { start: minutesAway(9) }))],
    ['a lock', editing((doc) => setLocked(doc, true))],
    ['deleting the route', editing((doc) => doc)],
  ])('is dropped after %s', async (name, change) => {
    const { rig, edited } = await heldThrough((rig) => {
      rig.deleted = name === 'deleting the route';
      change(rig);
    });
    expect([rig.doc, rig.status.result]).toEqual([edited, null]);
  });
});

describe('without legs', () => {
  /** Every eastward leg is closed for works, so the roads want the farthest stop first. */
  function roadworks(rig) {
    rig.backend.leg = (from, to) =>
      from.lon > 0 && to.lon > from.lon ? { seconds: 3000, meters: 9000 } : gridLeg(from, to);
    rig.planner.watch(rig.routeId);
    return rig;
  }
  async function orderedOffline(settings) {
    const rig = roadworks(tangled(settings));
    rig.setOnline(false);
    return optimized(rig);
  }

  it.each([
    ['offline', { online: false }],
    ['with a failing backend', { failing: true }],
    ['with a slow backend', { delayMs: 9000 }],
  ])('orders promptly %s, and sharpens later', async (_, trouble) => {
    const rig = roadworks(tangled());
    Object.assign(rig.backend, trouble);
    rig.add([minutesAway(6)]);
    await rig.clock.pass(1500);
    expect(places(rig)).toEqual([1, 2, 3, 4, 5, 6]);
    expect([rig.table().estimated, rig.status.running]).toEqual([true, false]);

    rig.backend.failing = false;
    rig.setOnline(true);
    await rig.settle();
    expect([places(rig), rig.table().estimated]).toEqual([[6, 5, 4, 3, 2, 1], false]);
    expect(rig.store.values.has('legs:rough')).toBe(false);
  });

  it.each([
    ['started', start],
    ['locked', (rig) => rig.edit((doc) => setLocked(doc, true))],
    ['edited', (rig) => rig.edit((doc) => editStop(doc, firstId(rig), { serviceMin: 9 }))],
    ['manual', (rig) => rig.edit((doc) => changeSettings(doc, { autoOptimize: false }))],
  ])('sharpens only the ETAs of a route that is %s', async (_, change) => {
    const rig = await orderedOffline();
    change(rig);
    rig.setOnline(true);
    await rig.clock.pass(500);
    expect(rig.table().estimated).toBe(false);
    await rig.settle();
    expect(places(rig)).toEqual([1, 2, 3, 4, 5]);
  });

  it('undoes to the order before Optimize, even once sharpened', async () => {
    const rig = await orderedOffline();
    rig.setOnline(true);
    await rig.settle();
    expect(places(rig)).toEqual([5, 4, 3, 2, 1]);
    rig.planner.undo(rig.routeId);
    expect(places(rig)).toEqual([4, 1, 5, 2, 3]);
  });

  it('sharpens after a restart, and needs no signal after the next', async () => {
    const offline = await orderedOffline();
    const online = roadworks(planningRig(offline.doc, offline.store));
    await online.settle();
    expect(places(online)).toEqual([5, 4, 3, 2, 1]);

    const again = roadworks(planningRig(online.doc, online.store));
    await optimized(again);
    expect([again.backend.calls, again.table().estimated]).toEqual([[], false]);
  });

  it('backs off from a failing backend, and rests once the screen closes', async () => {
    const rig = tangled();
    rig.backend.failing = true;
    const close = rig.planner.watch(rig.routeId);
    await rig.settle();
    close();
    await rig.settle();
    expect(rig.backend.calls).toHaveLength(6);
  });

  it('keeps an unreachable stop, with an estimated leg and no further calls', async () => {
    const rig = tangled();
    rig.backend.leg = (from, to) =>
      from.lon === 0.05 || to.lon === 0.05 ? null : gridLeg(from, to);
    rig.planner.watch(rig.routeId);
    await optimized(rig);
    expect([rig.pending().length, rig.table().estimated]).toEqual([5, true]);
    expect(rig.backend.calls.length).toBeLessThanOrEqual(3);
  });
});

it('loses no stop, number or edit, however edits and searches interleave', async () => {
  const houses = scatteredHouses(40);
  const onStop = (change) => (rig, pick) => {
    const stop = rig.pending()[pick % rig.pending().length];
    if (stop) rig.edit((doc) => change(doc, stop.id));
  };
  const actions = {
    add: (rig, pick) => rig.add([houses[pick]]),
    optimize: (rig) => rig.planner.optimize(rig.routeId),
    undo: (rig) => rig.planner.undo(rig.routeId),
    signal: (rig, pick) => rig.setOnline(pick % 2 === 0),
    done: (rig) => rig.pending().length > 0 && finishCurrent(rig),
    reopen: (rig) => rig.edit((doc) => undoOutcome(doc, Object.keys(doc.outcomes)[0] ?? '')),
    note: onStop((doc, id) => editStop(doc, id, { notes: id })),
    remove: onStop(removeStop),
    drag: onStop((doc, id) => moveStop(doc, undefined, id, 0)),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(39), fc.nat(80));
  const property = fc.asyncProperty(fc.array(step, { minLength: 8 }), async (steps) => {
    const rig = planningRig(sampleRoute(scatteredHouses(6, 2)));
    rig.planner.watch(rig.routeId);
    for (const [name, pick, waitMs] of steps) {
      const earlier = rig.doc;
      actions[name](rig, pick);
      const [edited, pending] = [rig.doc, rig.pending()];
      await rig.clock.pass(waitMs);

      expect({ ...rig.doc, order: null }).toEqual({ ...edited, order: null });
      expect(rig.pending()).toHaveLength(pending.length);
      if (edited.drive) expect(rig.pending()[0]).toBe(pending[0]);
      const overruled = edited !== earlier && (name === 'drag' || name === 'undo');
      if (overruled) expect(rig.doc).toBe(edited);
    }
    rig.setOnline(true);
    await rig.settle();
    expect([rig.status.running, rig.table().estimated]).toEqual([false, false]);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
