import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  fakeBackend,
  gridLeg,
  memoryStore,
  scatteredHouses,
  virtualClock,
} from '../../testing/planningRig';
import { matrixRequestSchema } from '../model';
import { FRESH_MS } from './legIndex';
import { openLegSupply } from './legSupply';
import { alongCurve } from './plane';
import { packFans, PAIRS_PER_CALL } from './rectangles';

function rig(overrides = {}) {
  const [clock, store] = [virtualClock(), memoryStore()];
  const backend = fakeBackend(clock);
  const supply = openLegSupply({ ...backend, clock, store, ...overrides });
  async function fetch(kind, points) {
    backend.calls.length = 0;
    const fetching = supply[kind](points, () => true);
    await clock.pass(60_000);
    return fetching;
  }
  return { clock, store, backend, supply, fetch, leg: (from, to) => supply.lookup()(from, to) };
}

it('packs every wanted leg into calls of a bounded size and waste', () => {
  const targets = fc.oneof(
    fc.uniqueArray(fc.nat(60)),
    fc.nat(4500).map((length) => Array.from({ length }, (_, at) => at)),
  );
  fc.assert(
    fc.property(fc.array(targets, { maxLength: 8 }), fc.nat(100), (lists, spare) => {
      const fans = lists.map((targets, source) => ({ source, targets }));
      const missing = lists.map((list) => new Set(list));
      for (const { sources, targets } of packFans(fans, spare)) {
        const area = sources.length * targets.length;
        const useful = sources.flatMap((from) => targets.filter((to) => missing[from].delete(to)));
        expect(area).toBeLessThanOrEqual(PAIRS_PER_CALL);
        expect(useful.length).toBeGreaterThanOrEqual(Math.max(1, area - spare));
      }
      expect(missing.filter((left) => left.size > 0)).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('draws its curve through a grid one step at a time', () => {
  const grid = Array.from({ length: 64 }, (_, at) => ({
    lat: (at >> 3) / 1e3,
    lon: (at & 7) / 1e3,
  }));
  const curve = alongCurve(grid);
  const steps = curve.slice(1).map((at, before) => Math.abs(at - curve[before]));
  expect(new Set(steps)).toEqual(new Set([1, 8]));
});

it('asks only for the row and the column of one more stop, and never twice', async () => {
  const { backend, fetch, leg } = rig();
  const houses = scatteredHouses(201);
  await fetch('fetchAmong', houses.slice(1));
  expect(backend.pairsAsked()).toBeLessThanOrEqual(200 * 200);

  expect(await fetch('fetchAmong', houses)).toBe(true);
  expect([backend.calls.length, backend.pairsAsked()]).toEqual([2, 400]);
  expect(leg(houses[7], houses[0])).toEqual(gridLeg(houses[7], houses[0]));
  expect(leg(houses[0], houses[7])).toEqual(gridLeg(houses[0], houses[7]));

  await fetch('fetchAmong', [...houses, ...houses].reverse());
  expect(backend.calls).toEqual([]);
});

it('asks for legs in proportion to the stops on a large route', async () => {
  const { backend, fetch } = rig();
  await fetch('fetchAmong', scatteredHouses(2000));
  expect(backend.pairsAsked()).toBeLessThan(2000 * 80);
  expect(backend.calls.every((call) => matrixRequestSchema.safeParse(call).success)).toBe(true);
});

it('serves a stale leg until a fetched one replaces it', async () => {
  const { clock, backend, fetch, leg } = rig();
  const path = scatteredHouses(2);
  await fetch('fetchAlong', path);
  await clock.pass(FRESH_MS);
  backend.leg = () => ({ seconds: 5, meters: 50 });

  backend.failing = true;
  expect(await fetch('fetchAlong', path)).toBe(false);
  expect(leg(...path)).toEqual(gridLeg(...path));
  backend.failing = false;
  await fetch('fetchAlong', path);
  expect(leg(...path)).toEqual({ seconds: 5, meters: 50 });
});

it('remembers that no road joins a pair', async () => {
  const { backend, fetch, leg } = rig();
  const path = scatteredHouses(2);
  backend.leg = () => null;
  await fetch('fetchAlong', path);
  expect(await fetch('fetchAlong', path)).toBe(true);
  expect(backend.calls).toEqual([]);
  expect(leg(...path)).toBeUndefined();
});

it('stops at the first failure', async () => {
  const { backend, fetch } = rig();
  backend.failing = true;
  expect(await fetch('fetchAmong', scatteredHouses(200))).toBe(false);
  expect(backend.calls.length).toBeLessThanOrEqual(3);
});

it('takes nothing from a reply of the wrong shape', async () => {
  const { fetch, leg } = rig({
    fetchMatrix: async () => ({ legs: [[{ seconds: 1, meters: 1 }]] }),
  });
  const path = scatteredHouses(3);
  expect(await fetch('fetchAlong', path)).toBe(false);
  expect(leg(path[0], path[1])).toBeUndefined();
});

it('drops a reply that arrives after the cache was cleared', async () => {
  const { clock, store, backend, supply, leg } = rig();
  const path = scatteredHouses(2);
  void supply.fetchAlong(path, () => true);
  await clock.pass(10);
  expect(backend.calls).toHaveLength(1);
  await supply.clear();
  await clock.pass(60_000);
  expect([leg(...path), store.values.size]).toEqual([undefined, 0]);
});
