import type { Route, Stop } from '@multistop/core/model';
import type { Visit } from '@multistop/core/schedule';
import { outcomeLooks } from '@/constants/statusLooks';
import type { Tone } from '@/constants/theme';
import {
  showDaysLater,
  showEta,
  showMinutes,
  showTime,
  showWindow,
} from '@/src/services/device/locale';
import { splitAddress } from './splitAddress';

export interface Flag {
  label: string;
  tone: Tone;
}

/** A stop goes by its label if it has one, and otherwise by its street. */
export function namesOf({ label, address }: Stop): [title: string, detail: string] {
  return label ? [label, address] : splitAddress(address);
}

/** The ETA, or for a finished stop when it was finished. */
export function timeOf({ eta, leaveAt }: Visit, route: Route): string {
  if (eta !== null) return showEta(eta, route);
  return leaveAt === null ? '' : showTime(leaveAt, route.timeZone);
}

export function timeNoteOf(visit: Visit, route: Route): string {
  if (visit.eta === null) return '';
  return [showDaysLater(visit.eta, route), visit.estimated && 'estimated']
    .filter(Boolean)
    .join('\n');
}

export function warningsOf({ stop, lateMin, outside }: Visit): Flag[] {
  const warnings: Flag[] = [];
  if (lateMin > 0) warnings.push({ label: `${showMinutes(lateMin)} late`, tone: 'failed' });
  if (outside) warnings.push({ label: 'Outside territory', tone: 'caution' });
  if (stop.approximate) warnings.push({ label: 'Approximate', tone: 'caution' });
  return warnings;
}

export function flagsOf(visit: Visit, route: Route): Flag[] {
  if (visit.status !== 'pending') return [outcomeLooks[visit.status]];
  const window = showWindow(visit.stop, route);
  return [...warningsOf(visit), ...(window ? [{ label: window, tone: 'notice' as const }] : [])];
}
