import {
  emptyBillingMemory,
  gateAccessOf,
  standingOf,
  type BillingMemory,
} from '@multistop/core/subscription';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './types';

const slice = createSlice({
  name: 'billing',
  initialState: emptyBillingMemory,
  reducers: {
    billingRemembered: (state, { payload }: PayloadAction<Partial<BillingMemory>>) =>
      void Object.assign(state, payload),
  },
});

export const { billingRemembered } = slice.actions;
export const billingReducer = slice.reducer;

export const selectStanding = ({ billing }: RootState) => standingOf(billing);
export const selectGateAccess = (state: RootState) => gateAccessOf(selectStanding(state));
export const selectSubscription = ({ billing }: RootState) =>
  billing.entitlement?.subscription ?? null;
export const selectStoreName = ({ billing }: RootState) => billing.entitlement?.store;
