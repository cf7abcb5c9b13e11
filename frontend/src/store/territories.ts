import type { Territory } from '@multistop/core/model';
import { setTerritory } from '@multistop/core/route';
import { deleteTerritory, saveTerritory } from '@multistop/core/sync';
import { noticeShown } from './notice';
import { changeReplica } from './replica';
import { editRoute, selectRoutes } from './routes';
import type { AppThunk } from './types';

/** Routes share territories, so reshaping one would change a locked route behind its lock. */
const refuseIfLocked =
  (territoryId: string): AppThunk<boolean> =>
  (dispatch, getState) => {
    const locked = selectRoutes(getState()).find(
      ({ route }) => route.locked && route.territoryId === territoryId,
    );
    if (locked)
      dispatch(noticeShown(`Unlock to edit: “${locked.route.name}” uses this territory.`));
    return locked !== undefined;
  };

/** Saves the territory, or none, as the route's. Returns whether it did. */
export const applyTerritory =
  (routeId: string, territory: Territory | null, excludeOutside: boolean): AppThunk<boolean> =>
  (dispatch, getState) => {
    const saved = territory && getState().replica.territories[territory.id];
    const reshaped = saved && saved.polygon !== territory.polygon;
    if (reshaped && dispatch(refuseIfLocked(territory.id))) return false;

    const choice = { territoryId: territory?.id ?? null, excludeOutside };
    if ('refused' in dispatch(editRoute(routeId, (doc) => setTerritory(doc, choice)))) return false;
    if (territory && (reshaped || saved?.name !== territory.name)) {
      dispatch(changeReplica((replica, now) => saveTerritory(replica, territory, now)));
    }
    return true;
  };

export const removeTerritory =
  (id: string): AppThunk<boolean> =>
  (dispatch) => {
    if (dispatch(refuseIfLocked(id))) return false;
    dispatch(changeReplica((replica, now) => deleteTerritory(replica, id, now)));
    return true;
  };
