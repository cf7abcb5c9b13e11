import type { RouteSettings } from '@multistop/core/model';
import { changeSettings, lineupOf, moveStop, requireUnlocked } from '@multistop/core/route';
import { noticeShown } from './notice';
import { firstStartSet } from './planRoute';
import { editRoute, selectRoute } from './routes';
import type { AppThunk } from './types';

export const saveSettings =
  (routeId: string, changes: Partial<RouteSettings>): AppThunk =>
  (dispatch, getState) => {
    const hadStart = Boolean(selectRoute(getState(), routeId)?.route.start);
    dispatch(editRoute(routeId, (doc) => changeSettings(doc, changes)));
    if (changes.start && !hadStart) dispatch(firstStartSet(routeId));
  };

/** Moves a pending stop by so many places, and says so if that ends auto-optimize. */
export const dragStop =
  (routeId: string, stopId: string, by: number): AppThunk =>
  (dispatch, getState) => {
    const wasAutomatic = selectRoute(getState(), routeId)?.route.autoOptimize;
    const result = dispatch(
      editRoute(routeId, (doc, territory) => {
        requireUnlocked(doc);
        const from = lineupOf(doc, territory).pending.findIndex((stop) => stop.id === stopId);
        return moveStop(doc, territory, stopId, from + by);
      }),
    );
    if (wasAutomatic && 'doc' in result && !result.doc.route.autoOptimize) {
      dispatch(noticeShown('Auto-optimize is now off, so your order stays.'));
    }
  };
