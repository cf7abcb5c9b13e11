import { StyleSheet, View } from 'react-native';
import { corner, palette, space, tones, type Tone } from '@/constants/theme';
import { Icon, Txt, type IconName } from '../ui';

type Props = { tone: Tone; size?: number } & ({ number: number } | { icon: IconName });

export function NumberDisc({ tone, size = 28, ...content }: Props) {
  const look = { minWidth: size, minHeight: size, backgroundColor: tones[tone].dark };
  return (
    <View style={[styles.disc, look]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={palette.onDark} />
      ) : (
        <Txt kind={size > 30 ? 'subheading' : 'tag'} color={palette.onDark} testID="stop-number">
          {content.number}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.round,
  },
});
