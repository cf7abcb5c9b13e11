import { Pressable, StyleSheet } from 'react-native';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import type { TapProps } from './Tap';

/** A tappable row that darkens under the finger. */
export function PressRow({ style, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: palette.recessed },
});
