import { zodResolver } from '@hookform/resolvers/zod';
import { changesFrom, routeFormOf, routeFormSchema } from '@multistop/core/forms';
import type { RouteDoc } from '@multistop/core/model';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useAppDispatch } from '@/src/store/hooks';
import { saveSettings } from '@/src/store/routeSettings';
import { PlaceField } from '../forms/PlaceField';
import { DateField, TimeField } from '../forms/WhenFields';
import {
  BarHeader,
  Button,
  Card,
  FormField,
  LeaveGuard,
  Screen,
  ScrollBody,
  SwitchRow,
} from '../ui';

export function RouteSettingsForm({ doc }: { doc: RouteDoc }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [opened] = useState(doc.route);
  const mayLeave = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routeFormSchema),
    defaultValues: routeFormOf(opened),
  });
  const returnToStart = useWatch({ control, name: 'returnToStart' });
  const near = opened.start ?? Object.values(doc.stops)[0];

  const save = () =>
    handleSubmit((settings) => {
      dispatch(saveSettings(opened.id, changesFrom(opened, settings)));
      mayLeave.current = true;
      navigation.goBack();
    })();

  const when = (name: 'date' | 'startTime' | 'endTime', label: string) => {
    const WhenField = name === 'date' ? DateField : TimeField;
    return (
      <Controller
        control={control}
        name={name}
        render={({ field: { value, onChange, ref }, fieldState: { error } }) => (
          <WhenField
            {...{ label, value, onChange, ref }}
            error={error?.message}
            optional={name === 'endTime'}
          />
        )}
      />
    );
  };
  const place = (name: 'start' | 'end', label: string, placeholder: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <PlaceField {...{ label, placeholder, value, onChange, near }} optional={name === 'end'} />
      )}
    />
  );
  const toggle = (name: 'returnToStart' | 'autoOptimize', label: string, hint?: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <SwitchRow {...{ label, hint, value, onChange }} />
      )}
    />
  );

  return (
    <Screen
      header={<BarHeader title="Route settings" />}
      footer={<Button title="Save" onPress={save} />}
    >
      <ScrollBody>
        <Card title="Route">
          <FormField control={control} name="name" label="Name" />
          {when('date', 'Date')}
        </Card>
        <Card title="Start">
          {place('start', 'Start location', 'Choose a place')}
          {when('startTime', 'Start time')}
        </Card>
        <Card title="End">
          {toggle('returnToStart', 'Return to start')}
          {!returnToStart && place('end', 'End location', 'The last stop')}
          {when('endTime', 'End time')}
        </Card>
        <Card title="Planning">
          {toggle(
            'autoOptimize',
            'Auto-optimize',
            'Finds the fastest order whenever you add a stop.',
          )}
          <FormField
            control={control}
            name="defaultServiceMin"
            label="Time per job for new stops (minutes)"
            inputMode="numeric"
            selectTextOnFocus
          />
          <FormField
            control={control}
            name="fallbackSpeedKmh"
            label="Average speed (km/h)"
            hint="Used to estimate times when there is no signal."
            inputMode="numeric"
            selectTextOnFocus
          />
        </Card>
      </ScrollBody>
      <LeaveGuard unsaved={formState.isDirty} mayLeave={mayLeave} />
    </Screen>
  );
}
