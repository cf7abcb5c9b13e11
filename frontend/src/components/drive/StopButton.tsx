import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui';

interface Props extends ComponentProps<typeof Button> {
  settled: boolean;
  onPress: () => void;
}

/** Acts on the current stop, and ignores presses until that stop has settled. */
export function StopButton({ settled, onPress, style, ...rest }: Props) {
  return (
    <Button
      {...rest}
      style={[style, !settled && styles.untouchable]}
      onPress={() => settled && onPress()}
    />
  );
}

const styles = StyleSheet.create({
  // Disabling the button would take the keyboard's focus off it.
  untouchable: { pointerEvents: 'none' },
});
