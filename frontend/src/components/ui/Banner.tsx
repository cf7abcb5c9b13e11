import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, tones, TOUCH_TARGET, type Tone } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface Action {
  title: string;
  onPress: () => void;
}

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  done: 'checkmark-circle-outline',
  caution: 'warning-outline',
  failed: 'alert-circle-outline',
};

export function Banner({ tone, text, icon, action, style }: Props) {
  const { dark, tint } = tones[tone];
  return (
    <View
      role={tone === 'failed' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tint }, action && styles.withAction, style]}
    >
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'}
        size={18}
        color={dark}
      />
      <Txt kind="label" color={dark} style={styles.text}>
        {text}
      </Txt>
      {action && <Button look="text" size="small" tone={tone} {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    borderRadius: corner.md,
    paddingHorizontal: space.md,
  },
  withAction: { paddingRight: 0 },
  text: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%' },
});
