import type { Route } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { tones } from '@/constants/theme';
import { showCount, showDaysLater, showDistance, showEta } from '@/src/services/device/locale';
import { tallyEndings } from '../stops/tallyEndings';
import { Txt } from '../ui';

function figuresOf(route: Route, { pending, finished, finishAt, meters }: Timetable): string[] {
  if (pending.length === 0 && finished.length > 0) {
    return tallyEndings(finished).flatMap(({ count, ending }) =>
      count > 0 ? `${count} ${ending}` : [],
    );
  }
  const stops = showCount(pending.length, 'stop') + (finished.length > 0 ? ' left' : '');
  if (finishAt === null || pending.length === 0) return [stops];
  const ends = `ends ${showEta(finishAt, route)} ${showDaysLater(finishAt, route)}`;
  return [stops, showDistance(meters), ends.trim()];
}

export function RouteSummary({ route, table }: { route: Route; table: Timetable }) {
  const late = table.pending.filter((visit) => visit.lateMin > 0).length;
  return (
    <Txt kind="name" center testID="route-summary">
      {figuresOf(route, table).join(' · ')}
      {late > 0 && <Txt kind="name" color={tones.failed.dark}>{` · ${late} late`}</Txt>}
    </Txt>
  );
}
