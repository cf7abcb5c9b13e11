import type { Visit } from '@multistop/core/schedule';
import { View } from 'react-native';
import { navigateTo } from '@/src/services/device/handOff';
import { Button, layout } from '../ui';
import { StopButton } from './StopButton';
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
  const shared = { size: 'large', settled, style: layout.fill } as const;
  return (
    <>
      <Button
        size="large"
        icon="navigate"
        title="Navigate"
        onPress={() => handOff(navigateTo(visit.stop), 'navigation')}
      />
      <View style={layout.row}>
        <StopButton
          {...shared}
          look="outlined"
          title={arrived ? 'Arrived' : 'Arrive'}
          disabled={arrived}
          onPress={onArrive}
        />
        <StopButton
          {...shared}
          look="outlined"
          tone="failed"
          title="Failed"
          onPress={() => onFinish('failed')}
        />
        <StopButton {...shared} tone="done" title="Done" onPress={() => onFinish('done')} />
      </View>
    </>
  );
}
