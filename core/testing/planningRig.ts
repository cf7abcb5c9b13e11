import type { Clock, TextStore } from '../src/legs';
import type { Leg, MatrixRequest, Point, RouteDoc } from '../src/model';
import type { StopDraft } from '../src/route';
import { plannedRoute } from './plannedRoute';

declare const setImmediate: (callback: () => void) => void;

/** Time that passes only when told to. Work takes a millisecond for each look at the clock. */
export function virtualClock(start = Date.UTC(2027, 2, 1, 8)) {
  let now = start;
  let worked = 0;
  const timers = new Set<{ at: number; callback: () => void }>();
  const clock: Clock = {
    now: () => now,
    elapsed: () => worked++,
    pause: () => new Promise((resolve) => clock.after(1, resolve)),
    after(ms, callback) {
      const timer = { at: now + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
  async function pass(ms: number) {
    const until = now + ms;
    for (;;) {
      await new Promise<void>((resolve) => setImmediate(resolve));
      const [next] = [...timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > until) break;
      timers.delete(next);
      now = next.at;
      next.callback();
    }
    now = until;
  }
  return { ...clock, pass };
}

export function memoryStore() {
  const values = new Map<string, string>();
  const store: TextStore = {
    get: async (key) => values.get(key) ?? null,
    set: async (key, text) => void values.set(key, text),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    keys: async () => [...values.keys()],
  };
  return { ...store, values };
}

/** A street grid, at a hundredth of a degree in two minutes. Going west takes half as long again. */
export function gridLeg(from: Point, to: Point): Leg | null {
  const east = to.lon - from.lon;
  const degrees = Math.abs(to.lat - from.lat) + (east < 0 ? -1.5 * east : east);
  return { seconds: Math.round(degrees * 12_000), meters: Math.round(degrees * 111_000) };
}

/** A backend that can be slowed, broken and cut off, and that records what it is asked. */
export function fakeBackend(clock: Clock) {
  const backend = {
    online: true,
    failing: false,
    delayMs: 20,
    leg: gridLeg,
    calls: [] as MatrixRequest[],
    pairsAsked: () => backend.calls.reduce((n, c) => n + c.sources.length * c.targets.length, 0),
    isOnline: () => backend.online,
    async fetchMatrix(call: MatrixRequest) {
      backend.calls.push(call);
      await new Promise<void>((resolve) => clock.after(backend.delayMs, resolve));
      if (backend.failing) throw new Error('503');
      return { legs: call.sources.map((from) => call.targets.map((to) => backend.leg(from, to))) };
    },
  };
  return backend;
}

/** Different houses, scattered over a town of about 5 km. The same `seed` gives the same ones. */
export function scatteredHouses(count: number, seed = 1): StopDraft[] {
  let state = seed;
  const coordinate = () => ((state = (state * 48_271) % 2_147_483_647) % 5000) / 100_000;
  return Array.from({ length: count }, (_, at) => ({
    address: `House ${at + 1}`,
    lat: coordinate(),
    lon: coordinate(),
  }));
}

/** A planned route on virtual time and a fake backend. */
export function planningRig(doc: RouteDoc, store = memoryStore()) {
  const clock = virtualClock();
  const backend = fakeBackend(clock);
  const route = plannedRoute(doc, { ...backend, clock, store });
  return Object.assign(route, {
    clock,
    store,
    backend,
    setOnline(online: boolean) {
      backend.online = online;
      if (online) route.planner.signalReturned();
    },
    settle: () => clock.pass(120_000),
  });
}
