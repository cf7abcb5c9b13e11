import type { RouteDoc, Territory } from '@multistop/core/model';
import {
  createRoute,
  duplicateRoute,
  EditRefused,
  fixNumbers,
  routeStatus,
  type Surroundings,
} from '@multistop/core/route';
import { dateAt } from '@multistop/core/schedule';
import { deleteRoute, saveRoute, type Replica } from '@multistop/core/sync';
import { createSelector } from '@reduxjs/toolkit';
import { newId } from '@/src/services/device/ids';
import { phoneTimeZone } from '@/src/services/device/locale';
import { noticeShown } from './notice';
import { changeReplica } from './replica';
import type { AppThunk, RootState } from './types';

export const selectRoute = (state: RootState, id: string): RouteDoc | undefined =>
  state.replica.routes[id];

const territoryOf = ({ territories }: Pick<Replica, 'territories'>, doc: RouteDoc | undefined) =>
  doc?.route.territoryId ? territories[doc.route.territoryId] : undefined;

export const selectTerritoryOf = (state: RootState, routeId: string): Territory | undefined =>
  territoryOf(state.replica, selectRoute(state, routeId));

/** Latest date first. */
export const selectRoutes = createSelector(
  (state: RootState) => state.replica.routes,
  (routes) =>
    Object.values(routes).sort(({ route: a }, { route: b }) =>
      a.date === b.date ? b.createdAt - a.createdAt : a.date < b.date ? 1 : -1,
    ),
);

/** The route that was started last comes first while it is under way. */
export const selectRoutesToList = createSelector(
  selectRoutes,
  (state: RootState) => state.replica.territories,
  (docs, territories) => {
    const startOf = (doc: RouteDoc) => doc.drive?.startedAt ?? 0;
    const latestStart = Math.max(...docs.map(startOf));
    const latest = docs.find((doc) => doc.drive?.startedAt === latestStart);
    const underWay =
      latest && routeStatus(latest, territoryOf({ territories }, latest)) === 'in_progress';
    return underWay ? [latest, ...docs.filter((doc) => doc !== latest)] : docs;
  },
);

export type RouteEdit = (doc: RouteDoc, territory: Territory | undefined, now: number) => RouteDoc;
export type EditResult = { doc: RouteDoc } | { refused: string };

/** The one way to change a route: applies a core rule, stamps and queues it, or shows why not. */
export const editRoute =
  (routeId: string, edit: RouteEdit): AppThunk<EditResult> =>
  (dispatch, getState) => {
    const { replica } = getState();
    try {
      const before = replica.routes[routeId];
      if (!before) throw new EditRefused('This route was deleted.');
      const territory = territoryOf(replica, before);
      const edited = edit(fixNumbers(before, territory), territory, Date.now());
      const doc = fixNumbers(edited, territoryOf(replica, edited));
      dispatch(changeReplica((current, now) => saveRoute(current, doc, now)));
      return { doc: selectRoute(getState(), routeId) ?? doc };
    } catch (error) {
      if (!(error instanceof EditRefused)) throw error;
      dispatch(noticeShown(error.message));
      return { refused: error.message };
    }
  };

export function surroundings(): Surroundings {
  const now = Date.now();
  const timeZone = phoneTimeZone();
  return { newId, now, timeZone, today: dateAt(now, timeZone) };
}

const addRoute =
  (doc: RouteDoc): AppThunk<string> =>
  (dispatch) => {
    dispatch(changeReplica((replica, now) => saveRoute(replica, doc, now)));
    return doc.route.id;
  };

export const newRoute =
  (name: string): AppThunk<string> =>
  (dispatch, getState) => {
    const docs = selectRoutes(getState());
    const previous = docs.find((doc) => doc.route.start) ?? docs[0];
    return dispatch(addRoute(createRoute(name, surroundings(), previous?.route)));
  };

export const copyRoute = (doc: RouteDoc) => addRoute(duplicateRoute(doc, surroundings()));

export const removeRoute = (routeId: string) =>
  changeReplica((replica, now) => deleteRoute(replica, routeId, now));
