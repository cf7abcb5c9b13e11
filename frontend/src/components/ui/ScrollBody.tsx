import { useEffect, useRef } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  type ScrollViewProps,
} from 'react-native';
import { space } from '@/constants/theme';

/** Room for a field's message and the pinned footer between the field and the keyboard. */
const CLEARANCE = 200;

/** A scrolling column of cards that brings the focused field above the keyboard. */
export function ScrollBody({ contentContainerStyle, ...rest }: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) {
        scroll.current?.scrollResponderScrollNativeHandleToKeyboard(input, CLEARANCE, true);
      }
    });
    return () => shown.remove();
  }, []);
  return (
    <ScrollView
      ref={scroll}
      style={KEEP_MESSAGES_IN_VIEW}
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

// A browser scrolls a focused field into view by itself, but not the message under it.
const KEEP_MESSAGES_IN_VIEW = Platform.select<object>({ web: { scrollPaddingBlock: 64 } });

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
});
