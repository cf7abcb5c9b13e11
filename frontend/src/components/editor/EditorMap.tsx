import type { Point, Route, Territory } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { memo, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { RouteMap, routePins, type MapHandle } from '../map';
import { IconButton } from '../ui';

interface Props {
  route: Route;
  table: Timetable;
  territory: Territory | undefined;
  highlightedId: string | undefined;
  /** Counts stops added by search. The view follows those, and imports, but not dropped pins. */
  additions: number;
  onPinPress: (id: string) => void;
  onLongPress: (point: Point) => void;
}

export const EditorMap = memo(function EditorMap({
  route,
  table,
  territory,
  highlightedId,
  additions,
  ...gestures
}: Props) {
  const map = useRef<MapHandle>(null);
  const pins = useMemo(() => routePins(route, table, highlightedId), [route, table, highlightedId]);
  return (
    <>
      <RouteMap
        ref={map}
        pins={pins}
        framed={pins}
        frameKey={`${additions}:${route.start?.address}:${Math.round(Math.log2(pins.length + 1))}`}
        polygon={territory?.polygon}
        {...gestures}
      />
      <IconButton
        floating
        icon="scan-outline"
        label="Show the whole route"
        onPress={() => map.current?.frame(pins)}
        style={styles.recentre}
      />
    </>
  );
});

const styles = StyleSheet.create({
  recentre: { position: 'absolute', right: space.md, bottom: space.md },
});
