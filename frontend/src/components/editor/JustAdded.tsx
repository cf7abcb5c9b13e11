import type { Route } from '@multistop/core/model';
import type { Visit } from '@multistop/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { corner, depth } from '@/constants/theme';
import { splitAddress } from '../stops/splitAddress';
import { VisitRow } from '../stops/VisitRow';

const SHOWN_MS = 5000;

/**
 * A new stop's row, under the search field for a moment. Its place in the list is usually behind
 * the keyboard or far down, and scrolling there would move the list under the driver.
 */
export function JustAdded({ visit, route }: { visit: Visit; route: Route }) {
  const navigation = useNavigation();
  const [shown, setShown] = useState(true);
  const { id: stopId, address } = visit.stop;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Added ${splitAddress(address)[0]}`);
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [address]);
  if (!shown) return null;
  return (
    <View role="status" style={styles.card}>
      <VisitRow
        highlighted
        testID="added-row"
        visit={visit}
        route={route}
        detail="Added. Tap for a window or notes."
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
