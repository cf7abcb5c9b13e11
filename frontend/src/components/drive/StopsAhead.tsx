import type { Route } from '@multistop/core/model';
import type { Timetable, Visit } from '@multistop/core/schedule';
import {
  createContext,
  memo,
  use,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { usePages } from '@/src/hooks/usePages';
import { FinishedGroup } from '../stops/FinishedGroup';
import { MoreRow } from '../stops/MoreRow';
import { RouteBanners } from '../stops/RouteBanners';
import { readsTheSame, VisitRow } from '../stops/VisitRow';
import { DriveMap } from './DriveMap';

interface Props {
  route: Route;
  table: Timetable;
  onOpen: (stopId: string) => void;
}

const CardContext = createContext<ReactNode>(null);
const CardSlot = () => use(CardContext);

/** The map and the stops after the current one. `card` scrolls with them, but never waits for them. */
export function StopsAhead({ card, table, ...rest }: Props & { card: ReactNode }) {
  return (
    <CardContext value={card}>
      <List {...rest} table={useDeferredValue(table)} />
    </CardContext>
  );
}

const List = memo(function List({ route, table, onOpen }: Props) {
  const list = useRef<FlatList<Visit>>(null);
  const currentId = table.pending[0]?.stop.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [currentId]);
  const upcoming = useMemo(() => table.pending.slice(1), [table]);
  const { shown, remaining, showMore } = usePages(upcoming);

  return (
    <FlatList
      data={shown}
      ref={list}
      keyExtractor={(visit) => visit.stop.id}
      initialNumToRender={3}
      maxToRenderPerBatch={5}
      windowSize={3}
      onEndReached={showMore}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <UpcomingRow visit={item} route={route} onOpen={onOpen} />}
      ListHeaderComponent={
        <>
          <View style={styles.top}>
            <CardSlot />
            <DriveMap route={route} table={table} onPinPress={onOpen} />
          </View>
          <RouteBanners route={route} table={table} onShow={onOpen} />
          <FinishedGroup route={route} visits={table.finished} onOpen={onOpen} />
        </>
      }
      ListFooterComponent={<MoreRow remaining={remaining} onPress={showMore} />}
    />
  );
});

const UpcomingRow = memo(function UpcomingRow({
  onOpen,
  ...row
}: Omit<Props, 'table'> & { visit: Visit }) {
  return <VisitRow {...row} onPress={() => onOpen(row.visit.stop.id)} />;
}, readsTheSame);

const styles = StyleSheet.create({
  // Room to scroll the last row clear of the Undo bar.
  list: { paddingBottom: 2 * space.xxl },
  top: { padding: space.lg, paddingTop: space.md, gap: space.md },
});
