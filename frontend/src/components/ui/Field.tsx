import { Input } from '@rneui/themed';
import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { corner, palette, space, tones, TOUCH_TARGET, typeScale } from '@/constants/theme';
import { Txt } from './Txt';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  before?: ReactElement<object>;
  after?: ReactElement<object>;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, error, hint, before, after, ref, ...input }: FieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error} hint={hint}>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={palette.supporting}
        {...input}
        // RNEUI's Input has the focus methods of a TextInput, but declares a ref of its own type.
        ref={ref as never}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        leftIcon={before}
        rightIcon={after}
        ErrorComponent={Nothing}
        containerStyle={styles.container}
        inputContainerStyle={[fieldBox, focused && styles.focused, !!error && styles.invalid]}
        inputStyle={[styles.input, input.multiline && styles.multiline]}
        leftIconContainerStyle={styles.before}
        rightIconContainerStyle={styles.after}
      />
    </FieldFrame>
  );
}

const Nothing = () => null;

interface FrameProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactElement;
}

/** The label above a control and the message below it. */
export function FieldFrame({ label, error, hint, children }: FrameProps) {
  return (
    <View style={styles.frame}>
      {label && <Txt kind="label">{label}</Txt>}
      {children}
      {error ? (
        <Txt kind="caption" color={tones.failed.dark} role="alert">
          {error}
        </Txt>
      ) : (
        !!hint && <Txt kind="caption">{hint}</Txt>
      )}
    </View>
  );
}

export const fieldBox = {
  backgroundColor: palette.recessed,
  borderRadius: corner.md,
  borderWidth: 1,
  borderColor: palette.fieldBorder,
} as const;

const styles = StyleSheet.create({
  frame: { gap: 6 },
  container: { paddingHorizontal: 0 },
  focused: { borderColor: tones.brand.dark, boxShadow: `0 0 0 1px ${tones.brand.dark}` },
  invalid: { borderColor: tones.failed.dark, boxShadow: `0 0 0 1px ${tones.failed.dark}` },
  input: {
    ...typeScale.body,
    color: palette.ink,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    padding: space.md,
    // The box around the input shows focus.
    ...Platform.select({ web: { outlineStyle: 'solid', outlineWidth: 0 } as const }),
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  before: { marginVertical: 0, paddingLeft: space.md, paddingRight: 0 },
  after: { marginVertical: 0, paddingRight: 0, height: TOUCH_TARGET },
});
