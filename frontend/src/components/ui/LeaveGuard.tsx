import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { ConfirmSheet } from './ModalSheet';

interface Props {
  unsaved: boolean;
  /** Set it before leaving on purpose, as after Save. */
  mayLeave: RefObject<boolean>;
}

/** Asks before a screen is left with typed changes. */
export function LeaveGuard({ unsaved, mayLeave }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => {
    if (mayLeave.current) navigation.dispatch(data.action);
    else setLeaving(data.action);
  });
  return (
    leaving && (
      <ConfirmSheet
        title="Discard your changes?"
        message="They haven't been saved."
        confirm="Discard"
        cancel="Keep editing"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
