import type { Route } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { corner } from '@/constants/theme';
import { RouteMap, routePins } from '../map';

/** What the header, the stop's card and the buttons need; the map takes what is left. */
const HEIGHT_OF_THE_REST = 600;
const NEARBY_STOPS = 4;

interface Props {
  route: Route;
  table: Timetable;
  onPinPress: (stopId: string) => void;
}

export const DriveMap = memo(function DriveMap({ route, table, onPinPress }: Props) {
  const height = Math.min(280, Math.max(120, useWindowDimensions().height - HEIGHT_OF_THE_REST));
  const currentId = table.pending[0]?.stop.id;
  const pins = useMemo(() => routePins(route, table, currentId), [route, table, currentId]);
  const ahead = table.pending.slice(0, NEARBY_STOPS).map((visit) => visit.stop);
  return (
    <View style={[styles.frame, { height }]}>
      <RouteMap
        pins={pins}
        framed={currentId ? ahead : pins}
        frameKey={currentId ?? ''}
        onPinPress={onPinPress}
      />
    </View>
  );
});

const styles = StyleSheet.create({ frame: { borderRadius: corner.lg, overflow: 'hidden' } });
