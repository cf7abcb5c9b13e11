import type { RouteDoc } from '@multistop/core/model';
import { changeSettings, startDrive } from '@multistop/core/route';
import { dateToMoveTo } from '@multistop/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showClockTime, showDay } from '@/src/services/device/locale';
import { useAppDispatch } from '@/src/store/hooks';
import { editRoute } from '@/src/store/routes';
import { Button, ModalSheet, Txt } from '../ui';

export function StartButton({ doc, hasPending }: { doc: RouteDoc; hasPending: boolean }) {
  const { route } = doc;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [offeredDate, setOfferedDate] = useState<string | null>(null);

  function start(date: string) {
    setOfferedDate(null);
    const result = dispatch(
      editRoute(route.id, (current, territory, now) =>
        startDrive(changeSettings(current, { date }), territory, now),
      ),
    );
    if ('doc' in result) navigation.navigate('Drive', { routeId: route.id }, { pop: true });
  }

  function press() {
    const date = doc.drive ? null : dateToMoveTo(route, Date.now());
    if (date) setOfferedDate(date);
    else start(route.date);
  }

  return (
    <>
      <Button
        size="large"
        icon="navigate"
        title={doc.drive && hasPending ? 'Resume' : 'Start'}
        disabled={!hasPending}
        onPress={press}
      />
      {offeredDate && (
        <ModalSheet title="Drive this route today?" onClose={() => setOfferedDate(null)}>
          <Txt>
            It is planned for {showDay(route.date)} at {showClockTime(route.startTime)}. Moving it
            moves its time windows too.
          </Txt>
          <Button title="Move to today" onPress={() => start(offeredDate)} />
          <Button look="outlined" title="Keep its date" onPress={() => start(route.date)} />
        </ModalSheet>
      )}
    </>
  );
}
