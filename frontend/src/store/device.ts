import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'device',
  initialState: { online: true, saveFailed: false },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    saveEnded(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.saveFailed = payload.failed;
    },
  },
});

export const { connectionChanged, saveEnded } = slice.actions;
export const deviceReducer = slice.reducer;
