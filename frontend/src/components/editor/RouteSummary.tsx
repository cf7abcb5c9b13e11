import type { Route } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { tones } from '@/constants/theme';
import { showCount, showDaysLater, showDistance, showEta } from '@/src/services/device/locale';
import { Txt } from '../ui';

export function RouteSummary({ route, table }: { route: Route; table: Timetable }) {
  const { pending, finished, finishAt, meters } = table;
  const parts = [showCount(pending.length, 'stop') + (finished.length > 0 ? ' left' : '')];
  if (finishAt !== null && pending.length > 0) {
    const ends = `ends ${showEta(finishAt, route)} ${showDaysLater(finishAt, route)}`;
    parts.push(showDistance(meters), ends.trim());
  }
  const late = pending.filter((visit) => visit.lateMin > 0).length;
  return (
    <Txt kind="name" center testID="route-summary">
      {parts.join(' · ')}
      {late > 0 && <Txt kind="name" color={tones.failed.dark}>{` · ${late} late`}</Txt>}
    </Txt>
  );
}
