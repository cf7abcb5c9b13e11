import { StyleSheet, View } from 'react-native';
import { corner, palette, tones } from '@/constants/theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: corner.round,
    backgroundColor: palette.hairline,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: corner.round, backgroundColor: tones.brand.dark },
});
