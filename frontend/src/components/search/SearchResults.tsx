import type { FoundPlace } from '@multistop/core/model';
import { StyleSheet, View } from 'react-native';
import { palette, space, tones } from '@/constants/theme';
import type { AddressSearch } from '@/src/hooks/useAddressSearch';
import { splitAddress } from '../stops/splitAddress';
import { Icon, layout, Pill, PressRow, Txt, type IconName } from '../ui';

interface Props {
  search: AddressSearch;
  icon: IconName;
  onPick: (place: FoundPlace) => void;
  /** Marks a place that the route already visits. */
  isOnRoute?: (place: FoundPlace) => boolean;
}

function explain({ state, places }: AddressSearch): string | null {
  if (state === 'past') {
    return places.length > 0
      ? 'No signal. These are addresses you used before.'
      : 'No signal, and no address you used before matches. Use your location, type coordinates, or hold a finger on the map.';
  }
  if (places.length > 0 || state === 'idle') return null;
  return state === 'searching'
    ? 'Searching…'
    : 'No address found. Check the spelling, type coordinates, or hold a finger on the map.';
}

export function SearchResults({ search, icon, onPick, isOnRoute }: Props) {
  const explanation = explain(search);
  return (
    <View testID="search-results">
      {explanation && (
        <Txt kind="note" role="status" style={styles.explanation}>
          {explanation}
        </Txt>
      )}
      {search.places.map((place) => {
        const [street, town] = splitAddress(place.address);
        return (
          <PressRow
            key={`${place.address}:${place.lat}:${place.lon}`}
            onPress={() => onPick(place)}
            style={styles.row}
          >
            <Icon name={icon} size={26} color={tones.brand.dark} />
            <View style={layout.fill}>
              <Txt kind="name">{street}</Txt>
              {!!town && <Txt kind="caption">{town}</Txt>}
            </View>
            {isOnRoute?.(place) ? (
              <Pill compact tone="notice" label="On route" />
            ) : (
              place.precision === 'street' && <Pill compact tone="caution" label="Approximate" />
            )}
          </PressRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { minHeight: 56, borderBottomWidth: 1, borderBottomColor: palette.hairline },
});
