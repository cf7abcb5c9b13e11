import type { Point, RouteDoc } from '@multistop/core/model';
import { placeAt, routeStatus, type StopDraft } from '@multistop/core/route';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { routeStatusLooks } from '@/constants/statusLooks';
import { useTimetable } from '@/src/hooks/useTimetable';
import { tick } from '@/src/services/device/haptics';
import { useAppDispatch } from '@/src/store/hooks';

import { addStopsToRoute } from '@/src/store/planRoute';

import { BarHeader, NoticeToast, Pill, Screen } from '../ui';
import { EditorMap } from './EditorMap';
import { JustAdded } from './JustAdded';
import { MapSheet } from './MapSheet';
import { OptimizeToast } from './OptimizeToast';
import { RouteSummary } from './RouteSummary';
import { StartButton } from './StartButton';
import { StopList, type StopListHandle } from './StopList';
import { StopSearch } from './StopSearch';
import { Toolbar } from './Toolbar';

export function RouteEditor({ doc }: { doc: RouteDoc }) {
  const { route } = doc;
  const dispatch = useAppDispatch();
  const { table, territory } = useTimetable(doc);
  const list = useRef<StopListHandle>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const [addedId, setAddedId] = useState<string>();
  const added = table.pending.find((visit) => visit.stop.id === addedId);
  const [searches, setSearches] = useState(0);

  const add = useCallback(
    (draft: StopDraft, searched = true) => {
      const result = dispatch(addStopsToRoute(route.id, [draft]));
      if ('refused' in result) return;
      tick();
      setAddedId(result.ids[0]);
      setSelectedId(result.ids[0]);
      if (searched) setSearches((count) => count + 1);
    },
    [dispatch, route.id],
  );
  const dropPin = useCallback((point: Point) => add(placeAt(point), false), [add]);
  const selectPin = useCallback((id: string) => {
    setSelectedId(id);
    list.current?.scrollToStop(id);
  }, []);

  // A tap never waits for the map, and adding a stop doesn't wait for the list either.
  const now = useMemo(
    () => ({ doc, table, selectedId, addedId, searches }),
    [doc, table, selectedId, addedId, searches],
  );
  const later = useDeferredValue(now);
  const listed = later.addedId === addedId ? now : later;

  return (
    <Screen
      selfManaged
      header={
        <BarHeader
          title={route.name}
          right={<Pill {...routeStatusLooks[routeStatus(doc, territory)]} />}
        />
      }
      footer={<StartButton doc={doc} hasPending={table.pending.length > 0} />}
    >
      <StopSearch
        doc={doc}
        onAdd={add}
        notices={
          <>
            {added && <JustAdded key={addedId} visit={added} route={route} />}
            <OptimizeToast routeId={route.id} />
            <NoticeToast />
          </>
        }
      >
        <MapSheet
          summary={<RouteSummary route={route} table={table} />}
          map={
            <EditorMap
              route={route}
              table={later.table}
              territory={territory}
              highlightedId={
                later.selectedId ?? (doc.drive ? later.table.pending[0]?.stop.id : undefined)
              }
              additions={later.searches}
              onPinPress={selectPin}
              onLongPress={dropPin}
            />
          }
        >
          <Toolbar routeId={route.id} locked={route.locked} />
          <StopList
            ref={list}
            doc={listed.doc}
            table={listed.table}
            selectedId={listed.selectedId}
          />
        </MapSheet>
      </StopSearch>
    </Screen>
  );
}
