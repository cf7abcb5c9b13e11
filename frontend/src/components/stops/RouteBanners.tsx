import type { Route } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { showClockTime, showCount, showMinutes } from '@/src/services/device/locale';
import { useAppSelector } from '@/src/store/hooks';
import { selectOptimizing } from '@/src/store/optimizing';
import { Banner } from '../ui';

interface Props {
  route: Route;
  table: Timetable;
  /** Leads to the first late stop. */
  onShow: (stopId: string) => void;
}

/** What is wrong with the plan as a whole. */
export function RouteBanners({ route, table, onShow }: Props) {
  const online = useAppSelector((state) => state.device.online);
  const optimizing = useAppSelector((state) => selectOptimizing(state, route.id).running);
  const late = table.pending.filter((visit) => visit.lateMin > 0);
  const [firstLate] = late;
  const texts = [
    late.length > 0 &&
      `${showCount(late.length, 'stop')} ${optimizing ? 'late so far…' : 'will be late.'}`,
    route.endTime !== null &&
      table.overtimeMin > 0 &&
      `Finishes ${showMinutes(table.overtimeMin)} after the ${showClockTime(route.endTime)} end time.`,
    table.estimated && !online && 'No signal: times are estimated until it returns.',
  ].filter((text) => text !== false);
  if (texts.length === 0 || table.pending.length === 0) return null;
  return (
    <View style={styles.banners}>
      <Banner
        tone="caution"
        text={texts.join(' ')}
        action={firstLate && { title: 'Show', onPress: () => onShow(firstLate.stop.id) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
