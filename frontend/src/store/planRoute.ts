import { newStop, requireUnlocked, type StopDraft } from '@multistop/core/route';
import { newId } from '@/src/services/device/ids';
import { planner } from '@/src/services/optimizing';
import { editRoute, selectRoute } from './routes';
import type { AppThunk } from './types';

/** The stops show at once. With auto-optimize on, the search follows. `ids` match `drafts`. */
export const addStopsToRoute =
  (routeId: string, drafts: StopDraft[]): AppThunk<{ ids: string[] } | { refused: string }> =>
  (dispatch) => {
    if (drafts.length === 0) return { ids: [] };
    const ids = drafts.map(() => newId());
    const result = dispatch(
      editRoute(routeId, (doc, territory, now) => {
        const stops = drafts.map((draft, at) => newStop(doc, draft, ids[at]!, now));
        return planner.insertStops({ doc, territory }, stops, now);
      }),
    );
    if ('refused' in result) return result;
    planner.autoOptimize(routeId);
    return { ids };
  };

export const optimizeRoute =
  (routeId: string): AppThunk =>
  (dispatch) => {
    const result = dispatch(
      editRoute(routeId, (doc) => {
        requireUnlocked(doc);
        return doc;
      }),
    );
    if ('doc' in result) planner.optimize(routeId);
  };

export const undoOptimize =
  (routeId: string): AppThunk =>
  () =>
    planner.undo(routeId);

/** Call when a route that had no start gets one: its stops were ordered without it. */
export const firstStartSet =
  (routeId: string): AppThunk =>
  (_dispatch, getState) => {
    if (selectRoute(getState(), routeId)?.order.stopIds.length) planner.autoOptimize(routeId);
  };
