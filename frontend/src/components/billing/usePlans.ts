import type { Plan } from '@multistop/core/subscription';
import { useEffect, useState } from 'react';
import { billingService } from '@/src/services/billing/service';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

export type PlansState = 'loading' | 'offline' | 'failed' | 'empty' | 'noStore' | 'ready';
export interface Offer {
  state: PlansState;
  plans: Plan[];
  reload(): void;
}

/** The store's prices, asked for afresh each time and whenever the signal returns. */
export function usePlans(): Offer {
  const dispatch = useAppDispatch();
  const online = useAppSelector(({ device }) => device.online);
  const [answer, setAnswer] = useState<Omit<Offer, 'reload'>>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!online) return;
    let wanted = true;
    const show = (state: PlansState, plans: Plan[] = []) => wanted && setAnswer({ state, plans });
    dispatch(billingService())
      .getPlans()
      .then(
        (plans) => (plans ? show(plans.length > 0 ? 'ready' : 'empty', plans) : show('noStore')),
        () => show('failed'),
      );
    return () => {
      wanted = false;
      setAnswer(undefined);
    };
  }, [dispatch, online, attempt]);

  const unanswered = { state: online ? 'loading' : 'offline', plans: [] as Plan[] } as const;
  return { ...((online && answer) || unanswered), reload: () => setAttempt(attempt + 1) };
}
