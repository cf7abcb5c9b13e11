import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'notice',
  initialState: null as { text: string } | null,
  reducers: {
    noticeShown: (_, { payload }: PayloadAction<string>) => ({ text: payload }),
    noticeExpired: () => null,
  },
});

export const { noticeShown, noticeExpired } = slice.actions;
export const noticeReducer = slice.reducer;
