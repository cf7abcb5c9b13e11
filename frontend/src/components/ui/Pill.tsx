import { StyleSheet, View } from 'react-native';
import { corner, space, tones, type Tone } from '@/constants/theme';
import { Txt } from './Txt';

interface Props {
  label: string;
  tone: Tone;
  /** Tighter, for list rows. */
  compact?: boolean;
}

export function Pill({ label, tone, compact }: Props) {
  return (
    <View style={[styles.pill, compact && styles.compact, { backgroundColor: tones[tone].tint }]}>
      <Txt kind="tag" color={tones[tone].dark}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: corner.round, paddingVertical: space.xs, paddingHorizontal: space.md },
  compact: { paddingVertical: 2, paddingHorizontal: space.sm },
});
