import type { RouteDoc, Territory } from '../../src/model';
import { appendStops, createRoute, newStop } from '../../src/route';
import { emptyReplica, type Replica, type SyncPort } from '../../src/sync';

let lastId = 0;
/** Counted, so that a failing history replays exactly. */
export const nextId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;

export function withNewStops(doc: RouteDoc, count: number, newId = nextId): RouteDoc {
  const stops = Array.from({ length: count }, (_, at) => {
    const address = `${at + 1} Hawthorn Avenue, Millbrook, NY 11428`;
    const draft = { address, lat: 40.7 + Math.sin(at) / 50, lon: -73.7 + Math.cos(at) / 50 };
    return newStop(doc, draft, newId(), 1_700_000_000_000);
  });
  return appendStops(doc, stops);
}

export function sampleRoute(stopCount: number, newId = nextId): RouteDoc {
  const around = { newId, now: 1, today: '2026-03-02', timeZone: 'America/New_York' };
  return withNewStops(createRoute('Morning round', around), stopCount, newId);
}

export const sampleTerritory = (): Territory => ({
  id: nextId(),
  updatedAt: 0,
  name: 'North side',
  polygon: [
    [-73.8, 40.7],
    [-73.7, 40.7],
    [-73.7, 40.8],
  ],
});

export type SyncServer = Pick<SyncPort, 'pull' | 'push'>;

/** A replica and the port that `exchangeChanges` works it through. */
export function phoneOn({ pull, push }: SyncServer, replica: Replica = emptyReplica()) {
  const phone = {
    replica,
    read: (): Replica => phone.replica,
    write: (next: Replica): void => void (phone.replica = next),
    pull,
    push,
  };
  return phone;
}
