import type { Point, Route, RouteDoc, Stop } from '../model';
import { endOf, orderedStops } from '../route';
import { isSamePoint } from '../schedule';
import type { RouteView } from './outing';

const SETTINGS = [
  'date',
  'startTime',
  'timeZone',
  'fallbackSpeedKmh',
  'autoOptimize',
  'locked',
] as const;

const isSamePlace = (a: Point | null, b: Point | null) => (a && b ? isSamePoint(a, b) : a === b);

const hasSameSettings = (a: Route, b: Route) =>
  SETTINGS.every((key) => a[key] === b[key]) &&
  isSamePlace(a.start, b.start) &&
  isSamePlace(endOf(a), endOf(b));

const isSameJob = (a: Stop, b: Stop) =>
  a === b ||
  (a.id === b.id &&
    isSamePoint(a, b) &&
    a.serviceMin === b.serviceMin &&
    a.windowStart === b.windowStart &&
    a.windowEnd === b.windowEnd);

function hasSameStops(a: RouteDoc, b: RouteDoc): boolean {
  if (a.stops === b.stops && a.order.stopIds === b.order.stopIds) return true;
  const [before, after] = [orderedStops(a), orderedStops(b)];
  return before.length === after.length && before.every((stop, at) => isSameJob(stop, after[at]!));
}

const fenceOf = ({ doc, territory }: RouteView) =>
  JSON.stringify(doc.route.excludeOutside ? territory?.polygon : undefined);

/**
 * Whether an order found for one version of a route still answers the other. Stamps, names, notes
 * and the progress of the drive make no difference.
 */
export const isSamePlan = (a: RouteView, b: RouteView) =>
  hasSameSettings(a.doc.route, b.doc.route) &&
  fenceOf(a) === fenceOf(b) &&
  hasSameStops(a.doc, b.doc);

export const isUntouched = (a: RouteView, b: RouteView) =>
  a.doc === b.doc && a.territory === b.territory;
