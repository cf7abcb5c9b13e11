import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from '@/constants/theme';
import { useAppSelector } from '@/src/store/hooks';
import { useStandingWords } from '../billing/StandingNote';
import { Card, Pill, Txt } from '../ui';

export function ProfileCard() {
  const email = useAppSelector(({ session }) => session.user?.email ?? '');
  const { pill } = useStandingWords();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.disc}>
        <Txt kind="hero" color={palette.onDark} allowFontScaling={false}>
          {email.charAt(0).toUpperCase()}
        </Txt>
      </View>
      <Txt kind="name" center style={styles.email}>
        {email}
      </Txt>
      <Pill label={pill} tone={pill === 'Pro' ? 'brand' : 'quiet'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.deepTeal,
  },
  email: { maxWidth: '100%' },
});
