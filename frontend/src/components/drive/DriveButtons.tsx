import type { Visit } from '@multistop/core/schedule';
import { StyleSheet, View } from 'react-native';
import { navigateTo } from '@/src/services/device/handOff';
import { Button, layout } from '../ui';
import type { Ending } from './useDriveActions';
import { useHandOff } from './useHandOff';

interface Props {
  visit: Visit;
  settled: boolean;
  onArrive: () => void;
  onFinish: (ending: Ending) => void;
}

/** The same four buttons in the same places at every stop. */
export function DriveButtons({ visit, settled, onArrive, onFinish }: Props) {
  const handOff = useHandOff();
  const arrived = visit.arrivedAt !== null;
  const shared = { size: 'large', disabled: !settled, style: styles.outcome } as const;
  return (
    <>
      <Button
        size="large"
        icon="navigate"
        title="Navigate"
        onPress={() => handOff(navigateTo(visit.stop), 'navigation')}
      />
      <View style={layout.row}>
        <Button
          {...shared}
          look="outlined"
          title={arrived ? 'Arrived' : 'Arrive'}
          disabled={!settled || arrived}
          style={arrived ? layout.fill : styles.outcome}
          onPress={onArrive}
        />
        <Button
          {...shared}
          look="outlined"
          tone="failed"
          title="Failed"
          onPress={() => onFinish('failed')}
        />
        <Button {...shared} tone="done" title="Done" onPress={() => onFinish('done')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The pause against double taps is too short to be worth dimming for.
  outcome: { flex: 1, opacity: 1 },
});
