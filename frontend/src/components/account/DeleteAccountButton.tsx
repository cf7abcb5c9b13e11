import { awaitsAnswer, isRunning } from '@multistop/core/subscription';
import { useState } from 'react';
import { toFailure } from '@/src/api/failure';
import { deleteAccount } from '@/src/store/account';
import { selectSubscription } from '@/src/store/billing';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import type { RootState } from '@/src/store/types';
import { Banner, Button, Field, ModalSheet, Txt } from '../ui';

const CONFIRMATION = 'DELETE';

function storeMayCharge(state: RootState) {
  const subscription = selectSubscription(state);
  return awaitsAnswer(state.billing) || (isRunning(subscription) && !!subscription?.autoRenew);
}

export function DeleteAccountButton() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button title="Delete account" look="text" tone="failed" onPress={() => setAsking(true)} />
      {asking && <DeleteAccountSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const online = useAppSelector(({ device }) => device.online);
  const stillBilled = useAppSelector(storeMayCharge);
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function erase() {
    setBusy(true);
    setProblem(undefined);
    dispatch(deleteAccount()).catch((error) => {
      setProblem(`Couldn't delete your account. ${toFailure(error).message}`);
      setBusy(false);
    });
  }

  return (
    <ModalSheet title="Delete your account?" onClose={onClose}>
      <Txt>
        This erases your routes, stops, territories and messages from our server and this phone. It
        can’t be undone.
      </Txt>
      {stillBilled && (
        <Banner
          tone="caution"
          text="Billing continues: deleting your account doesn't cancel a subscription. Cancel it first, under Manage subscription."
        />
      )}
      {!online && (
        <Banner tone="quiet" icon="cloud-offline-outline" text="Connect to delete your account." />
      )}
      {problem && <Banner tone="failed" text={problem} />}
      <Field
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        title="Delete everything"
        tone="failed"
        busy={busy}
        disabled={!online || typed.trim() !== CONFIRMATION}
        onPress={erase}
      />
      <Button title="Cancel" look="outlined" tone="quiet" onPress={onClose} />
    </ModalSheet>
  );
}
