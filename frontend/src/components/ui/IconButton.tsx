import { StyleSheet } from 'react-native';
import { corner, depth, palette, TOUCH_TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  color?: string;
  /** A white disc, for use over a map. */
  floating?: boolean;
}

export function IconButton({ icon, label, color = palette.ink, floating, style, ...rest }: Props) {
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[styles.button, floating && styles.floating, rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  floating: { backgroundColor: palette.card, boxShadow: depth.lifted },
  disabled: { opacity: 0.6 },
});
