import type { OutcomeStatus, Route } from '@multistop/core/model';
import type { Timetable, Visit } from '@multistop/core/schedule';
import { outcomeLooks } from '@/constants/statusLooks';
import type { MapPin } from './types';

/** Green and teal are too alike to tell a finished stop by colour alone. */
const ENDING_MARKS: Partial<Record<OutcomeStatus, string>> = { done: '✓', failed: '✕' };

/** A route's pins, those that matter most first. `highlightedId` is the current or chosen stop. */
export function routePins(route: Route, table: Timetable, highlightedId?: string): MapPin[] {
  const pinOf = ({ stop: { id, lat, lon }, number, status, lateMin }: Visit): MapPin => {
    const prominent = id === highlightedId;
    const tone = prominent ? 'current' : lateMin > 0 ? 'failed' : outcomeLooks[status].tone;
    return { id, lat, lon, label: ENDING_MARKS[status] ?? String(number), tone, prominent };
  };
  const end = route.returnToStart ? null : route.end;
  return [
    ...(route.start ? [{ ...route.start, id: 'start', label: 'S', tone: 'notice' as const }] : []),
    ...(end ? [{ ...end, id: 'end', label: 'E', tone: 'notice' as const }] : []),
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
