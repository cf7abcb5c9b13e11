import type { Route } from '@multistop/core/model';
import type { Visit } from '@multistop/core/schedule';
import { memo } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { TOUCH_TARGET } from '@/constants/theme';
import { readsTheSame, VisitRow } from '../stops/VisitRow';
import { Icon } from '../ui';

interface Props {
  visit: Visit;
  route: Route;
  current: boolean;
  highlighted: boolean;
  onOpen: (stopId: string) => void;
  /** Moves the stop by so many places. */
  onNudge: (stopId: string, by: number) => void;
}

const NUDGES = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
];

export const DraggableStop = memo(function DraggableStop({ onOpen, onNudge, ...row }: Props) {
  const drag = useReorderableDrag();
  const { id } = row.visit.stop;
  const { locked } = row.route;
  return (
    <VisitRow
      {...row}
      onPress={() => onOpen(id)}
      accessibilityActions={NUDGES}
      onAccessibilityAction={({ nativeEvent }) =>
        onNudge(id, nativeEvent.actionName === 'up' ? -1 : 1)
      }
      trailing={
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          // On a locked route, the attempt is answered with the reason.
          onPressIn={locked ? () => onNudge(id, 0) : drag}
          {...NO_PRESS_DELAY}
          style={styles.handle}
        >
          <Icon name={locked ? 'lock-closed-outline' : 'reorder-three'} size={locked ? 16 : 24} />
        </Pressable>
      }
    />
  );
}, readsTheSame);

// The browser's Pressable otherwise waits 50 ms, by when a quick drag has left the handle.
const NO_PRESS_DELAY = { delayPressIn: 0 };

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    // Or a browser would take the drag for a scroll.
    ...Platform.select<object>({ web: { touchAction: 'none' } }),
  },
});
