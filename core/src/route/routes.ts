import { routeSettingsSchema, type Route, type RouteDoc, type RouteSettings } from '../model';
import { orderedStops } from './lineup';
import { outdateOrder } from './ordering';
import { requireUnlocked } from './refusal';
import { appendStops } from './stops';

/** What a new route needs from the phone. */
export interface Surroundings {
  newId: () => string;
  now: number;
  today: string;
  timeZone: string;
}

const emptyDoc = (route: Route): RouteDoc => ({
  route,
  order: { id: route.id, stopIds: [], optimized: false, updatedAt: 0 },
  drive: null,
  stops: {},
  outcomes: {},
});

const freshIdentity = ({ newId, now, today, timeZone }: Surroundings) => ({
  id: newId(),
  date: today,
  timeZone,
  locked: false,
  createdAt: now,
  updatedAt: 0,
});

/** Most days begin like the one before, so the start and the pace carry over from `previous`. */
export function createRoute(name: string, around: Surroundings, previous?: Route): RouteDoc {
  return emptyDoc({
    ...freshIdentity(around),
    name,
    start: previous?.start ?? null,
    startTime: previous?.startTime ?? 8 * 60,
    end: null,
    endTime: null,
    returnToStart: false,
    fallbackSpeedKmh: previous?.fallbackSpeedKmh ?? 40,
    defaultServiceMin: previous?.defaultServiceMin ?? 3,
    autoOptimize: true,
    territoryId: null,
    excludeOutside: false,
  });
}

export function duplicateRoute(doc: RouteDoc, around: Surroundings): RouteDoc {
  // On the same day, nothing else would tell the two apart.
  const name =
    doc.route.date === around.today ? `${doc.route.name.slice(0, 53)} (copy)` : doc.route.name;
  const route = { ...doc.route, ...freshIdentity(around), name };
  const stops = orderedStops(doc).map((stop) => ({
    ...stop,
    id: around.newId(),
    routeId: route.id,
    createdAt: around.now,
    updatedAt: 0,
  }));
  return appendStops(emptyDoc(route), stops);
}

const SETTINGS = routeSettingsSchema.keyof().options;
const SETTINGS_THE_ORDER_IGNORES: (keyof RouteSettings)[] = [
  'name',
  'endTime',
  'defaultServiceMin',
  'autoOptimize',
];

/** Only retimes, so a lock allows it. */
export function changeSettings(doc: RouteDoc, changes: Partial<RouteSettings>): RouteDoc {
  const route = { ...doc.route, ...changes };
  const changed = SETTINGS.filter(
    (key) => JSON.stringify(route[key]) !== JSON.stringify(doc.route[key]),
  );
  if (changed.length === 0) return doc;
  const saved = { ...doc, route };
  return changed.every((key) => SETTINGS_THE_ORDER_IGNORES.includes(key))
    ? saved
    : outdateOrder(saved);
}

export const setLocked = (doc: RouteDoc, locked: boolean): RouteDoc => ({
  ...doc,
  route: { ...doc.route, locked },
});

export function setTerritory(
  doc: RouteDoc,
  choice: Partial<Pick<Route, 'territoryId' | 'excludeOutside'>>,
): RouteDoc {
  requireUnlocked(doc);
  return outdateOrder({ ...doc, route: { ...doc.route, ...choice } });
}

/** Where the route ends, if anywhere but its last stop. */
export const endOf = (route: Route) => (route.returnToStart ? route.start : route.end);
