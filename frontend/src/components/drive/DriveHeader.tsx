import type { Route } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/constants/theme';
import { showEta } from '@/src/services/device/locale';
import { BarHeader, IconButton, layout, Pill, ProgressBar, Txt } from '../ui';

interface Props {
  route: Route;
  table: Timetable;
  /** Floats over the progress. */
  notice: ReactNode;
}

export function DriveHeader({ route, table, notice }: Props) {
  const { finished, pending, finishAt, estimated } = table;
  const total = finished.length + pending.length;
  const allDone = finished.every((visit) => visit.status === 'done');
  const underWay = pending.length > 0;
  return (
    <View style={styles.header}>
      <TitleBar route={route} />
      <View style={styles.progress}>
        <View style={[layout.row, styles.figures]}>
          <Txt kind="label" style={layout.fill}>
            {finished.length} of {total} {allDone ? 'done' : 'finished'}
          </Txt>
          {underWay && estimated && <Pill compact tone="caution" label="estimated" />}
          {underWay && finishAt !== null && <Txt kind="note">Ends {showEta(finishAt, route)}</Txt>}
        </View>
        <ProgressBar label="Stops finished" fraction={total > 0 ? finished.length / total : 0} />
        {notice && <View style={styles.notice}>{notice}</View>}
      </View>
    </View>
  );
}

const TitleBar = memo(function TitleBar({ route }: { route: Route }) {
  const navigation = useNavigation();
  return (
    <BarHeader
      title={route.name}
      right={
        <IconButton
          icon="list-outline"
          label="Edit route"
          style={styles.edit}
          onPress={() => navigation.navigate('RouteEditor', { routeId: route.id }, { pop: true })}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { backgroundColor: palette.card },
  edit: { marginRight: -space.md },
  progress: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs },
  figures: { minHeight: 20 },
  notice: { ...StyleSheet.absoluteFill, justifyContent: 'center', paddingHorizontal: space.sm },
});
