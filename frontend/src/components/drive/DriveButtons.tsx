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
  const finish = (ending: Ending) => settled && onFinish(ending);
  return (
    <>
      <Button
        size="large"
        icon="navigate"
        title="Navigate"
        onPress={() => handOff(navigateTo(visit.stop), 'navigation')}
      />
      <View style={[layout.row, !settled && styles.untouchable]}>
        <Button
          {...OUTCOME}
          look="outlined"
          title={arrived ? 'Arrived' : 'Arrive'}
          disabled={arrived}
          onPress={onArrive}
        />
        <Button
          {...OUTCOME}
          look="outlined"
          tone="failed"
          title="Failed"
          onPress={() => finish('failed')}
        />
        <Button {...OUTCOME} tone="done" title="Done" onPress={() => finish('done')} />
      </View>
    </>
  );
}

const OUTCOME = { size: 'large', style: layout.fill } as const;

const styles = StyleSheet.create({
  // Disabling the buttons between stops would take the keyboard's focus off them.
  untouchable: { pointerEvents: 'none' },
});
