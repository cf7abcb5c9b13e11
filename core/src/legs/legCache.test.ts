import fc from 'fast-check';
import { expect, it } from 'vitest';
import { memoryStore, scatteredHouses, virtualClock } from '../../testing/planningRig';
import { NO_ROAD } from './block';
import { CACHE_WEIGHT, openLegCache } from './legCache';
import { FRESH_MS, indexBlocks, NO_ROAD_FRESH_MS } from './legIndex';
import { pointAt, spotOf } from './spot';

const block = (sources, targets, seconds, fetchedAt = 0) => ({
  sources,
  targets,
  fetchedAt,
  seconds: Array(sources.length * targets.length).fill(seconds),
  meters: Array(sources.length * targets.length).fill(seconds * 10),
});

async function opened(store, clock = virtualClock()) {
  const cache = openLegCache(store, clock);
  await cache.load();
  return cache;
}

it('keeps any point on Earth to within a metre', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const point = pointAt(spotOf({ lat, lon }));
      expect(Math.abs(point.lat - lat) + Math.abs(point.lon - lon)).toBeLessThan(1.1e-5);
      expect(spotOf(point)).toBe(spotOf({ lat, lon }));
    }),
    { seed: 1 },
  );
});

it('answers with the newest leg in that direction, and a frozen view with the newest back then', () => {
  const spots = fc.uniqueArray(fc.nat(5), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(fc.tuple(spots, spots)), (shapes) => {
      const index = indexBlocks([]);
      const latest = new Map();
      const views = shapes.map(([sources, targets], seconds) => {
        index.add(block(sources, targets, seconds));
        sources.forEach((from) => targets.forEach((to) => latest.set(`${from}>${to}`, seconds)));
        index.needs(sources[0], 9, 0);
        for (const from of sources.filter((spot) => spot !== targets[0])) {
          expect(index.seconds(from, targets[0])).toBe(seconds);
        }
        return { frozen: index.frozenSeconds(), then: new Map(latest) };
      });
      for (let pair = 0; pair < 36; pair++) {
        const [from, to] = [Math.floor(pair / 6), pair % 6];
        if (from === to) continue;
        expect(index.leg(from, to)?.seconds).toBe(latest.get(`${from}>${to}`));
        for (const { frozen, then } of views) {
          expect(frozen(from, to)).toBe(then.get(`${from}>${to}`) ?? NO_ROAD);
        }
      }
    }),
    { seed: 1 },
  );
});

it('wants a leg again after seven days, and a missing road after an hour', () => {
  const index = indexBlocks([block([1], [2], 60), block([1], [3], NO_ROAD)]);
  expect([FRESH_MS - 1, FRESH_MS].map((now) => index.needs(1, 2, now))).toEqual([false, true]);
  expect([0, NO_ROAD_FRESH_MS].map((now) => index.needs(1, 3, now))).toEqual([false, true]);
  expect(index.leg(1, 3)).toBeUndefined();
});

it('stays within its bound on the phone, in small values, by forgetting the oldest', async () => {
  const store = memoryStore();
  const cache = await opened(store);
  const spots = scatteredHouses(440).map(spotOf);
  const row = (at) => [spots[at], spots[at] + 1, spots[at] + 2, spots[at] + 3];
  for (let at = 0; at < spots.length; at++) {
    cache.add(block(row(at), spots, 765));
    if (at % 50 === 0) await cache.save();
  }
  await cache.save();

  const sizes = [...store.values.values()].map((text) => text.length);
  expect(Math.max(...sizes)).toBeLessThan(100_000);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(CACHE_WEIGHT);
  for (const index of [cache.index(), (await opened(store)).index()]) {
    expect(index.leg(spots[0], spots[1])).toBeUndefined();
    expect(index.leg(spots.at(-1), spots[1])).toEqual({ seconds: 765, meters: 7650 });
  }
});

it('saves by itself, and drops a damaged piece without touching other keys', async () => {
  const [store, clock] = [memoryStore(), virtualClock()];
  (await opened(store, clock)).add(block([1], [2], 60));
  await clock.pass(1000);
  store.values.set('legs:piece:7', '{"version":1,"blocks":[{"sour').set('routes', 'mine');

  expect((await opened(store)).index().leg(1, 2)?.seconds).toBe(60);
  expect([...store.values.keys()]).toEqual(['legs:piece:1', 'routes']);
});

it('works from memory when storage fails', async () => {
  const fail = () => Promise.reject(new Error('Database is full'));
  const cache = await opened({ get: fail, set: fail, remove: fail, keys: fail });
  cache.add(block([1], [2], 60));
  await cache.save();
  expect(cache.index().leg(1, 2)?.seconds).toBe(60);
});

it('leaves nothing when cleared in the middle of a save or a load', async () => {
  const store = memoryStore();
  const cache = await opened(store);
  for (const interrupted of [() => cache.save(), () => cache.load()]) {
    cache.add(block([1], [2], 60));
    await cache.save();
    cache.add(block([2], [1], 60));
    await Promise.all([interrupted(), cache.clear()]);
    expect(store.values.size).toBe(0);
    expect(cache.index().leg(1, 2)).toBeUndefined();
  }
});
