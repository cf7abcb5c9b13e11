import { StyleSheet, View } from 'react-native';
import { corner, palette, space, tones } from '@/constants/theme';
import type { ProFeature } from '@/src/hooks/useProGate';
import { Card, Icon, IconTile, layout, Txt, type IconName } from '../ui';
import { FeaturePicture } from './FeaturePicture';

const FEATURES: Record<ProFeature, { icon: IconName; headline: string; benefit: string }> = {
  Import: {
    icon: 'document-text-outline',
    headline: 'Import the day’s stops in one go',
    benefit: 'Up to 2,000 stops from Excel or CSV.',
  },
  Territory: {
    icon: 'shapes-outline',
    headline: 'Keep every route on your patch',
    benefit: 'Draw your area; spot stops outside it.',
  },
};

/** Leads with the feature that the driver tapped. */
export function Hero({ feature }: { feature?: ProFeature }) {
  return (
    <View style={styles.hero}>
      <FeaturePicture feature={feature ?? 'Import'} />
      <Txt kind="heading" role="heading" aria-level={2} color={palette.onDark} center>
        {feature ? FEATURES[feature].headline : 'Less typing, more driving'}
      </Txt>
    </View>
  );
}

export function Benefits({ feature }: { feature?: ProFeature }) {
  const order: ProFeature[] =
    feature === 'Territory' ? ['Territory', 'Import'] : ['Import', 'Territory'];
  return (
    <Card>
      {order.map((name) => (
        <View key={name} style={styles.benefit}>
          <IconTile icon={FEATURES[name].icon} size={36} />
          <View style={layout.fill}>
            <Txt kind="name">{name}</Txt>
            <Txt kind="note">{FEATURES[name].benefit}</Txt>
          </View>
        </View>
      ))}
      <View style={layout.hairline} />
      <View style={layout.row}>
        <Icon name="checkmark-circle-outline" size={18} color={tones.done.dark} />
        <Txt kind="note" style={layout.fill}>
          Routes, stops and optimizing stay free.
        </Txt>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.lg,
    backgroundColor: palette.deepTeal,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
