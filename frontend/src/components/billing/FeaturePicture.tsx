import { StyleSheet, View, type ViewStyle } from 'react-native';
import { corner, depth, mapColors, palette, space, tones } from '@/constants/theme';
import type { ProFeature } from '@/src/hooks/useProGate';
import { Icon, Txt } from '../ui';

const HEIGHT = 92;

/** A small drawing of what the feature does. */
export function FeaturePicture({ feature }: { feature: ProFeature }) {
  return (
    <View aria-hidden style={styles.picture}>
      {feature === 'Import' ? (
        <>
          <Spreadsheet />
          <Icon name="arrow-forward" size={20} color={tones.brand.tint} />
          <Streets width={124}>
            <Pin label="1" left={14} top={52} />
            <Pin label="2" left={46} top={12} />
            <Pin label="3" left={88} top={44} />
          </Streets>
        </>
      ) : (
        <Streets width={248}>
          <View style={styles.patch} />
          <Pin label="1" left={44} top={44} />
          <Pin label="2" left={86} top={18} />
          <Pin label="3" left={128} top={42} />
          <Pin label="–" left={204} top={16} outside />
        </Streets>
      )}
    </View>
  );
}

function Spreadsheet() {
  return (
    <View style={[styles.paper, styles.sheet]}>
      {[44, 38, 46, 30, 42].map((width, row) => (
        <View key={row} style={styles.sheetRow}>
          <View style={[styles.cell, row === 0 && styles.headerCell, { width }]} />
          <View style={[styles.cell, row === 0 && styles.headerCell, { width: 14 }]} />
        </View>
      ))}
    </View>
  );
}

const ROADS: ViewStyle[] = [
  ...[26, 64].map((top) => ({ top, left: 0, right: 0, height: 5 })),
  ...[30, 74, 118, 162, 212].map((left) => ({ left, top: 0, bottom: 0, width: 5 })),
];

function Streets({ width, children }: { width: number; children: React.ReactNode }) {
  return (
    <View style={[styles.paper, styles.streets, { width }]}>
      {ROADS.map((road, index) => (
        <View key={index} style={[styles.road, road]} />
      ))}
      {children}
    </View>
  );
}

function Pin({
  label,
  outside,
  ...at
}: {
  label: string;
  left: number;
  top: number;
  outside?: true;
}) {
  return (
    <View style={[styles.pin, outside && styles.outside, at]}>
      <Txt kind="tag" color={palette.onDark} allowFontScaling={false}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  paper: { height: HEIGHT, borderRadius: corner.md, overflow: 'hidden', boxShadow: depth.lifted },
  sheet: {
    width: 88,
    padding: space.md,
    justifyContent: 'space-between',
    backgroundColor: palette.card,
  },
  sheetRow: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: { height: 7, borderRadius: corner.round, backgroundColor: mapColors.casing },
  headerCell: { backgroundColor: palette.brightTeal },
  streets: { backgroundColor: palette.hairline },
  road: { position: 'absolute', backgroundColor: mapColors.minor },
  patch: {
    position: 'absolute',
    left: 28,
    top: 12,
    width: 144,
    height: 68,
    borderWidth: 2,
    borderColor: tones.brand.dark,
    backgroundColor: mapColors.territoryFill,
    transform: [{ rotate: '-4deg' }, { skewX: '-14deg' }],
  },
  pin: {
    position: 'absolute',
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: tones.brand.dark,
    boxShadow: depth.pin,
  },
  outside: { backgroundColor: tones.quiet.dark },
});
