import type { Stop } from '@multistop/core/model';
import { setTerritory } from '@multistop/core/route';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/constants/theme';
import { usePages } from '@/src/hooks/usePages';
import { useAppDispatch } from '@/src/store/hooks';
import { editRoute } from '@/src/store/routes';
import { namesOf } from '../stops/describeVisit';
import { ItineraryRow } from '../stops/ItineraryRow';
import { MoreRow } from '../stops/MoreRow';
import { NumberDisc } from '../stops/NumberDisc';
import { Button, layout, Txt } from '../ui';

interface Props {
  routeId: string;
  stops: Stop[];
  onOpen: (stopId: string) => void;
}

/** Bringing stops back needs no Pro: the end of a plan must not strand a parcel. */
export function SetAsideGroup({ routeId, stops, onOpen }: Props) {
  const dispatch = useAppDispatch();
  const { shown, remaining, showMore } = usePages(stops);
  const bringBack = () =>
    dispatch(editRoute(routeId, (doc) => setTerritory(doc, { excludeOutside: false })));
  return (
    <View>
      <View style={[layout.row, styles.heading]}>
        <Txt kind="name" role="heading" aria-level={2} style={layout.fill}>
          Set aside ({stops.length})
        </Txt>
        <Button look="text" size="small" title="Bring back" onPress={bringBack} />
      </View>
      {shown.map((stop) => (
        <ItineraryRow
          key={stop.id}
          testID="set-aside-row"
          marker={<NumberDisc icon="remove" tone="quiet" />}
          title={namesOf(stop)[0]}
          detail={namesOf(stop)[1]}
          flags={[{ label: 'Outside territory', tone: 'caution' }]}
          onPress={() => onOpen(stop.id)}
        />
      ))}
      <MoreRow remaining={remaining} onPress={showMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.lg, paddingRight: space.xs, backgroundColor: palette.recessed },
});
