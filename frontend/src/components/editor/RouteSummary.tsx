import type { Route } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { showCount, showDaysLater, showDistance, showEta } from '@/src/services/device/locale';
import { Txt } from '../ui';

export function RouteSummary({ route, table }: { route: Route; table: Timetable }) {
  const { pending, finished, finishAt, meters } = table;
  const parts = [showCount(pending.length, 'stop') + (finished.length > 0 ? ' left' : '')];
  if (finishAt !== null && pending.length > 0) {
    const ends = `ends ${showEta(finishAt, route)} ${showDaysLater(finishAt, route)}`;
    parts.push(showDistance(meters), ends.trim());
  }
  return (
    <Txt kind="name" center testID="route-summary">
      {parts.join(' · ')}
    </Txt>
  );
}
