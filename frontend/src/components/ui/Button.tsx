import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, palette, space, tones, TOUCH_TARGET, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface Props extends Omit<TapProps, 'children'> {
  title: string;
  look?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  title,
  look = 'filled',
  tone = 'brand',
  size = 'regular',
  icon,
  busy = false,
  disabled,
  style,
  ...rest
}: Props) {
  const { dark } = tones[tone];
  const color = look === 'filled' ? palette.onDark : dark;
  return (
    <Tap
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[
        styles.button,
        styles[size],
        look !== 'text' && { borderColor: dark },
        look === 'filled' && { backgroundColor: dark },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <>
          {icon && <Icon name={icon} color={color} size={size === 'large' ? 22 : 18} />}
          <Txt kind={size === 'large' ? 'subheading' : 'button'} color={color} style={styles.title}>
            {title}
          </Txt>
        </>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
    paddingVertical: space.sm,
  },
  small: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.md },
  regular: { minHeight: 50, paddingHorizontal: space.lg },
  large: { minHeight: 56, paddingHorizontal: space.sm },
  title: { flexShrink: 1, textAlign: 'center', fontWeight: '700' },
  disabled: { opacity: 0.6 },
});
