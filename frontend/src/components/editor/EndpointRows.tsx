import type { Point, Route } from '@multistop/core/model';
import { endOf } from '@multistop/core/route';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { showClockTime, showDay, showDayOf, showEta, showTime } from '@/src/services/device/locale';
import { useAppDispatch } from '@/src/store/hooks';
import { saveSettings } from '@/src/store/routeSettings';
import { PlacePicker } from '../search/PlacePicker';
import { ItineraryRow } from '../stops/ItineraryRow';
import { NumberDisc } from '../stops/NumberDisc';
import { splitAddress } from '../stops/splitAddress';

interface StartProps {
  route: Route;
  startedAt: number | undefined;
  near: Point | undefined;
}

export const StartRow = memo(function StartRow({ route, startedAt, near }: StartProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [picking, setPicking] = useState(false);
  if (route.start) {
    return (
      <ItineraryRow
        marker={<NumberDisc icon="home" tone="notice" />}
        title={splitAddress(route.start.address)[0]}
        detail={`Start · ${startedAt ? showDayOf(startedAt, route) : showDay(route.date)}`}
        time={startedAt ? showTime(startedAt, route.timeZone) : showClockTime(route.startTime)}
        trailing={<HandleGap />}
        onPress={() => navigation.navigate('RouteSettings', { routeId: route.id })}
      />
    );
  }
  return (
    <>
      <ItineraryRow
        highlighted
        marker={<NumberDisc icon="home" tone="notice" />}
        title="Set a start to see ETAs"
        detail="Your location, or an address"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PlacePicker
          title="Start location"
          near={near}
          onClose={() => setPicking(false)}
          onPick={({ address, lat, lon }) => {
            setPicking(false);
            dispatch(saveSettings(route.id, { start: { address, lat, lon } }));
          }}
        />
      )}
    </>
  );
});

export function EndRow({ route, finishAt }: { route: Route; finishAt: number | null }) {
  const navigation = useNavigation();
  const end = endOf(route);
  const endTitle = route.returnToStart ? 'Back to start' : end && splitAddress(end.address)[0];
  return (
    <ItineraryRow
      marker={<NumberDisc icon="flag" tone="notice" />}
      title={endTitle ?? 'End at the last stop'}
      detail={end ? 'End' : 'Tap to choose another end'}
      time={finishAt === null ? '' : showEta(finishAt, route)}
      trailing={<HandleGap />}
      onPress={() => navigation.navigate('RouteSettings', { routeId: route.id })}
    />
  );
}

/** Lines the time up with those of rows that have a drag handle. */
const HandleGap = () => <View style={{ width: TOUCH_TARGET }} />;
