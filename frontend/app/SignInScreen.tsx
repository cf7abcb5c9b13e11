import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/constants/theme';
import { BrandBand } from '@/src/components/signIn/BrandBand';
import { CodeStep, EmailStep } from '@/src/components/signIn/SignInSteps';
import { Screen, ScrollBody } from '@/src/components/ui';
import { useKeyboardHeight } from '@/src/hooks/useKeyboardHeight';

export function SignInScreen() {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  const typing = useKeyboardHeight() > 0;
  return (
    <Screen>
      <ScrollBody bounces={false} contentContainerStyle={styles.content}>
        <BrandBand compact={typing} />
        <View style={styles.panel}>
          {sent ? (
            <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
          ) : (
            <EmailStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0, gap: 0 },
  panel: {
    flexGrow: 1,
    gap: space.md,
    marginTop: -space.xl,
    padding: space.xl,
    borderTopLeftRadius: space.xxl,
    borderTopRightRadius: space.xxl,
    backgroundColor: palette.card,
  },
});
