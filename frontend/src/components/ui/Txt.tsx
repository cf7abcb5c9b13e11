import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, typeScale } from '@/constants/theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  color?: string;
  center?: boolean;
}

export const Txt = memo(function Txt({ kind = 'body', color, center, style, ...rest }: Props) {
  return (
    <Text
      {...rest}
      style={[styles.base, styles[kind], !!color && { color }, center && styles.center, style]}
    />
  );
});

const styles = StyleSheet.create({
  base: { color: palette.ink },
  center: { textAlign: 'center' },
  ...typeScale,
});
