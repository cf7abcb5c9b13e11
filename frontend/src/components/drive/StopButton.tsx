import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui';

interface Props extends ComponentProps<typeof Button> {
  settled: boolean;
  onPress: () => void;
}

/** Acts on the current stop, and ignores presses until that stop has settled. */
export function StopButton({ settled, onPress, style, ...rest }: Props) {
  return (
    <View style={[styles.backing, style]}>
      <Button
        {...rest}
        style={[styles.button, !settled && styles.untouchable]}
        onPress={() => settled && onPress()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // An ignored tap lands here, where a browser would select the nearest word.
  backing: { userSelect: 'none' },
  button: { flexGrow: 1 },
  // Disabling the button would take the keyboard's focus off it.
  untouchable: { pointerEvents: 'none' },
});
