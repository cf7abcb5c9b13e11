import type { RouteDoc } from '@multistop/core/model';
import { stopsLabelled } from '@multistop/core/route';
import { useNavigation } from '@react-navigation/native';
import { ItineraryRow } from '../stops/ItineraryRow';
import { NumberDisc } from '../stops/NumberDisc';

const LIMIT = 3;

interface Props {
  doc: RouteDoc;
  text: string;
  onOpen: () => void;
}

/** The route's own stops whose label was typed: the way to one parcel among 200. */
export function LabelMatches({ doc, text, onOpen }: Props) {
  const navigation = useNavigation();
  return stopsLabelled(doc, text)
    .slice(0, LIMIT)
    .map((stop) => (
      <ItineraryRow
        key={stop.id}
        testID="label-match"
        marker={<NumberDisc icon="cube-outline" tone="brand" />}
        title={stop.label}
        detail={`On this route: ${stop.address}`}
        onPress={() => {
          onOpen();
          navigation.navigate('StopDetail', { routeId: doc.route.id, stopId: stop.id });
        }}
      />
    ));
}
