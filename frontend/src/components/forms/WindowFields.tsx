import { typedWindow, type StopForm } from '@multistop/core/forms';
import type { StopDetails } from '@multistop/core/model';
import { isNextDay } from '@multistop/core/schedule';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Button, layout } from '../ui';
import { TimeField } from './WhenFields';

interface Props {
  form: UseFormReturn<StopForm, unknown, StopDetails>;
  routeStartTime: number;
  disabled: boolean;
}

const ENDS = [
  { label: 'Window start', time: 'from', day: 'fromNextDay', result: 'windowStart' },
  { label: 'Window end', time: 'to', day: 'toNextDay', result: 'windowEnd' },
] as const;

/** Both ends of a window, each with the day that it falls on. */
export function WindowFields({
  form: { control, setValue, trigger },
  routeStartTime,
  disabled,
}: Props) {
  const [from, to, fromNextDay, toNextDay] = useWatch({
    control,
    name: ['from', 'to', 'fromNextDay', 'toNextDay'],
  });
  const window = typedWindow(routeStartTime, { from, to, fromNextDay, toNextDay });
  return (
    <View style={layout.columns}>
      {ENDS.map(({ label, time, day, result }) => {
        const minutes = window[result];
        const nextDay = minutes !== null && isNextDay(minutes);
        return (
          <View key={time} style={styles.end}>
            <Controller
              control={control}
              name={time}
              rules={{ deps: 'to' }}
              render={({ field, fieldState }) => (
                <TimeField
                  ref={field.ref}
                  optional
                  label={label}
                  disabled={disabled}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={(text) => {
                    setValue(day, null, { shouldDirty: true });
                    field.onChange(text);
                  }}
                />
              )}
            />
            {minutes !== null && (
              <Button
                role="checkbox"
                aria-checked={nextDay}
                aria-label={`${label} +1 day`}
                title="+1 day"
                icon={nextDay ? 'checkbox' : 'square-outline'}
                look="text"
                tone={nextDay ? 'brand' : 'quiet'}
                size="small"
                disabled={disabled}
                style={styles.day}
                onPress={() => {
                  setValue(day, !nextDay, { shouldDirty: true });
                  void trigger('to');
                }}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { flex: 1, gap: space.xs },
  day: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
