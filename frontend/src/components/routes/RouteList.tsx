import type { RouteDoc } from '@multistop/core/model';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { corner, palette, space, tones } from '@/constants/theme';
import { Icon, Txt } from '../ui';
import { RouteListItem, type RouteAction } from './RouteListItem';

interface Props {
  docs: RouteDoc[];
  onAction: (action: RouteAction, doc: RouteDoc) => void;
}

const REVEAL = 104;

const SWIPES = [
  { action: 'duplicate', title: 'Duplicate', icon: 'copy-outline', tone: 'brand' },
  { action: 'delete', title: 'Delete', icon: 'trash-outline', tone: 'failed' },
] as const;

/** A swipe reveals Duplicate or Delete. Each card's menu has both, for those who don't swipe. */
export const RouteList = memo(function RouteList({ docs, onAction }: Props) {
  return (
    <SwipeListView
      data={docs}
      keyExtractor={(doc) => doc.route.id}
      initialNumToRender={7}
      windowSize={5}
      recalculateHiddenLayout
      leftOpenValue={REVEAL}
      rightOpenValue={-REVEAL}
      stopLeftSwipe={REVEAL * 1.2}
      stopRightSwipe={-REVEAL * 1.2}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View>
          <RouteListItem doc={item} onAction={onAction} />
        </View>
      )}
      renderHiddenItem={({ item }, rows) => (
        <View aria-hidden style={styles.behind}>
          {SWIPES.map(({ action, title, icon, tone }) => (
            <Pressable
              key={action}
              tabIndex={-1}
              testID={`swipe-${action}`}
              style={[styles.half, styles[action], { backgroundColor: tones[tone].dark }]}
              onPress={() => {
                rows[item.route.id]?.closeRow();
                onAction(action, item);
              }}
            >
              <View style={styles.label}>
                <Icon name={icon} size={22} color={palette.onDark} />
                <Txt kind="tag" color={palette.onDark}>
                  {title}
                </Txt>
              </View>
            </Pressable>
          ))}
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs, gap: space.sm },
  // Inset, so that no colour shows around a closed card's corners.
  behind: { flex: 1, flexDirection: 'row', margin: 1, borderRadius: corner.lg, overflow: 'hidden' },
  half: { flex: 1, justifyContent: 'center' },
  duplicate: { alignItems: 'flex-start' },
  delete: { alignItems: 'flex-end' },
  label: { width: REVEAL, alignItems: 'center', gap: space.xs },
});
