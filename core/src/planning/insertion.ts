import { alongCurve, type LegSupply } from '../legs';
import type { RouteDoc, Stop } from '../model';
import { cheapestGap } from '../optimizer';
import { appendStops, reorderStops } from '../route';
import { cautionFor } from './caution';
import { idsOf, outingOf, type Outing, type RouteView } from './outing';
import { problemOf, stopsAt } from './problem';

type KnownLegs = Pick<LegSupply, 'index' | 'lookup'>;

/** How many gaps a tap has time to price. One stop is always priced, whatever the route's size. */
const GAPS_PER_TAP = 900;

/** The outing's last stops, after the first `settled`, each go where they cost least. */
function intoCheapestGaps(outing: Outing, settled: number, legs: KnownLegs): Stop[] {
  const problem = problemOf(outing, legs.index().seconds, cautionFor(outing, legs.index()));
  const order = outing.stops.slice(0, settled).map((_, at) => at + 1);
  for (let node = settled + 1; node <= outing.stops.length; node++) {
    order.splice(cheapestGap(problem, order, node), 0, node);
  }
  return stopsAt(outing, order);
}

/** Rough but instant: each new stop follows whatever precedes it on a space-filling curve. */
function intoCurveOrder({ origin, stops }: Outing, settled: number): Stop[] {
  const originAt = stops.length;
  const curve = alongCurve([...stops, origin ?? stops[0]!]);
  const begin = curve.indexOf(originAt);
  const opening: Stop[] = [];
  const stretches = stops.slice(0, settled).map((stop) => [stop]);
  let stretch = opening;
  for (const at of curve.slice(begin + 1).concat(curve.slice(0, begin))) {
    if (at < settled) stretch = stretches[at]!;
    else stretch.push(stops[at]!);
  }
  return opening.concat(stretches.flat());
}

/** Adds stops at once, and keeps the sequence of the others. Without auto-optimize they go last. */
export function insertStops(
  { doc, territory }: RouteView,
  added: Stop[],
  legs: KnownLegs,
  now: number,
): RouteDoc {
  const appended = appendStops(doc, added);
  if (!doc.route.autoOptimize) return appended;

  const outing = outingOf({ doc: appended, territory }, legs.lookup(), now);
  const settled = outing.stops.filter((stop) => stop.id in doc.stops).length;
  const fresh = outing.stops.length - settled;
  if (fresh === 0) return appended;
  const order =
    fresh === 1 || fresh * outing.stops.length <= GAPS_PER_TAP
      ? intoCheapestGaps(outing, settled, legs)
      : intoCurveOrder(outing, settled);
  return reorderStops(appended, idsOf(order), false);
}
