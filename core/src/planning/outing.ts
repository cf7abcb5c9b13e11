import type { Point, Route, RouteDoc, Stop, Territory } from '../model';
import { endOf, lineupOf } from '../route';
import { departureOf, plannedStartOf, timetableOf, type LegLookup } from '../schedule';

export interface RouteView {
  doc: RouteDoc;
  territory: Territory | undefined;
}

/** The part of a route that may be reordered, with where and when it begins. */
export interface Outing {
  route: Route;
  /** Null while the route has no start: the order may then begin anywhere. */
  origin: Point | null;
  departAt: number;
  stops: Stop[];
}

/** From Start on, the driver is on the way to the current stop, so it stays. */
export function movableStops({ doc, territory }: RouteView): Stop[] {
  const { pending } = lineupOf(doc, territory);
  return doc.drive ? pending.slice(1) : pending;
}

export function outingOf(view: RouteView, legs: LegLookup, now: number): Outing {
  const { route, drive } = view.doc;
  const stops = movableStops(view);
  if (!drive) return { route, stops, origin: route.start, departAt: plannedStartOf(route) };
  const current = timetableOf(view.doc, view.territory, legs, now).pending[0];
  return { route, stops, origin: current?.stop ?? null, departAt: current?.leaveAt ?? now };
}

const pathThrough = (from: Point | null, stops: Stop[], route: Route): Point[] =>
  [from, ...stops, endOf(route)].filter((point) => point !== null);

export const pathOf = ({ origin, route }: Outing, stops: Stop[]) =>
  pathThrough(origin, stops, route);

/** The points that the route's ETAs pass through. None while it has no start, and so no ETAs. */
export function timedPath({ doc, territory }: RouteView): Point[] {
  const departure = departureOf(doc, territory);
  return departure ? pathThrough(departure.from, lineupOf(doc, territory).pending, doc.route) : [];
}

/** `stops` in the sequence of `order`. Those that it lacks, having been current, come first. */
export function inSequence(stops: Stop[], order: readonly Stop[]): Stop[] {
  const places = new Map(order.map((stop, at) => [stop.id, at]));
  return [...stops].sort((a, b) => (places.get(a.id) ?? -1) - (places.get(b.id) ?? -1));
}

export const idsOf = (stops: readonly Stop[]) => stops.map((stop) => stop.id);

export const isSameSequence = (a: readonly Stop[], b: readonly Stop[]) =>
  a.length === b.length && a.every((stop, at) => stop.id === b[at]?.id);
