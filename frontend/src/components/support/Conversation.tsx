import type { ThreadMessage } from '@multistop/core/sync';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { showLongDate } from '@/src/services/device/locale';
import { Txt } from '../ui';
import { MessageBubble } from './MessageBubble';

interface Props {
  thread: ThreadMessage[];
  onRetry: () => void;
}

/** Inverted, so that it opens on the newest message and stays there when the keyboard comes up. */
export function Conversation({ thread, onRetry }: Props) {
  const list = useRef<FlatList<ThreadMessage>>(null);
  const newestFirst = useMemo(() => [...thread].reverse(), [thread]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [thread.length]);

  return (
    <FlatList
      ref={list}
      inverted
      data={newestFirst}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => {
        const day = showLongDate(item.sentAt);
        const earlier = newestFirst[index + 1];
        return (
          <View>
            {(!earlier || showLongDate(earlier.sentAt) !== day) && (
              <Txt kind="caption" center style={styles.day}>
                {day}
              </Txt>
            )}
            <MessageBubble message={item} onRetry={onRetry} />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  day: { paddingVertical: space.md },
});
