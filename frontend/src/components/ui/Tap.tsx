import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks under the finger. List rows use `PressRow`, which darkens. */
export function Tap({ style, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.eased, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  eased: Platform.select<object>({
    web: { transitionProperty: 'transform', transitionDuration: '90ms' },
    default: {},
  }),
  pressed: { transform: [{ scale: 0.96 }] },
});
