import { emptyReplica, type Replica } from '@multistop/core/sync';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from './types';

const replicaChanged = createAction<Replica>('replica/changed');

// A plain reducer: the core's updates are immutable already, and Immer would walk every stop.
export const replicaReducer = (state: Replica = emptyReplica(), action: UnknownAction) =>
  replicaChanged.match(action) ? action.payload : state;

/** Applies one of the core's edits, such as `saveTerritory`, to the replica as it is now. */
export const changeReplica =
  (change: (replica: Replica, now: number) => Replica): AppThunk =>
  (dispatch, getState) => {
    const { replica } = getState();
    const changed = change(replica, Date.now());
    if (changed !== replica) dispatch(replicaChanged(changed));
  };
