import { advanceClock, awaitsAnswer, isRunning } from '@multistop/core/subscription';
import { AppState } from 'react-native';
import { billingRemembered, selectSubscription } from '@/src/store/billing';
import { selectReachableAccount } from '@/src/store/session';
import type { AppStore } from '@/src/store/types';
import { settleBilling } from './service';

const CLOCK_TICK_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Settles at launch, sign-in, foreground and reconnect, and again while an answer is awaited. */
export function startBilling({ dispatch, getState, subscribe }: AppStore): () => void {
  let reachableAs: string | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  function stopRetrying() {
    clearTimeout(retry);
    retry = undefined;
    retryMs = FIRST_RETRY_MS;
  }

  async function retryNow() {
    const attempt = retry;
    await dispatch(settleBilling());
    if (retry !== attempt) return;
    retry = undefined;
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    follow();
  }

  function follow() {
    const { billing } = getState();
    const before = reachableAs;
    reachableAs = selectReachableAccount(getState());
    if (!reachableAs || !awaitsAnswer(billing)) stopRetrying();
    else retry ??= setTimeout(retryNow, retryMs);
    if (reachableAs && reachableAs !== before) void dispatch(settleBilling());
  }

  /** Lets Pro run out on time with no signal. */
  function tick() {
    if (!isRunning(selectSubscription(getState()))) return;
    dispatch(billingRemembered({ clock: advanceClock(getState().billing.clock, Date.now()) }));
  }

  const ticking = setInterval(tick, CLOCK_TICK_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    tick();
    if (state === 'active' && reachableAs) void dispatch(settleBilling());
  });
  const unsubscribe = subscribe(follow);
  tick();
  follow();

  return () => {
    unsubscribe();
    foreground.remove();
    clearInterval(ticking);
    stopRetrying();
  };
}
