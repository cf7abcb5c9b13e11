import Constants from 'expo-constants';
import { useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Polygon, type LatLng, type Region } from 'react-native-maps';
import { mapColors, tones } from '@/constants/theme';
import { Txt } from '../ui';
import { PinMarker } from './PinMarker';
import type { MapPin, MapProps } from './types';
import { useFraming } from './useFraming';
import { thinPins } from './viewport';

export function RouteMap(props: MapProps) {
  // Google's map crashes an Android build that has no key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey) {
    return (
      <View style={styles.missing}>
        <Txt kind="note">This build has no map key.</Txt>
      </View>
    );
  }
  return <NativeMap {...props} />;
}

const pointAt = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });
const lookOf = (pin: MapPin) => `${pin.id}:${pin.label}:${pin.tone}:${pin.prominent}`;

function NativeMap(props: MapProps) {
  const { pins, polygon = [], showCorners, onPinPress, onPress, onLongPress } = props;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [region, setRegion] = useState<Region | null>(null);

  useFraming(props, ready && size !== null, ({ south, west, north, east }) =>
    map.current?.fitToCoordinates([
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ]),
  );

  const { numbered, dots } = useMemo(() => {
    const view = region &&
      size && {
        ...size,
        south: region.latitude - region.latitudeDelta / 2,
        north: region.latitude + region.latitudeDelta / 2,
        west: region.longitude - region.longitudeDelta / 2,
        east: region.longitude + region.longitudeDelta / 2,
      };
    return thinPins(pins, view);
  }, [pins, region, size]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      onRegionChangeComplete={setRegion}
      onPress={({ nativeEvent }) => onPress?.(pointAt(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => onLongPress?.(pointAt(nativeEvent.coordinate))}
    >
      {polygon.length > 1 && (
        <Polygon
          coordinates={polygon.map(([longitude, latitude]) => ({ latitude, longitude }))}
          fillColor={mapColors.territoryFill}
          strokeColor={tones.brand.dark}
          strokeWidth={2}
        />
      )}
      {showCorners &&
        polygon.map(([lon, lat], index) => (
          <PinMarker key={index} dot id="" label="" tone="current" lat={lat} lon={lon} />
        ))}
      {dots.map((pin) => (
        <PinMarker key={`dot:${pin.id}:${pin.tone}`} dot {...pin} onPress={onPinPress} />
      ))}
      {numbered.map((pin) => (
        <PinMarker key={lookOf(pin)} {...pin} onPress={onPinPress} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  missing: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mapColors.land,
  },
});
