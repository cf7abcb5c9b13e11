import { SIMULATED_STORE } from '@multistop/core/subscription';
import { useState } from 'react';
import { palette } from '@/constants/theme';
import { settleBilling } from '@/src/services/billing/service';
import { selectStoreName } from '@/src/store/billing';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { IconButton } from '../../ui';
import { SimulatorPanel } from './SimulatorPanel';

/** Opens the local-mode panel. It is absent unless the backend sells through the simulator. */
export function SimulatorButton({ onClosed }: { onClosed?: () => void }) {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  if (useAppSelector(selectStoreName) !== SIMULATED_STORE) return null;

  function close() {
    setOpen(false);
    void dispatch(settleBilling());
    onClosed?.();
  }

  return (
    <>
      <IconButton
        icon="flask-outline"
        label="Store simulator"
        color={palette.supporting}
        onPress={() => setOpen(true)}
      />
      {open && <SimulatorPanel onClose={close} />}
    </>
  );
}
