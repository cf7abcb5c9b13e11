import { exchangeChanges, hasChangesToSend, type SyncPort } from '@multistop/core/sync';
import { AppState } from 'react-native';
import { noReply, RequestFailure, toFailure } from '@/src/api/failure';
import { pullChanges, pushChanges } from '@/src/api/sync';
import { changeReplica } from '@/src/store/replica';
import { exchangeEnded } from '@/src/store/sync';
import { selectReachableAccount } from '@/src/store/session';
import type { AppStore } from '@/src/store/types';
import { reportCrash } from '../crashReports';
import { createPacer } from './pacer';

/** Lets the screen draw first, and a burst of taps share one request. */
const AFTER_EDIT_MS = 500;
const CHAT_POLL_MS = 3000;
const IDLE_POLL_MS = 60_000;

/** Keeps the replica and the server in step until the returned function is called. */
export function startSync(store: AppStore): () => void {
  let stopped = false;

  // The API client withholds a reply that outlived its sign-in, so none lands in another replica.
  const port: SyncPort = {
    read: () => store.getState().replica,
    write(next) {
      if (stopped) throw noReply();
      store.dispatch(changeReplica(() => next));
    },
    pull: pullChanges,
    push: pushChanges,
  };

  async function exchange(): Promise<boolean> {
    if (!selectReachableAccount(store.getState())) return true;
    try {
      await exchangeChanges(port);
      store.dispatch(exchangeEnded(null));
      return true;
    } catch (error) {
      if (!(error instanceof RequestFailure)) reportCrash(error);
      store.dispatch(exchangeEnded(toFailure(error).status ? 'serverError' : 'unreachable'));
      return false;
    }
  }

  const pacer = createPacer(exchange, () => {
    if (AppState.currentState === 'background') return null;
    return store.getState().sync.chatOpen ? CHAT_POLL_MS : IDLE_POLL_MS;
  });

  let before = store.getState();
  const unsubscribe = store.subscribe(() => {
    const [was, now] = [before, store.getState()];
    before = now;
    if (
      selectReachableAccount(now) !== selectReachableAccount(was) ||
      now.sync.prompts !== was.sync.prompts
    ) {
      pacer.now();
    } else if (now.replica.outbox !== was.replica.outbox && hasChangesToSend(now.replica)) {
      pacer.within(AFTER_EDIT_MS);
    }
  });
  // Leaving counts too: a Done followed by Navigate must not wait for a timer that has stopped.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active' || hasChangesToSend(store.getState().replica)) pacer.now();
  });
  pacer.now();

  return () => {
    stopped = true;
    unsubscribe();
    appState.remove();
    pacer.stop();
  };
}
