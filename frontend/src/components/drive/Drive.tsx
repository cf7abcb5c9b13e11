import type { RouteDoc } from '@multistop/core/model';
import { endOf } from '@multistop/core/route';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useShortScreen } from '@/src/hooks/useShortScreen';
import { useTimetable } from '@/src/hooks/useTimetable';
import { navigateTo } from '@/src/services/device/handOff';
import { useAppDispatch } from '@/src/store/hooks';
import { drivingChanged } from '@/src/store/session';
import { Button, NoticeToast, Screen, Toast } from '../ui';
import { CurrentStopCard } from './CurrentStopCard';
import { DaySummary } from './DaySummary';
import { DriveButtons } from './DriveButtons';
import { DriveHeader } from './DriveHeader';
import { StopsAhead } from './StopsAhead';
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
  // On a short phone the card reaches the buttons, and a bar above them would put Undo on Skip.
  const undoOnTop = useShortScreen();
  const undoBar = undoable && (
    <Toast text={undoable.text} action={{ title: 'Undo', onPress: undoable.undo }} />
  );

  const underWay = current !== undefined;
  useEffect(() => {
    dispatch(drivingChanged(underWay ? routeId : null));
    return () => void dispatch(drivingChanged(null));
  }, [dispatch, routeId, underWay]);

  const open = useCallback(
    (stopId: string) => navigation.navigate('StopDetail', { routeId, stopId }),
    [navigation, routeId],
  );

  return (
    <Screen
      selfManaged
      header={<DriveHeader route={route} table={table} notice={undoOnTop && undoBar} />}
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
      <StopsAhead
        route={route}
        table={table}
        onOpen={open}
        card={
          current ? (
            <CurrentStopCard
              visit={current}
              route={route}
              settled={settled}
              onOpen={() => open(currentId)}
              onSkip={() => finish(current, 'skipped')}
            />
          ) : (
            <DaySummary finished={table.finished} />
          )
        }
      />
      <View style={styles.notices}>
        <NoticeToast />
        {!undoOnTop && undoBar}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    gap: space.xs,
    pointerEvents: 'box-none',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
  },
});
