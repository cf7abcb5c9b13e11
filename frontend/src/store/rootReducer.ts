import { combineReducers } from '@reduxjs/toolkit';
import { billingReducer } from './billing';
import { deviceReducer } from './device';
import { noticeReducer } from './notice';
import { optimizingReducer } from './optimizing';
import { replicaReducer } from './replica';
import { phoneCleared, sessionReducer } from './session';
import { syncReducer } from './sync';

const slices = combineReducers({
  session: sessionReducer,
  replica: replicaReducer,
  billing: billingReducer,
  device: deviceReducer,
  notice: noticeReducer,
  optimizing: optimizingReducer,
  sync: syncReducer,
});

export const SAVED_SLICES = ['session', 'replica', 'billing'] as const;

export const rootReducer: typeof slices = (state, action) =>
  slices(phoneCleared.match(action) ? { device: state?.device } : state, action);
