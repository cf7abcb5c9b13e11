import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Txt } from './Txt';

interface Props {
  icon?: IconName;
  title: string;
  message: string;
  /** The way forward, usually one button. */
  children?: ReactNode;
}

export function BlankSlate({ icon, title, message, children }: Props) {
  return (
    <View style={styles.slate}>
      {icon && <IconTile icon={icon} size={72} />}
      <Txt kind="subheading" center>
        {title}
      </Txt>
      <Txt kind="note" center style={styles.message}>
        {message}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  message: { maxWidth: 320 },
});
