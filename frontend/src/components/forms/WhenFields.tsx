import { typedTime } from '@multistop/core/forms';
import { useState } from 'react';
import { BROWSER_FONT, palette, space, TOUCH_TARGET, typeScale } from '@/constants/theme';
import { showClockTime } from '@/src/services/device/locale';
import { Field, fieldBox, FieldFrame } from '../ui';
import type { WhenFieldProps } from './types';

/** Takes a time however it is typed, and shows how it was understood. */
export function TimeField({
  label,
  value,
  onChange,
  error,
  optional,
  disabled,
  ref,
}: WhenFieldProps) {
  const [typed, setTyped] = useState<string | null>(null);
  const minutes = typedTime.safeParse(value).data ?? null;
  return (
    <Field
      ref={ref}
      label={label}
      placeholder={optional ? 'Any time' : undefined}
      value={typed ?? (minutes === null ? value : showClockTime(minutes))}
      onChangeText={(text) => {
        setTyped(text);
        onChange(text);
      }}
      onBlur={() => setTyped(null)}
      selectTextOnFocus
      readOnly={disabled}
      error={error}
    />
  );
}

export function DateField({ label, value, onChange, error, ref }: WhenFieldProps) {
  return (
    <FieldFrame label={label} error={error}>
      <input
        ref={ref}
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={DATE_INPUT}
      />
    </FieldFrame>
  );
}

const DATE_INPUT = {
  ...fieldBox,
  ...typeScale.body,
  borderStyle: 'solid',
  fontFamily: BROWSER_FONT,
  color: palette.ink,
  minHeight: TOUCH_TARGET,
  padding: `0 ${space.md}px`,
};
