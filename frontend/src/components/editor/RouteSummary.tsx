import type { Route } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { isAfterRouteDay, showCount, showDistance, showEta } from '@/src/services/device/locale';
import { Txt } from '../ui';

export function RouteSummary({ route, table }: { route: Route; table: Timetable }) {
  const { pending, finished, finishAt, meters } = table;
  const parts = [showCount(pending.length, 'stop') + (finished.length > 0 ? ' left' : '')];
  if (finishAt !== null && pending.length > 0) {
    const day = isAfterRouteDay(finishAt, route) ? ' +1 day' : '';
    parts.push(showDistance(meters), `ends ${showEta(finishAt, route)}${day}`);
  }
  return (
    <Txt kind="name" center testID="route-summary">
      {parts.join(' · ')}
    </Txt>
  );
}
