import type { RouteDoc } from '@multistop/core/model';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useAppSelector } from '@/src/store/hooks';
import { selectRoute } from '@/src/store/routes';
import { BarHeader, BlankSlate, Screen } from '../ui';

export function Deleted({ what }: { what: 'route' | 'stop' }) {
  return (
    <Screen header={<BarHeader title="Not found" />}>
      <BlankSlate
        icon="trash-outline"
        title={`This ${what} was deleted`}
        message="Go back to choose another."
      />
    </Screen>
  );
}

interface Props {
  routeId: string;
  children: (doc: RouteDoc) => ReactElement;
}

/** Gives a screen its route, which another phone can delete at any time. */
export function WithRoute({ routeId, children }: Props) {
  const focused = useIsFocused();
  // A covered screen keeps the route as it last saw it, so that it adds nothing to a tap's work.
  const doc = useAppSelector(
    (state) => selectRoute(state, routeId),
    (before, after) => !focused || before === after,
  );
  return useMemo(() => (doc ? children(doc) : <Deleted what="route" />), [doc, children]);
}
