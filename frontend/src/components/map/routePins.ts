import type { OutcomeStatus, Point, Route } from '@multistop/core/model';
import type { Timetable, Visit } from '@multistop/core/schedule';
import { outcomeLooks } from '@/constants/statusLooks';
import type { MapPin } from './types';

/** Green and teal are too alike to tell a finished stop by colour alone. */
const ENDING_MARKS: Partial<Record<OutcomeStatus, string>> = { done: '✓', failed: '✕' };

const endpointPin = (at: Point | null, label: string): MapPin[] =>
  at ? [{ lat: at.lat, lon: at.lon, id: label, label, tone: 'notice', endpoint: true }] : [];

/** A route's pins, those that matter most first. `highlightedId` is the current or chosen stop. */
export function routePins(route: Route, table: Timetable, highlightedId?: string): MapPin[] {
  const pinOf = ({ stop: { id, lat, lon }, number, status, lateMin }: Visit): MapPin => {
    const prominent = id === highlightedId;
    const tone = prominent ? 'current' : lateMin > 0 ? 'failed' : outcomeLooks[status].tone;
    return { id, lat, lon, label: ENDING_MARKS[status] ?? String(number), tone, prominent };
  };
  const end = route.returnToStart ? null : route.end;
  return [
    ...endpointPin(route.start, 'S'),
    ...endpointPin(end, 'E'),
    ...table.pending.map(pinOf),
    ...table.finished.map(pinOf),
    ...table.setAside.map(({ id, lat, lon }) => ({
      id,
      lat,
      lon,
      label: '–',
      tone: 'quiet' as const,
    })),
  ];
}
