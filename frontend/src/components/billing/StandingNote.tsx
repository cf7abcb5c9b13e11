import { StyleSheet, View } from 'react-native';
import { corner, space, tones } from '@/constants/theme';
import { selectStanding, selectSubscription } from '@/src/store/billing';
import { useAppSelector } from '@/src/store/hooks';
import { Txt } from '../ui';
import { describeStanding } from './wording';

export function useStandingWords() {
  return describeStanding(useAppSelector(selectStanding), useAppSelector(selectSubscription));
}

/** Where the driver's subscription stands, with its date. */
export function StandingNote() {
  const { tone, title, text } = useStandingWords();
  const { dark, tint } = tones[tone];
  return (
    <View role="status" style={[styles.note, { backgroundColor: tint }]}>
      <Txt kind="name" color={dark}>
        {title}
      </Txt>
      <Txt kind="note" color={dark}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, padding: space.md, borderRadius: corner.md },
});
