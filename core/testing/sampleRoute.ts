import type { Route, RouteDoc } from '../src/model';
import { appendStops, createRoute, newStop, type StopDraft } from '../src/route';
import type { LegLookup } from '../src/schedule';

let issued = 0;
/** Counted, so that a failing case replays exactly. */
export const nextId = () => `00000000-0000-4000-8000-${String(++issued).padStart(12, '0')}`;

export const SURROUNDINGS = { newId: nextId, now: 1000, today: '2027-03-01', timeZone: 'UTC' };

/** A place on a straight road, so many minutes' drive from the start. */
export const minutesAway = (minutes: number) => ({
  address: `${minutes} Long Road`,
  lat: 0,
  lon: minutes / 100,
});

export const alongTheRoad: LegLookup = (from, to) => {
  const seconds = Math.round(Math.abs(to.lon - from.lon) * 6000);
  return { seconds, meters: seconds * 10 };
};

export const withStops = (doc: RouteDoc, drafts: StopDraft[]) =>
  appendStops(
    doc,
    drafts.map((draft) => newStop(doc, draft, nextId(), SURROUNDINGS.now)),
  );

/** Leaves the start of the road at 08:00 UTC on 1 March 2027. */
export function sampleRoute(drafts: StopDraft[], settings: Partial<Route> = {}): RouteDoc {
  const doc = createRoute('Monday', SURROUNDINGS);
  return withStops({ ...doc, route: { ...doc.route, start: minutesAway(0), ...settings } }, drafts);
}
