import type { Route, RouteDoc } from '@multistop/core/model';
import { endOf } from '@multistop/core/route';
import type { Visit } from '@multistop/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { usePages } from '@/src/hooks/usePages';
import { useTimetable } from '@/src/hooks/useTimetable';
import { navigateTo } from '@/src/services/device/handOff';
import { useAppDispatch } from '@/src/store/hooks';
import { drivingChanged } from '@/src/store/session';
import { RouteBanners } from '../stops/RouteBanners';
import { FinishedGroup } from '../stops/FinishedGroup';
import { MoreRow } from '../stops/MoreRow';
import { readsTheSame, VisitRow } from '../stops/VisitRow';
import { Button, NoticeToast, Screen, Toast } from '../ui';
import { CurrentStopCard } from './CurrentStopCard';
import { DaySummary } from './DaySummary';
import { DriveButtons } from './DriveButtons';
import { DriveHeader } from './DriveHeader';
import { DriveMap } from './DriveMap';
import { useDriveActions } from './useDriveActions';
import { useHandOff } from './useHandOff';
import { useSettled } from './useSettled';

export function Drive({ doc }: { doc: RouteDoc }) {
  const { route } = doc;
  const routeId = route.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const handOff = useHandOff();
  const { table } = useTimetable(doc);
  const { arrive, finish, undoable } = useDriveActions(routeId);
  const [current] = table.pending;
  const currentId = current?.stop.id ?? '';
  const settled = useSettled(currentId);
  const end = endOf(route);

  const underWay = current !== undefined;
  useEffect(() => {
    dispatch(drivingChanged(underWay ? routeId : null));
    return () => void dispatch(drivingChanged(null));
  }, [dispatch, routeId, underWay]);

  // The card comes first; the map and the list catch up.
  const later = useDeferredValue(table);
  const list = useRef<FlatList<Visit>>(null);
  const shownId = later.pending[0]?.stop.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [shownId]);
  const upcoming = useMemo(() => later.pending.slice(1), [later]);
  const { shown, remaining, showMore } = usePages(upcoming);
  const open = useCallback(
    (stopId: string) => navigation.navigate('StopDetail', { routeId, stopId }),
    [navigation, routeId],
  );
  const renderItem = useCallback(
    ({ item }: { item: Visit }) => <UpcomingRow visit={item} route={route} onOpen={open} />,
    [open, route],
  );
  const openPin = useCallback((id: string) => id !== 'start' && id !== 'end' && open(id), [open]);

  return (
    <Screen
      selfManaged
      header={<DriveHeader route={route} table={table} />}
      footer={
        current ? (
          <DriveButtons
            visit={current}
            settled={settled}
            onArrive={() => arrive(current)}
            onFinish={(ending) => finish(current, ending)}
          />
        ) : (
          <>
            {end && (
              <Button
                size="large"
                look="outlined"
                icon="navigate"
                title={route.returnToStart ? 'Navigate back to start' : 'Navigate to the end'}
                onPress={() => handOff(navigateTo(end), 'navigation')}
              />
            )}
            <Button
              size="large"
              title="Back to routes"
              disabled={!settled}
              onPress={() => navigation.navigate('Tabs', { screen: 'Routes' }, { pop: true })}
            />
          </>
        )
      }
    >
      <FlatList
        {...MEMOIZE_ROWS}
        ref={list}
        data={shown}
        keyExtractor={idOf}
        initialNumToRender={3}
        maxToRenderPerBatch={5}
        windowSize={3}
        onEndReached={showMore}
        contentContainerStyle={styles.list}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <View style={styles.top}>
              {current ? (
                <CurrentStopCard
                  visit={current}
                  route={route}
                  settled={settled}
                  onOpen={() => open(currentId)}
                  onSkip={() => finish(current, 'skipped')}
                />
              ) : (
                <DaySummary finished={table.finished} />
              )}
              <DriveMap route={route} table={later} onPinPress={openPin} />
            </View>
            <RouteBanners route={route} table={later} onShow={open} />
            <FinishedGroup route={route} visits={later.finished} onOpen={open} />
          </>
        }
        ListFooterComponent={<MoreRow remaining={remaining} onPress={showMore} />}
      />
      <View style={styles.notices}>
        <NoticeToast />
        {undoable && (
          <Toast text={undoable.text} action={{ title: 'Undo', onPress: undoable.undo }} />
        )}
      </View>
    </Screen>
  );
}

const idOf = (visit: Visit) => visit.stop.id;

const UpcomingRow = memo(function UpcomingRow({
  onOpen,
  ...row
}: {
  visit: Visit;
  route: Route;
  onOpen: (stopId: string) => void;
}) {
  return <VisitRow {...row} onPress={() => onOpen(row.visit.stop.id)} />;
}, readsTheSame);

// Missing from FlatList's types: without it, every render of the header renders each row's cell.
const MEMOIZE_ROWS = { strictMode: true };

const styles = StyleSheet.create({
  // Room to scroll the last row clear of the Undo bar.
  list: { paddingBottom: 2 * space.xxl },
  top: { padding: space.lg, paddingTop: space.md, gap: space.md },
  notices: {
    position: 'absolute',
    gap: space.xs,
    pointerEvents: 'box-none',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
  },
});
