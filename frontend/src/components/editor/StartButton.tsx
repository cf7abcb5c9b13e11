import type { RouteDoc } from '@multistop/core/model';
import { changeSettings, startDrive } from '@multistop/core/route';
import { dateAt, dateToMoveTo } from '@multistop/core/schedule';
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
  const [offer, setOffer] = useState<{ date: string; isToday: boolean } | null>(null);

  function start(date: string) {
    setOffer(null);
    const result = dispatch(
      editRoute(route.id, (current, territory, now) =>
        startDrive(changeSettings(current, { date }), territory, now),
      ),
    );
    if ('doc' in result) navigation.navigate('Drive', { routeId: route.id }, { pop: true });
  }

  function press() {
    const now = Date.now();
    const date = doc.drive ? null : dateToMoveTo(route, now);
    if (date) setOffer({ date, isToday: date === dateAt(now, route.timeZone) });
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
      {offer && (
        <ModalSheet title="Drive this route now?" onClose={() => setOffer(null)}>
          <Txt>
            It is planned for {showDay(route.date)} at {showClockTime(route.startTime)}. Moving it
            moves its time windows too.
          </Txt>
          <Button
            title={offer.isToday ? 'Move to today' : 'Move to last night'}
            onPress={() => start(offer.date)}
          />
          <Button look="outlined" title="Keep its date" onPress={() => start(route.date)} />
        </ModalSheet>
      )}
    </>
  );
}
