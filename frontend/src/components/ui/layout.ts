import { StyleSheet } from 'react-native';
import { palette, space } from '@/constants/theme';

/** Arrangements too small to be components. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  /** Side by side with tops aligned; give each child `fill`. */
  columns: { flexDirection: 'row', gap: space.md },
  hairline: { height: 1, backgroundColor: palette.hairline },
});
