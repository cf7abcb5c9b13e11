import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { corner, depth, palette, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { noticeExpired } from '@/src/store/notice';
import type { Action } from './Banner';
import { Tap } from './Tap';
import { Txt } from './Txt';

const NOTICE_MS = 4000;

interface Props {
  text: string;
  action?: Action;
}

/** A dark bar that floats over content, so that nothing moves when it comes and goes. */
export function Toast({ text, action }: Props) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="status" style={[styles.toast, !action && styles.passive]}>
      <Txt kind="label" color={palette.onDark} style={styles.text} numberOfLines={3}>
        {text}
      </Txt>
      {action && (
        <Tap onPress={action.onPress} style={styles.action}>
          <Txt kind="button" color={tones.brand.tint}>
            {action.title}
          </Txt>
        </Tap>
      )}
    </View>
  );
}

/** Shows the latest `noticeShown` for a few seconds, on whichever screen is in front. */
export function NoticeToast() {
  const notice = useAppSelector((state) => state.notice);
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  useEffect(() => {
    if (!notice || !focused) return;
    const left = notice.shownAt + NOTICE_MS - Date.now();
    const timer = setTimeout(() => dispatch(noticeExpired()), left);
    return () => clearTimeout(timer);
  }, [notice, focused, dispatch]);
  return notice && focused ? <Toast text={notice.text} /> : null;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    borderRadius: corner.md,
    backgroundColor: palette.ink,
    boxShadow: depth.lifted,
  },
  passive: { pointerEvents: 'none', paddingRight: space.lg },
  text: { flex: 1, paddingVertical: space.sm },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
});
