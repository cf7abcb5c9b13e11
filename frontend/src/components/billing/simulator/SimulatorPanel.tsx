import { storeAccountNameSchema, type SimulatorSettings } from '@multistop/core/subscription';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { simulatorControls } from '@/src/services/billing/simulatedStore';
import { storeAccountName, switchStoreAccount } from '@/src/services/billing/storeAccount';
import { showCount, showLongDate } from '@/src/services/device/locale';
import { Banner, Button, Field, layout, ModalSheet, Txt } from '../../ui';
import { ALL_EVENTS, SETTINGS, summarize } from './labels';
import { useStoreAccount } from './useStoreAccount';

/** Sets how the simulated store behaves, and plays its events. */
export function SimulatorPanel({ onClose }: { onClose: () => void }) {
  const { view, problem, show } = useStoreAccount();
  return (
    <ModalSheet title="Store simulator" onClose={onClose}>
      {problem && <Banner tone="failed" text={problem} />}
      {view && (
        <>
          <Banner
            tone="quiet"
            text={`${summarize(view)} Store date: ${showLongDate(view.time)}. ${showCount(view.charges.length, 'charge')} so far.`}
          />
          {view.events.length > 0 && <Txt kind="label">Play an event</Txt>}
          <View style={layout.wrap}>
            {view.events.map((event) => (
              <Button
                key={event}
                title={ALL_EVENTS[event]}
                look="outlined"
                size="small"
                onPress={() => show(simulatorControls.play(event))}
              />
            ))}
          </View>
          {Object.entries(SETTINGS).map(([key, [title, labels]]) => (
            <Choice
              key={key}
              title={title}
              labels={labels}
              chosen={view.settings[key as keyof SimulatorSettings]}
              onChoose={(value) => show(simulatorControls.configure({ [key]: value }))}
            />
          ))}
        </>
      )}
      <StoreAccountField onSwitched={() => show(simulatorControls.view())} />
      <Button title="Back to Multistop" onPress={onClose} />
    </ModalSheet>
  );
}

interface ChoiceProps {
  title: string;
  labels: Record<string, string>;
  chosen: string;
  onChoose: (value: string) => void;
}

function Choice({ title, labels, chosen, onChoose }: ChoiceProps) {
  return (
    <>
      <Txt kind="label">{title}</Txt>
      <View role="radiogroup" aria-label={title} style={layout.wrap}>
        {Object.entries(labels).map(([value, label]) => (
          <Button
            key={value}
            role="radio"
            aria-checked={value === chosen}
            title={label}
            look={value === chosen ? 'filled' : 'outlined'}
            tone="quiet"
            size="small"
            onPress={() => onChoose(value)}
          />
        ))}
      </View>
    </>
  );
}

function StoreAccountField({ onSwitched }: { onSwitched: () => void }) {
  const [typed, setTyped] = useState<string>();
  useEffect(() => void storeAccountName().then(setTyped), []);
  if (typed === undefined) return null;
  const { data: name, error } = storeAccountNameSchema.safeParse(typed);
  const apply = () => name && switchStoreAccount(name).then(onSwitched);
  return (
    <Field
      label="Store account"
      hint="Use one name on two phones to share its purchases."
      error={error?.issues[0]?.message}
      value={typed}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={setTyped}
      onSubmitEditing={apply}
      after={<Button title="Switch" look="text" size="small" onPress={apply} />}
    />
  );
}
