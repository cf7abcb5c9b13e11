import type { RouteDoc } from '@multistop/core/model';
import { useState, type ReactElement } from 'react';
import { useProGate } from '@/src/hooks/useProGate';
import { BarHeader, BlankSlate, Screen } from '../ui';
import { WithRoute } from './WithRoute';

interface Props {
  title: string;
  routeId: string;
  children: (doc: RouteDoc) => ReactElement;
}

/** Keeps a browser's address bar from passing the gate. Work begun with Pro may always finish. */
export function ProTool({ title, routeId, children }: Props) {
  const granted = useProGate().access === 'granted';
  const [admitted, setAdmitted] = useState(granted);
  if (granted && !admitted) setAdmitted(true);
  if (admitted) return <WithRoute routeId={routeId}>{children}</WithRoute>;
  return (
    <Screen header={<BarHeader closes title={title} />}>
      <BlankSlate
        icon="star-outline"
        title={`${title} needs Pro`}
        message="See the plans under Account."
      />
    </Screen>
  );
}
