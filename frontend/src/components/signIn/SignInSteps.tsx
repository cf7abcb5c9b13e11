import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, verifyRequestSchema } from '@multistop/core/model';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { requestCode } from '@/src/api/account';
import { toFailure } from '@/src/api/failure';
import { signIn } from '@/src/store/account';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { Banner, Button, FormField, layout, Txt } from '../ui';

/** The banner for a call that failed through no fault of the field. */
function useTrouble() {
  const online = useAppSelector((state) => state.device.online);
  const [error, setError] = useState<unknown>(null);
  const failure = error ? toFailure(error) : null;
  const banner =
    !online || failure?.status === 0 ? (
      <Banner tone="caution" icon="cloud-offline-outline" text="Connect to sign in" />
    ) : (
      failure && <Banner tone="failed" text={failure.message} />
    );
  return { banner, setError };
}

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { banner, setError } = useTrouble();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const send = handleSubmit((typed) =>
    requestCode(typed.email).then(() => onSent(typed.email), setError),
  );
  return (
    <>
      <Txt kind="title" role="heading">
        Sign in
      </Txt>
      <Txt kind="note">We’ll mail you a code. New here? The same code creates your account.</Txt>
      {banner}
      <FormField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <Button title="Send code" busy={formState.isSubmitting} onPress={send} />
    </>
  );
}

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const dispatch = useAppDispatch();
  const { banner, setError } = useTrouble();
  const [resent, setResent] = useState(false);
  const form = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
  });
  const verify = form.handleSubmit(async ({ code }) => {
    setError(null);
    await dispatch(signIn(email, code)).catch((error) => {
      const message = toFailure(error).fields.code;
      if (message) form.setError('code', { message });
      else setError(error);
    });
  });
  const resend = () => {
    setError(null);
    setResent(false);
    requestCode(email).then(() => setResent(true), setError);
  };
  return (
    <>
      <Txt kind="title" role="heading">
        Check your mail
      </Txt>
      <Txt kind="note">We sent a six-digit code to {email}.</Txt>
      {banner || (resent && <Banner tone="done" text="A new code is on its way." />)}
      <FormField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={verify}
      />
      <Button title="Verify" busy={form.formState.isSubmitting} onPress={verify} />
      <View style={layout.row}>
        <Button look="text" size="small" title="Send again" onPress={resend} style={layout.fill} />
        <Button
          look="text"
          size="small"
          title="Change e-mail"
          onPress={onBack}
          style={layout.fill}
        />
      </View>
    </>
  );
}
