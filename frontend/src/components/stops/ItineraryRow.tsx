import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space, tones } from '@/constants/theme';
import { PressRow, Txt, type TapProps } from '../ui';
import type { Flag } from './describeVisit';
import { Flags } from './Flags';

interface Props extends Omit<TapProps, 'children' | 'style'> {
  marker: ReactNode;
  title: string;
  detail?: string;
  flags?: Flag[];
  time?: string;
  timeNote?: string;
  late?: boolean;
  highlighted?: boolean;
  /** A control beside the row, which is not part of its tap. */
  trailing?: ReactNode;
}

/** One line of a route: the start, a stop or the end. */
export function ItineraryRow({
  marker,
  title,
  detail,
  flags = [],
  time,
  timeNote,
  late,
  highlighted,
  trailing,
  ...press
}: Props) {
  return (
    <View style={[styles.row, highlighted && styles.highlighted]}>
      <PressRow {...press} style={[styles.press, !!trailing && styles.beforeTrailing]}>
        {marker}
        <View style={styles.text}>
          <Txt kind="name" numberOfLines={2} testID="stop-title">
            {title}
          </Txt>
          {!!detail && (
            <Txt kind="caption" numberOfLines={1}>
              {detail}
            </Txt>
          )}
          <Flags flags={flags} />
        </View>
        {!!time && (
          <View>
            <Txt
              kind="button"
              color={late ? tones.failed.dark : undefined}
              style={styles.time}
              testID="stop-time"
            >
              {time}
            </Txt>
            {!!timeNote && (
              <Txt kind="caption" style={styles.time}>
                {timeNote}
              </Txt>
            )}
          </View>
        )}
      </PressRow>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  highlighted: { backgroundColor: tones.brand.tint },
  press: { flex: 1, minHeight: 56 },
  beforeTrailing: { paddingRight: 0 },
  text: { flex: 1, gap: space.xs / 2 },
  time: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
