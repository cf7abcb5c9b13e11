import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { corner, palette, space } from '@/constants/theme';
import { Txt } from '../ui';

export function BrandBand({ compact }: { compact: boolean }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: top + (compact ? space.md : 2 * space.xl) }]}>
      <View style={[styles.circle, styles.large]} />
      <View style={[styles.circle, styles.small]} />
      {!compact && (
        <View style={styles.ring}>
          <Image source={mark} alt="" aria-hidden style={styles.mark} />
        </View>
      )}
      <Txt kind="heading" color={palette.onDark}>
        Multistop
      </Txt>
      {!compact && (
        <Txt kind="note" color={palette.onDarkSoft} center>
          Every stop, in the fastest order.
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: 2 * space.xl,
    backgroundColor: palette.deepTeal,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    borderRadius: corner.round,
    backgroundColor: palette.onDarkFaint,
  },
  large: { width: 220, height: 220, top: -90, right: -70 },
  small: { width: 150, height: 150, bottom: -30, left: -50 },
  ring: {
    width: 96,
    height: 96,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.onDarkSoft,
    backgroundColor: palette.onDarkFaint,
  },
  mark: { width: 104, height: 104 },
});
