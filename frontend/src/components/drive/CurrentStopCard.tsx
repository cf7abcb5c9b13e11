import type { Route } from '@multistop/core/model';
import type { Visit } from '@multistop/core/schedule';
import { StyleSheet, View } from 'react-native';
import { corner, space, tones } from '@/constants/theme';
import { call, dialableNumber, draftText } from '@/src/services/device/handOff';
import { showTime, showWindow } from '@/src/services/device/locale';
import { timeNoteOf, timeOf, warningsOf } from '../stops/describeVisit';
import { Flags } from '../stops/Flags';
import { NumberDisc } from '../stops/NumberDisc';
import { splitAddress } from '../stops/splitAddress';
import { Button, Card, layout, PressRow, Txt } from '../ui';
import { StopButton } from './StopButton';
import { useHandOff } from './useHandOff';

interface Props {
  visit: Visit;
  route: Route;
  settled: boolean;
  onOpen: () => void;
  onSkip: () => void;
}

export function CurrentStopCard({ visit, route, settled, onOpen, onSkip }: Props) {
  const { stop, arrivedAt } = visit;
  const handOff = useHandOff();
  const [street, town] = splitAddress(stop.address);
  const eta = timeOf(visit, route);
  const etaNote = timeNoteOf(visit, route).replace('\n', ', ');
  const number = dialableNumber(stop.customerPhone);
  const message =
    arrivedAt === null
      ? `Your delivery should arrive at about ${eta}.`
      : 'I am here with your delivery.';
  return (
    <Card testID="current-stop">
      <PressRow onPress={onOpen} accessibilityHint="Opens the stop" style={styles.place}>
        <NumberDisc number={visit.number} tone="current" size={40} />
        <View style={layout.fill}>
          {!!stop.label && <Txt kind="button">{stop.label}</Txt>}
          <Txt kind="heading" testID="stop-title">
            {street}
          </Txt>
          {!!town && <Txt kind="note">{town}</Txt>}
        </View>
      </PressRow>
      {!!stop.notes && <Txt style={styles.notes}>{stop.notes}</Txt>}
      <Flags flags={warningsOf(visit)} />
      <View style={layout.hairline} />
      <View style={layout.row}>
        <View>
          <Txt kind="caption">
            {arrivedAt === null ? `ETA${etaNote && `, ${etaNote}`}` : 'Arrived'}
          </Txt>
          <Txt kind="subheading" testID="stop-time">
            {arrivedAt === null ? eta : showTime(arrivedAt, route.timeZone)}
          </Txt>
        </View>
        <View style={styles.window}>
          <Txt kind="caption">Window</Txt>
          <Txt kind="button">{showWindow(stop, route) ?? 'Any time'}</Txt>
        </View>
        <StopButton
          look="outlined"
          tone="quiet"
          size="small"
          title="Skip"
          settled={settled}
          onPress={onSkip}
        />
      </View>
      {number && (
        <View style={layout.row}>
          <Button
            {...CONTACT}
            icon="call-outline"
            title="Call"
            onPress={() => handOff(call(number), 'phone')}
          />
          <Button
            {...CONTACT}
            icon="chatbubble-outline"
            title="Text ETA"
            onPress={() => handOff(draftText(number, message), 'messaging')}
          />
        </View>
      )}
    </Card>
  );
}

const CONTACT = { look: 'outlined', size: 'small', style: layout.fill } as const;

const styles = StyleSheet.create({
  place: { paddingHorizontal: 0, paddingVertical: 0, borderRadius: corner.md },
  notes: {
    padding: space.md,
    borderRadius: corner.md,
    backgroundColor: tones.caution.tint,
    overflow: 'hidden',
  },
  window: { flex: 1, paddingLeft: space.md },
});
