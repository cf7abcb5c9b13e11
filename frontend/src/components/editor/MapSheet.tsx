import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { corner, depth, mapColors, palette, TOUCH_TARGET } from '@/constants/theme';
import { useShortScreen } from '@/src/hooks/useShortScreen';

/** The sheet's share of the height when low and when tall. */
const [LOW, TALL] = [0.26, 0.92];

const SETTLE = { duration: 220 };

interface Props {
  map: ReactNode;
  /** Sits on the handle. */
  summary: ReactNode;
  children: ReactNode;
}

/** A map with a sheet over its lower part. Only the handle drags, so the list scrolls freely. */
export function MapSheet({ map, summary, children }: Props) {
  const [height, setHeight] = useState(0);
  // On a short phone the list needs more of the height than the map does.
  const resting = useShortScreen() ? 0.74 : 0.6;
  const [rest, setRest] = useState(resting);
  const share = useSharedValue(resting);
  const settle = (at: number) => {
    share.set(withTiming(at, SETTLE));
    setRest(at);
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onChange(({ changeY }) => {
      share.set((now) => Math.min(TALL, Math.max(LOW, now - changeY / height)));
    })
    .onEnd(({ velocityY }) => {
      const aim = share.get() - (velocityY * 0.15) / height;
      settle(
        [LOW, resting, TALL].reduce((a, b) => (Math.abs(b - aim) < Math.abs(a - aim) ? b : a)),
      );
    });
  const toggle = () => settle(rest === resting ? TALL : resting);
  const tap = Gesture.Tap().runOnJS(true).onStart(toggle);
  const sized = useAnimatedStyle(() => ({ height: `${share.get() * 100}%` }));

  return (
    <View
      style={styles.ground}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={styles.map}>{map}</View>
      <Animated.View style={[styles.sheet, sized]}>
        <GestureDetector gesture={Gesture.Exclusive(drag, tap)}>
          <Pressable
            role="button"
            accessibilityHint="Makes the list taller or shorter"
            aria-expanded={rest === TALL}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={toggle}
            testID="sheet-handle"
            style={styles.handle}
          >
            <View style={styles.grip} />
            {summary}
          </Pressable>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: mapColors.land },
  map: { flex: 1, overflow: 'hidden' },
  sheet: {
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: palette.card,
    boxShadow: depth.sheet,
    overflow: 'hidden',
  },
  handle: { minHeight: TOUCH_TARGET, alignItems: 'center', paddingTop: 8, gap: 8 },
  grip: { width: 36, height: 4, borderRadius: corner.round, backgroundColor: palette.grip },
});
