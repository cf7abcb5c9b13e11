import type { Route } from '@multistop/core/model';
import { roundUpToMinute, type Visit } from '@multistop/core/schedule';
import type { ComponentProps } from 'react';
import { shallowEqual } from 'react-redux';
import { outcomeLooks } from '@/constants/statusLooks';
import { flagsOf, namesOf, timeNoteOf, timeOf } from './describeVisit';
import { ItineraryRow } from './ItineraryRow';
import { NumberDisc } from './NumberDisc';

interface Props extends Partial<ComponentProps<typeof ItineraryRow>> {
  visit: Visit;
  route: Route;
  current?: boolean;
}

export function VisitRow({ visit, route, current, ...rest }: Props) {
  const [title, detail] = namesOf(visit.stop);
  const tone = current ? 'current' : outcomeLooks[visit.status].tone;
  return (
    <ItineraryRow
      testID={visit.status === 'pending' ? 'stop-row' : 'finished-row'}
      marker={<NumberDisc number={visit.number} tone={tone} />}
      title={title}
      detail={detail}
      flags={flagsOf(visit, route)}
      time={timeOf(visit, route)}
      timeNote={timeNoteOf(visit, route)}
      late={visit.lateMin > 0}
      {...rest}
    />
  );
}

const asShown = (visit: Visit) =>
  visit.eta === null ? visit : { ...visit, eta: roundUpToMinute(visit.eta), leaveAt: null };

/** For `memo`: each retiming makes new visits, most of which read as they did. */
export const readsTheSame = <P extends { visit: Visit }>(a: P, b: P) =>
  shallowEqual(asShown(a.visit), asShown(b.visit)) &&
  shallowEqual({ ...a, visit: null }, { ...b, visit: null });
