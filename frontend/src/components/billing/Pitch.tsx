import { StyleSheet, View } from 'react-native';
import { corner, palette, space, tones } from '@/constants/theme';
import type { ProFeature } from '@/src/hooks/useProGate';
import { Card, Icon, IconTile, layout, Txt, type IconName } from '../ui';
import { FeaturePicture } from './FeaturePicture';

const FEATURES: Record<ProFeature, { icon: IconName; headline: string; benefit: string }> = {
  Import: {
    icon: 'document-text-outline',
    headline: 'Import a day’s stops at once',
    benefit: 'Up to 2,000 stops from Excel or CSV.',
  },
  Territory: {
    icon: 'shapes-outline',
    headline: 'Keep routes in your territory',
    benefit: 'Draw your area; spot stops outside it.',
  },
};

/** Leads with the feature that the driver tapped. */
export function Hero({ feature, roomy }: { feature?: ProFeature; roomy: boolean }) {
  return (
    <View style={[styles.hero, roomy && styles.roomy]}>
      <View style={roomy && styles.enlarged}>
        <FeaturePicture feature={feature ?? 'Import'} />
      </View>
      <Txt
        kind={roomy ? 'title' : 'heading'}
        role="heading"
        aria-level={2}
        color={palette.onDark}
        center
      >
        {feature ? FEATURES[feature].headline : 'Import stops, draw territories'}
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
  roomy: { flexGrow: 1 },
  enlarged: { marginVertical: space.md, transform: [{ scale: 1.2 }] },
  hero: {
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.lg,
    backgroundColor: palette.deepTeal,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
