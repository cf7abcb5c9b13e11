import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'notice',
  initialState: null as { text: string; shownAt: number } | null,
  reducers: {
    noticeShown: {
      prepare: (text: string) => ({ payload: { text, shownAt: Date.now() } }),
      reducer: (_, { payload }: PayloadAction<{ text: string; shownAt: number }>) => payload,
    },
    noticeExpired: () => null,
  },
});

export const { noticeShown, noticeExpired } = slice.actions;
export const noticeReducer = slice.reducer;
