import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, depth, palette, space } from '@/constants/theme';
import { Txt } from './Txt';

export function Card({ title, children, style, ...rest }: ViewProps & { title?: string }) {
  return (
    <View {...rest} style={[styles.card, style]}>
      {title && (
        <Txt kind="name" role="heading" aria-level={2}>
          {title}
        </Txt>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.lg,
    padding: space.lg,
    gap: space.md,
    boxShadow: depth.resting,
  },
});
