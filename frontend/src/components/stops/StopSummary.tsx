import type { Route, Stop } from '@multistop/core/model';
import type { Visit } from '@multistop/core/schedule';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { outcomeLooks } from '@/constants/statusLooks';
import { Card, layout, Txt } from '../ui';
import { timeNoteOf, timeOf, warningsOf, type Flag } from './describeVisit';
import { Flags } from './Flags';
import { NumberDisc } from './NumberDisc';

interface Props {
  stop: Stop;
  /** Undefined for a stop that is set aside. */
  visit: Visit | undefined;
  route: Route;
  children: ReactNode;
}

function summaryFlags(visit: Visit, route: Route): Flag[] {
  const { label, tone } = outcomeLooks[visit.status];
  const time = timeOf(visit, route);
  if (visit.status !== 'pending') return [{ label: `${label} at ${time}`, tone }];
  const eta = `ETA ${time} ${timeNoteOf(visit, route).replace('\n', ', ')}`.trim();
  return [{ label, tone }, ...(time ? [{ label: eta, tone }] : []), ...warningsOf(visit)];
}

export function StopSummary({ stop, visit, route, children }: Props) {
  return (
    <Card testID="stop-summary">
      <View style={layout.columns}>
        <View>
          {visit ? (
            <NumberDisc number={visit.number} tone={outcomeLooks[visit.status].tone} size={40} />
          ) : (
            <NumberDisc icon="remove" tone="quiet" size={40} />
          )}
        </View>
        <Txt kind="subheading" selectable style={layout.fill}>
          {stop.address}
        </Txt>
      </View>
      <Flags flags={visit ? summaryFlags(visit, route) : [{ label: 'Set aside', tone: 'quiet' }]} />
      {children}
    </Card>
  );
}
