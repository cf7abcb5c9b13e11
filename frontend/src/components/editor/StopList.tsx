import type { RouteDoc } from '@multistop/core/model';
import type { Timetable, Visit } from '@multistop/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { View, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { usePages } from '@/src/hooks/usePages';
import { useAppDispatch } from '@/src/store/hooks';
import { dragStop } from '@/src/store/routeSettings';
import { useDemoHint } from '../search/useDemoHint';
import { FinishedGroup } from '../stops/FinishedGroup';
import { MoreRow } from '../stops/MoreRow';
import { RouteBanners } from '../stops/RouteBanners';
import { BlankSlate, layout } from '../ui';
import { DraggableStop } from './DraggableStop';
import { EndRow, StartRow } from './EndpointRows';
import { SetAsideGroup } from './SetAsideGroup';
import { useReorderHold } from './useReorderHold';

export interface StopListHandle {
  scrollToStop(stopId: string): void;
}

interface Props {
  doc: RouteDoc;
  table: Timetable;
  selectedId: string;
  ref: Ref<StopListHandle>;
}

export const StopList = memo(function StopList({ doc, table, selectedId, ref }: Props) {
  const { route } = doc;
  const routeId = route.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const list = useRef<FlatList<Visit>>(null);
  const { shown, remaining, reveal, showMore } = usePages(table.pending);
  const aiming = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stopAiming = () => clearTimeout(aiming.current);
  const hold = useReorderHold(routeId);
  const demoHint = useDemoHint();
  const isEmpty = table.pending.length + table.finished.length + table.setAside.length === 0;

  const scrollTo = (index: number) => {
    if (index < (list.current?.props.data?.length ?? 0)) {
      list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    }
  };
  function scrollToStop(stopId: string) {
    const index = table.pending.findIndex((visit) => visit.stop.id === stopId);
    if (index === -1) return;
    stopAiming();
    reveal(index);
    requestAnimationFrame(() => scrollTo(index));
  }
  useImperativeHandle(ref, () => ({ scrollToStop }));

  const open = useCallback(
    (stopId: string) => navigation.navigate('StopDetail', { routeId, stopId }),
    [navigation, routeId],
  );
  const nudge = useCallback(
    (stopId: string, by: number) => dispatch(dragStop(routeId, stopId, by)),
    [dispatch, routeId],
  );

  return (
    <View style={layout.fill} {...hold} onPointerDown={stopAiming} onTouchMove={stopAiming}>
      <ReorderableList
        ref={list}
        data={shown}
        keyExtractor={(visit) => visit.stop.id}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={showMore}
        onReorder={({ from, to }) => nudge(shown[from]?.stop.id ?? '', to - from)}
        // A row that was never drawn has no position yet: get near it, then aim again.
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          aiming.current = setTimeout(() => scrollTo(index), 100);
        }}
        renderItem={({ item, index }) => (
          <DraggableStop
            visit={item}
            route={route}
            current={doc.drive !== null && index === 0}
            highlighted={item.stop.id === selectedId}
            onOpen={open}
            onNudge={nudge}
          />
        )}
        ListHeaderComponent={
          <>
            <RouteBanners route={route} table={table} onShow={scrollToStop} />
            <StartRow
              route={route}
              startedAt={doc.drive?.startedAt}
              near={table.pending[0]?.stop}
            />
            <FinishedGroup route={route} visits={table.finished} onOpen={open} />
          </>
        }
        ListFooterComponent={
          isEmpty ? (
            <BlankSlate
              title="No stops yet"
              message={`Type an address above. ${demoHint ?? 'Each one you pick slots into the fastest order.'}`}
            />
          ) : remaining > 0 ? (
            <MoreRow remaining={remaining} onPress={showMore} />
          ) : (
            <>
              <EndRow route={route} finishAt={table.finishAt} />
              {table.setAside.length > 0 && (
                <SetAsideGroup routeId={routeId} stops={table.setAside} onOpen={open} />
              )}
            </>
          )
        }
      />
    </View>
  );
});
