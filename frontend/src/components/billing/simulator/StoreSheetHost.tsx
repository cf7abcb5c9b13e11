import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { lendScreen, type StoreSheet } from '@/src/services/billing/storeSheets';
import { CheckoutSheet } from './CheckoutSheet';
import { ManageSheet } from './ManageSheet';

/** Shows the simulated store's sheets while its screen is in front. Leaving cancels them. */
export function StoreSheetHost() {
  const [open, setOpen] = useState<StoreSheet & { close(confirmed: boolean): void }>();

  useFocusEffect(
    useCallback(() => {
      let close = (_confirmed: boolean) => {};
      const takeBack = lendScreen(
        (sheet) =>
          new Promise((resolve) => {
            close(false);
            close = (confirmed) => {
              setOpen(undefined);
              resolve(confirmed);
            };
            setOpen({ ...sheet, close });
          }),
      );
      return () => {
        takeBack();
        close(false);
      };
    }, []),
  );

  if (!open) return null;
  if (open.kind === 'manage') return <ManageSheet onClose={() => open.close(false)} />;
  return <CheckoutSheet plan={open.plan} changesPlan={open.changesPlan} onClose={open.close} />;
}
