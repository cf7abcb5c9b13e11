import type { Stop } from '@multistop/core/model';
import type { Timetable } from '@multistop/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { outcomeLooks } from '@/constants/statusLooks';
import { ItineraryRow } from '../stops/ItineraryRow';
import { NumberDisc } from '../stops/NumberDisc';

const LIMIT = 3;

interface Props {
  stops: Stop[];
  routeId: string;
  table: Timetable;
  onOpen: () => void;
}

/** The route's own stops whose label was typed: the way to one parcel among 200. */
export function LabelMatches({ stops, routeId, table, onOpen }: Props) {
  const navigation = useNavigation();
  const visits = [...table.pending, ...table.finished];
  return stops.slice(0, LIMIT).map(({ id, label, address }) => {
    const visit = visits.find(({ stop }) => stop.id === id);
    return (
      <ItineraryRow
        key={id}
        testID="label-match"
        marker={
          visit ? (
            <NumberDisc number={visit.number} tone={outcomeLooks[visit.status].tone} />
          ) : (
            <NumberDisc icon="cube-outline" tone="quiet" />
          )
        }
        title={label}
        detail={`On this route: ${address}`}
        onPress={() => {
          onOpen();
          navigation.navigate('StopDetail', { routeId, stopId: id });
        }}
      />
    );
  });
}
