import { ActivityIndicator } from 'react-native';
import { simulatorControls } from '@/src/services/billing/simulatedStore';
import { Banner, Button, ModalSheet, Txt } from '../../ui';
import { ALL_EVENTS, SHOPPER_EVENTS, summarize } from './labels';
import { useStoreAccount } from './useStoreAccount';

/** Stands in for the store's subscription page. */
export function ManageSheet({ onClose }: { onClose: () => void }) {
  const { view, problem, show } = useStoreAccount();
  return (
    <ModalSheet title="Simulated store: subscriptions" onClose={onClose}>
      {problem && <Banner tone="failed" text={problem} />}
      {!view && !problem && <ActivityIndicator aria-label="Loading" />}
      {view && <Txt role="status">{summarize(view)}</Txt>}
      {view?.subscription === null && (
        <Txt kind="note">Manage Pro on the phone, or with the store account, that bought it.</Txt>
      )}
      {view?.events
        .filter((event) => event in SHOPPER_EVENTS)
        .map((event) => (
          <Button
            key={event}
            title={ALL_EVENTS[event]}
            look="outlined"
            tone={event === 'auto_renew_off' ? 'failed' : 'brand'}
            onPress={() => show(simulatorControls.play(event))}
          />
        ))}
      <Button title="Back to Multistop" onPress={onClose} />
    </ModalSheet>
  );
}
