import type { Point, RouteDoc } from '@multistop/core/model';
import { placeAt, routeStatus, type StopDraft } from '@multistop/core/route';
import type { Visit } from '@multistop/core/schedule';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { routeStatusLooks } from '@/constants/statusLooks';
import { useTimetable } from '@/src/hooks/useTimetable';
import { tick } from '@/src/services/device/haptics';
import { useAppDispatch } from '@/src/store/hooks';
import { addStopsToRoute } from '@/src/store/planRoute';
import { BarHeader, NoticeToast, Pill, Screen } from '../ui';
import { EditorMap } from './EditorMap';
import { MapSheet } from './MapSheet';
import { OptimizeToast } from './OptimizeToast';
import { RouteSummary } from './RouteSummary';
import { SpotlitStop } from './SpotlitStop';
import { StartButton } from './StartButton';
import { StopList, type StopListHandle } from './StopList';
import { StopSearch } from './StopSearch';
import { Toolbar } from './Toolbar';

export function RouteEditor({ doc }: { doc: RouteDoc }) {
  const { route } = doc;
  const dispatch = useAppDispatch();
  const { table, territory } = useTimetable(doc);
  const list = useRef<StopListHandle>(null);
  const [selection, setSelection] = useState({ id: '', added: false, count: 0 });
  const select = useCallback(
    (id: string, added: boolean) => setSelection(({ count }) => ({ id, added, count: count + 1 })),
    [],
  );
  const isSelected = (visit: Visit) => visit.stop.id === selection.id;
  const selected = table.pending.find(isSelected) ?? table.finished.find(isSelected);
  const [searches, setSearches] = useState(0);

  const add = useCallback(
    (draft: StopDraft, searched = true) => {
      const result = dispatch(addStopsToRoute(route.id, [draft]));
      if ('refused' in result) return;
      tick();
      select(result.ids[0] ?? '', true);
      if (searched) setSearches((count) => count + 1);
    },
    [dispatch, route.id, select],
  );
  const dropPin = useCallback((point: Point) => add(placeAt(point), false), [add]);
  const selectPin = useCallback(
    (id: string) => {
      select(id, false);
      list.current?.scrollToStop(id);
    },
    [select],
  );

  // A tap never waits for the map, and a newly selected stop doesn't wait for the list either.
  const now = useMemo(
    () => ({ doc, table, selection, searches }),
    [doc, table, selection, searches],
  );
  const later = useDeferredValue(now);
  const listed = later.selection === selection ? now : later;

  const mapAndList = useMemo(
    () => (
      <MapSheet
        summary={<RouteSummary route={listed.doc.route} table={listed.table} />}
        map={
          <EditorMap
            route={later.doc.route}
            table={later.table}
            territory={territory}
            highlightedId={
              later.selection.id || (later.doc.drive ? later.table.pending[0]?.stop.id : undefined)
            }
            additions={later.searches}
            onPinPress={selectPin}
            onLongPress={dropPin}
          />
        }
      >
        <Toolbar routeId={listed.doc.route.id} locked={listed.doc.route.locked} />
        <StopList
          ref={list}
          doc={listed.doc}
          table={listed.table}
          selectedId={listed.selection.id}
        />
      </MapSheet>
    ),
    [dropPin, later, listed, selectPin, territory],
  );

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
        table={table}
        onAdd={add}
        notices={
          <>
            {selected && (
              <SpotlitStop
                key={selection.count}
                visit={selected}
                route={route}
                added={selection.added}
              />
            )}
            <OptimizeToast routeId={route.id} />
            <NoticeToast />
          </>
        }
      >
        {mapAndList}
      </StopSearch>
    </Screen>
  );
}
