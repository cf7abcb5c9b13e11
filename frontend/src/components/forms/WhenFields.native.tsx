import { parseClockTime, writeClockTime, dateAt } from '@multistop/core/schedule';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { palette, space } from '@/constants/theme';
import { showClockTime, showDay } from '@/src/services/device/locale';
import { Button, fieldBox, FieldFrame, IconButton, ModalSheet, PressRow, Txt } from '../ui';
import type { WhenFieldProps } from './types';

// The pickers work in UTC, so that no zone or clock change shifts what the driver chose.
const NINE_O_CLOCK = 9 * 60;

export function TimeField(props: WhenFieldProps) {
  const minutes = parseClockTime(props.value);
  return (
    <PickerField
      {...props}
      mode="time"
      shown={minutes === null ? 'Any time' : showClockTime(minutes)}
      initial={new Date(Date.UTC(2000, 0, 1, 0, minutes ?? NINE_O_CLOCK))}
      write={(date) => writeClockTime(date.getUTCHours() * 60 + date.getUTCMinutes())}
    />
  );
}

export function DateField(props: WhenFieldProps) {
  return (
    <PickerField
      {...props}
      mode="date"
      shown={showDay(props.value)}
      initial={new Date(`${props.value}T12:00:00Z`)}
      write={(date) => dateAt(date.getTime(), 'UTC')}
    />
  );
}

interface PickerProps extends WhenFieldProps {
  mode: 'date' | 'time';
  shown: string;
  initial: Date;
  write: (date: Date) => string;
}

function PickerField({ mode, shown, initial, write, ...field }: PickerProps) {
  const { label, value, onChange, error, optional, disabled } = field;
  const [spinning, setSpinning] = useState<Date | null>(null);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setSpinning(initial);
    DateTimePickerAndroid.open({
      mode,
      value: initial,
      timeZoneName: 'UTC',
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onChange(write(date)),
    });
  }

  return (
    <FieldFrame label={label} error={error}>
      <View style={styles.box}>
        <PressRow
          aria-label={`${label}: ${shown}`}
          disabled={disabled}
          onPress={open}
          style={styles.value}
        >
          <Txt color={value ? palette.ink : palette.supporting}>{shown}</Txt>
        </PressRow>
        {optional && !!value && !disabled && (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange('')} />
        )}
        {spinning && (
          <ModalSheet title={label} onClose={() => setSpinning(null)}>
            <DateTimePicker
              mode={mode}
              display="spinner"
              themeVariant="light"
              timeZoneName="UTC"
              value={spinning}
              onValueChange={(_event, date) => setSpinning(date)}
            />
            <Button
              title="Done"
              onPress={() => {
                onChange(write(spinning));
                setSpinning(null);
              }}
            />
          </ModalSheet>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, flexDirection: 'row', overflow: 'hidden' },
  value: { flex: 1, paddingLeft: space.md, paddingRight: 0 },
});
