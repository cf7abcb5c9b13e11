import { accountQueue, queueMessage, retryRefused, threadOf } from '@multistop/core/sync';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { newId } from '@/src/services/device/ids';
import { changeReplica } from './replica';
import type { AppThunk, RootState } from './types';

export type SyncTrouble = 'unreachable' | 'serverError';

interface SyncState {
  /** Why the last exchange failed, if it did. */
  trouble: SyncTrouble | null;
  chatOpen: boolean;
  /** Counts requests to sync at once, which the sync service watches. */
  prompts: number;
}

const initialState: SyncState = { trouble: null, chatOpen: false, prompts: 0 };

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    exchangeEnded(state, { payload }: PayloadAction<SyncTrouble | null>) {
      state.trouble = payload;
    },
    chatOpenChanged(state, { payload }: PayloadAction<boolean>) {
      state.chatOpen = payload;
      if (payload) state.prompts += 1;
    },
    syncPrompted(state) {
      state.trouble = null;
      state.prompts += 1;
    },
  },
});

export const { exchangeEnded, chatOpenChanged } = slice.actions;
export const syncReducer = slice.reducer;

/** Skips the backoff, and offers the server what it refused once more. */
export const retrySync = (): AppThunk => (dispatch) => {
  dispatch(changeReplica(retryRefused));
  dispatch(slice.actions.syncPrompted());
};

export const sendMessage =
  (body: string): AppThunk =>
  (dispatch) => {
    dispatch(changeReplica((replica, now) => queueMessage(replica, { id: newId(), body }, now)));
    dispatch(slice.actions.syncPrompted());
  };

export const selectThread = createSelector(
  [
    ({ replica }: RootState) => replica.messages,
    ({ replica }: RootState) => accountQueue(replica),
    ({ sync, device }: RootState) => device.online && sync.trouble === 'serverError',
  ],
  threadOf,
);
