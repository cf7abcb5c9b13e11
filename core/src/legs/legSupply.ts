import type { MatrixReply, MatrixRequest, Point } from '../model';
import type { LegLookup } from '../schedule';
import { blockOf, type Rectangle } from './block';
import { mapInSlices, type Clock } from './clock';
import { legsAlong, legsAmong, type Demand } from './demands';
import { openLane } from './lane';
import { openLegCache } from './legCache';
import type { TextStore } from './pieces';
import { packFans } from './rectangles';
import { pointAt, spotOf } from './spot';

export interface SupplyPorts {
  store: TextStore;
  clock: Clock;
  isOnline(): boolean;
  fetchMatrix(request: MatrixRequest): Promise<MatrixReply>;
}

const CALLS_AT_ONCE = 3;
/** A long fetch retimes the screen this often, and not on every reply. */
const ANNOUNCE_MS = 1000;

/** The leg cache, and the fetching of what it lacks. */
export function openLegSupply({ store, clock, isOnline, fetchMatrix }: SupplyPorts) {
  const cache = openLegCache(store, clock);
  const listeners = new Set<() => void>();
  const newLookup = (): LegLookup => (from, to) => cache.index().leg(spotOf(from), spotOf(to));
  let lookup = newLookup();
  let loading = Promise.resolve();
  let cancelAnnouncement: (() => void) | undefined;
  let clearings = 0;

  function announce() {
    cancelAnnouncement?.();
    cancelAnnouncement = undefined;
    lookup = newLookup();
    for (const listener of listeners) listener();
  }

  async function fetchRectangle(asked: Rectangle): Promise<boolean> {
    if (!isOnline()) return false;
    const clearingsBefore = clearings;
    const request = { sources: asked.sources.map(pointAt), targets: asked.targets.map(pointAt) };
    const reply = await fetchMatrix(request).catch(() => undefined);
    const block = reply && blockOf(asked, reply, clock.now());
    if (!block || clearings !== clearingsBefore) return false;
    cache.add(block);
    cancelAnnouncement ??= clock.after(ANNOUNCE_MS, announce);
    return true;
  }

  async function fetchMissing(demand: Demand, wanted: () => boolean) {
    const now = clock.now();
    const fans = await mapInSlices(clock, wanted, demand.sources, (source, at) => {
      const { needs } = cache.index();
      return { source, targets: demand.targetsOf(at).filter((to) => needs(source, to, now)) };
    });
    const rectangles = packFans(demand.arrange(fans), demand.spare);
    let failed = false;
    async function keepFetching() {
      while (!failed && wanted()) {
        const next = rectangles.next();
        if (next.done) return;
        if (!(await fetchRectangle(next.value))) failed = true;
      }
    }
    await Promise.all(Array.from({ length: CALLS_AT_ONCE }, keepFetching));
    return !failed && wanted();
  }

  /** A fetch is planned only when its turn comes, so it never repeats the one before it. */
  function fetcher(demandOf: (points: readonly Point[]) => Demand) {
    const lane = openLane();
    return (points: readonly Point[], wanted: () => boolean): Promise<boolean> =>
      lane(async () => {
        await loading;
        await clock.pause();
        const complete = wanted() && (await fetchMissing(demandOf(points), wanted));
        if (cancelAnnouncement) announce();
        return complete;
      });
  }

  return {
    /** A new function whenever ETAs may have changed. */
    lookup: () => lookup,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    index: cache.index,

    // Each resolves to whether all its legs are now fresh. ETAs never wait behind a search's legs.
    fetchAlong: fetcher(legsAlong),
    fetchAmong: fetcher(legsAmong),

    load: () => (loading = cache.load().then(announce)),
    save: cache.save,
    clear() {
      clearings++;
      const cleared = cache.clear();
      announce();
      return cleared;
    },
  };
}

export type LegSupply = ReturnType<typeof openLegSupply>;
