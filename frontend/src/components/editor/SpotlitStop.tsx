import type { Route } from '@multistop/core/model';
import type { Visit } from '@multistop/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { corner, depth } from '@/constants/theme';
import { splitAddress } from '../stops/splitAddress';
import { VisitRow } from '../stops/VisitRow';

const SHOWN_MS = 5000;

interface Props {
  visit: Visit;
  route: Route;
  /** It was just added; otherwise its pin was tapped. */
  added: boolean;
}

/**
 * A stop's row, under the search field for a moment, since its place in the list is usually behind
 * the keyboard or far down.
 */
export function SpotlitStop({ visit, route, added }: Props) {
  const navigation = useNavigation();
  const [shown, setShown] = useState(true);
  const { id: stopId, address } = visit.stop;
  useEffect(() => {
    if (added) AccessibilityInfo.announceForAccessibility(`Added ${splitAddress(address)[0]}`);
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [added, address]);
  if (!shown) return null;
  return (
    <View role="status" style={styles.card}>
      <VisitRow
        highlighted
        testID="spotlit-row"
        visit={visit}
        route={route}
        {...(added && {
          detail: route.autoOptimize ? 'Added. Tap to edit.' : 'Added last: auto-optimize is off.',
        })}
        onPress={() => {
          setShown(false);
          navigation.navigate('StopDetail', { routeId: route.id, stopId });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.md, overflow: 'hidden', boxShadow: depth.lifted },
});
