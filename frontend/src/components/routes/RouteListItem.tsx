import type { RouteDoc } from '@multistop/core/model';
import { routeStatus } from '@multistop/core/route';
import { memo, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { routeStatusLooks } from '@/constants/statusLooks';
import { corner, depth, palette, space } from '@/constants/theme';
import { showCount, showDay } from '@/src/services/device/locale';
import { useAppSelector } from '@/src/store/hooks';
import { selectTerritoryOf } from '@/src/store/routes';
import { Button, Icon, IconButton, IconTile, layout, Pill, PressRow, Txt } from '../ui';

export type RouteAction = 'open' | 'resume' | 'menu' | 'duplicate' | 'delete';

interface Props {
  doc: RouteDoc;
  onAction: (action: RouteAction, doc: RouteDoc) => void;
}

const TAP_SLOP = 12;

export const RouteListItem = memo(function RouteListItem({ doc, onAction }: Props) {
  const { route } = doc;
  const territory = useAppSelector((state) => selectTerritoryOf(state, route.id));
  const status = routeStatus(doc, territory);

  // In a browser, the end of a swipe with the mouse also counts as a press.
  const pressedAt = useRef<number | undefined>(undefined);
  const open = ({ nativeEvent }: GestureResponderEvent) => {
    const swiped = Math.abs(nativeEvent.pageX - (pressedAt.current ?? NaN)) > TAP_SLOP;
    if (!swiped) onAction('open', doc);
  };

  return (
    <View style={styles.card} testID="route-card">
      <View style={styles.top}>
        <PressRow
          onPointerDown={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX)}
          onPress={open}
          style={styles.press}
        >
          <IconTile icon="map-outline" />
          <View style={styles.text}>
            <Txt kind="name" numberOfLines={2}>
              {route.name}
            </Txt>
            <Txt kind="note">
              {showDay(route.date)} · {showCount(Object.keys(doc.stops).length, 'stop')}
            </Txt>
            <View style={layout.row}>
              <Pill compact {...routeStatusLooks[status]} />
              {route.locked && (
                <View accessible role="img" aria-label="Locked">
                  <Icon name="lock-closed" size={16} />
                </View>
              )}
            </View>
          </View>
        </PressRow>
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${route.name}`}
          color={palette.supporting}
          onPress={() => onAction('menu', doc)}
        />
      </View>
      {status === 'in_progress' && (
        <Button
          title="Resume"
          icon="navigate"
          size="small"
          style={styles.resume}
          onPress={() => onAction('resume', doc)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.lg,
    boxShadow: depth.resting,
    userSelect: 'none',
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  press: { flex: 1, paddingVertical: space.lg, paddingRight: 0, borderRadius: corner.lg },
  text: { flex: 1, gap: space.xs },
  resume: { marginHorizontal: space.lg, marginBottom: space.lg },
});
