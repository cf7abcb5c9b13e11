import type { Region, User } from '@multistop/core/model';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './types';

interface SessionState {
  user: User | null;
  /** Whose data the phone holds. It outlasts a refused refresh, and so does their unsynced work. */
  ownerId: string | null;
  region: Region | null;
  /** The route whose Drive screen is open, to reopen there after the app is killed. */
  drivingRouteId: string | null;
}

const initialState: SessionState = {
  user: null,
  ownerId: null,
  region: null,
  drivingRouteId: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<User>) {
      state.user = payload;
      state.ownerId = payload.id;
    },
    sessionRefused(state) {
      state.user = null;
    },
    regionLoaded(state, { payload }: PayloadAction<Region>) {
      state.region = payload;
    },
    drivingChanged(state, { payload }: PayloadAction<string | null>) {
      state.drivingRouteId = payload;
    },
  },
});

/** Resets every slice but `device`. */
export const phoneCleared = createAction('session/phoneCleared');

export const { signedIn, sessionRefused, regionLoaded, drivingChanged } = slice.actions;
export const sessionReducer = slice.reducer;

/** The signed-in account's id, while there is signal to call the backend with. */
export const selectReachableAccount = ({ session, device }: RootState) =>
  device.online ? session.user?.id : undefined;
