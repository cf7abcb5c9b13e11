import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string;
  right?: ReactNode;
}

/** The large heading of a tab. */
export function TabHeader({ title, subtitle, right }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.row, styles.tab, { paddingTop: top + space.lg }]}>
      <View style={styles.titles}>
        <Txt kind="title" role="heading">
          {title}
        </Txt>
        {subtitle && <Txt kind="note">{subtitle}</Txt>}
      </View>
      {right}
    </View>
  );
}

/** The white bar of a screen that covers the tabs. `closes` draws a cross in place of the arrow. */
export function BarHeader({ title, subtitle, right, closes }: Props & { closes?: boolean }) {
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.row, styles.bar, { paddingTop: top + space.xs }]}>
      <IconButton
        icon={closes ? 'close' : 'arrow-back'}
        label={closes ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Txt kind="subheading" role="heading" numberOfLines={1}>
          {title}
        </Txt>
        {subtitle && <Txt kind="note">{subtitle}</Txt>}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.lg },
  tab: { paddingLeft: space.lg, paddingBottom: space.md },
  bar: {
    paddingLeft: space.xs,
    paddingBottom: space.xs,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  titles: { flex: 1 },
});
