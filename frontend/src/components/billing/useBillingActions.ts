import { isProPhase, type PlanId, type Standing } from '@multistop/core/subscription';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { billingService, manageSubscription, settleBilling } from '@/src/services/billing/service';
import { selectStanding } from '@/src/store/billing';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { describeResult, type Message } from './wording';

type Task = 'buy' | 'restore' | 'manage' | 'check';

export type BillingActions = ReturnType<typeof useBillingActions>;

/** What a driver can do about Pro, one thing at a time, and how the last attempt ended. */
export function useBillingActions() {
  const dispatch = useAppDispatch();
  const standing = useAppSelector(selectStanding);
  const [busy, setBusy] = useState<Task | null>(null);
  const [last, setLast] = useState<Message & { task: Task; standing: Standing }>();
  const standingNow = () => dispatch((_, getState) => selectStanding(getState()));

  useFocusEffect(
    useCallback(() => {
      void dispatch(settleBilling());
      return () => setLast(undefined);
    }, [dispatch]),
  );

  async function run(task: Task, act: () => Promise<Message | undefined>) {
    setBusy(task);
    setLast(undefined);
    const message = await act().finally(() => setBusy(null));
    if (!message) return;
    setLast({ ...message, task, standing: standingNow() });
    AccessibilityInfo.announceForAccessibility(message.text);
  }

  return {
    standing,
    busy,
    /** Gone once the standing moves on, as when a retry in the background succeeds. */
    outcome: last?.standing === standing ? last : undefined,

    buy: (planId: PlanId) =>
      run('buy', async () => {
        const result = await dispatch(billingService()).purchase(planId);
        if (result.status === 'purchased' && isProPhase(standing)) {
          return { tone: 'done', text: 'Done. Your next renewal is on this plan.' };
        }
        // A store can report a cancellation or a failure, and charge all the same.
        if (result.status !== 'purchased') void dispatch(settleBilling());
        return describeResult(result);
      }),

    restore: () =>
      run('restore', async () => describeResult(await dispatch(billingService()).restore())),

    manage: () => run('manage', async () => void (await dispatch(manageSubscription()))),

    check: () =>
      run('check', async () => {
        await dispatch(settleBilling());
        if (standingNow() !== standing) return undefined;
        return { tone: 'quiet', text: 'No answer yet. We will keep checking.' };
      }),
  };
}
