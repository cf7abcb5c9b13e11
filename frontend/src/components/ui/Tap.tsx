import { useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks under the finger. List rows use `PressRow`, which is cheaper. */
export function Tap({ style, ...rest }: TapProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const animate = (toValue: number, duration: number) => () =>
    Animated.timing(scale, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();
  return (
    <AnimatedPressable
      role="button"
      {...rest}
      onPressIn={animate(0.96, 90)}
      onPressOut={animate(1, 140)}
      style={[style, { transform: [{ scale }] }]}
    />
  );
}
