import { unsyncedCount } from '@multistop/core/sync';
import { useState } from 'react';
import { showCount } from '@/src/services/device/locale';
import { signOut } from '@/src/store/account';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { Button, ConfirmSheet } from '../ui';

export function SignOutButton() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        title="Sign out"
        icon="log-out-outline"
        look="outlined"
        tone="quiet"
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const unsynced = useAppSelector(({ replica }) => unsyncedCount(replica));
  const wording =
    unsynced > 0
      ? {
          message: `${showCount(unsynced, 'change')} not synced yet will be lost. To keep your work, connect and let it sync first.`,
          confirm: 'Sign out and lose changes',
        }
      : {
          message: 'Your routes stay in your account. Signing in again needs a connection.',
          confirm: 'Yes, sign out',
          tone: 'brand' as const,
        };
  return (
    <ConfirmSheet
      title="Sign out?"
      {...wording}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
