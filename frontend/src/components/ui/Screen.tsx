import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '@/constants/theme';
import { useAppSelector } from '@/src/store/hooks';
import { Banner } from './Banner';
import { NoticeToast } from './Toast';

interface Props {
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  /** For a screen that places its own notices and keeps its own field clear of the keyboard. */
  selfManaged?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, inTabs, selfManaged, children }: Props) {
  const insets = useSafeAreaInsets();
  const bottom = inTabs ? 0 : insets.bottom;
  const saveFailed = useAppSelector((state) => state.device.saveFailed);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" enabled={!selfManaged} style={styles.page}>
      {header}
      {saveFailed && (
        <Banner
          tone="failed"
          text="Your latest changes aren't saved on this phone. Free some storage and keep the app open; it keeps trying."
          style={styles.saveFailed}
        />
      )}
      <View style={[styles.body, !footer && { marginBottom: bottom }]}>
        {children}
        {!selfManaged && (
          <View style={styles.notices}>
            <NoticeToast />
          </View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  saveFailed: { borderRadius: 0 },
  notices: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    pointerEvents: 'none',
  },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
