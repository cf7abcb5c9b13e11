import { StyleSheet, View } from 'react-native';
import { corner, palette, tones } from '@/constants/theme';
import { PressRow } from './PressRow';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is large enough for a thumb. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props) {
  return (
    <PressRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={styles.text}>
        <Txt kind="button">{label}</Txt>
        {hint && <Txt kind="caption">{hint}</Txt>}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </PressRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
  text: { flex: 1, gap: 2 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: corner.round,
    backgroundColor: palette.fieldBorder,
  },
  on: { backgroundColor: tones.brand.dark, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: corner.round, backgroundColor: palette.card },
  disabled: { opacity: 0.6 },
});
