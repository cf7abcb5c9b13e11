import { StyleSheet, View } from 'react-native';
import { palette, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, size = 44 }: { icon: IconName; size?: number }) {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 3 }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tones.brand.dark} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.brandWash },
});
