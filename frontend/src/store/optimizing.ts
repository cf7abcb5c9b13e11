import type { SearchStatus } from '@multistop/core/planning';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Statuses = Record<string, SearchStatus>;
type Change = { routeId: string; status: Partial<SearchStatus> };

const IDLE: SearchStatus = { running: false, result: null };

const slice = createSlice({
  name: 'optimizing',
  initialState: {} as Statuses,
  reducers: {
    searchChanged(state, { payload: { routeId, status } }: PayloadAction<Change>) {
      const changed = { ...(state[routeId] ?? IDLE), ...status };
      if (changed.running || changed.result) state[routeId] = changed;
      else delete state[routeId];
    },
  },
});

export const selectOptimizing = (state: { optimizing: Statuses }, routeId: string) =>
  state.optimizing[routeId] ?? IDLE;

export const { searchChanged } = slice.actions;
export const optimizingReducer = slice.reducer;
