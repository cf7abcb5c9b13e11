import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { corner, depth, palette, tones, typeScale } from '@/constants/theme';
import type { MapPin } from './types';

interface Props extends MapPin {
  dot?: boolean;
  onPress?: (id: string) => void;
}

/** A native marker is drawn once, so give it a new key when its look changes. */
export const PinMarker = memo(function PinMarker(pin: Props) {
  const color = tones[pin.tone].dark;
  const size = pin.prominent ? 36 : 28;
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      anchor={{ x: 0.5, y: pin.dot ? 0.5 : 1 }}
      centerOffset={{ x: 0, y: pin.dot ? 0 : -(size + TAIL) / 2 }}
      zIndex={pin.prominent ? 2 : pin.dot ? 0 : 1}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => pin.endpoint || pin.onPress?.(pin.id)}
    >
      {pin.dot ? (
        <View style={[styles.disc, styles.dot, { backgroundColor: color }]} />
      ) : (
        <View collapsable={false} style={styles.pin}>
          <View style={[styles.disc, { minWidth: size, height: size, backgroundColor: color }]}>
            <Text allowFontScaling={false} style={styles.label}>
              {pin.label}
            </Text>
          </View>
          <View style={[styles.tail, { borderTopColor: color }]} />
        </View>
      )}
    </Marker>
  );
});

const TAIL = 6;

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.card,
    boxShadow: depth.pin,
  },
  dot: { width: 12, height: 12 },
  label: { ...typeScale.tag, fontWeight: '800', color: palette.onDark, paddingHorizontal: 2 },
  tail: {
    borderTopWidth: TAIL,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderColor: 'transparent',
  },
});
