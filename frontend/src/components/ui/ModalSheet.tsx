import { Overlay } from '@rneui/themed';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, palette, space, type Tone } from '@/constants/theme';
import { Button } from './Button';
import { Txt } from './Txt';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog at the bottom of the screen, within reach of one thumb. Mount it to show it. */
export function ModalSheet({ title, onClose, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      isVisible
      aria-label={title}
      onBackdropPress={onClose}
      pressableProps={{ accessible: false, tabIndex: -1 }}
      backdropStyle={styles.backdrop}
      overlayStyle={styles.sheet}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: space.lg + bottom }]}
      >
        <Txt kind="subheading" role="heading" aria-level={2}>
          {title}
        </Txt>
        {children}
      </ScrollView>
    </Overlay>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  tone?: Tone;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  cancel = 'Cancel',
  tone = 'failed',
  onConfirm,
  onClose,
}: ConfirmProps) {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <Txt>{message}</Txt>
      <Button title={confirm} tone={tone} onPress={onConfirm} />
      <Button title={cancel} look="outlined" tone="quiet" onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.backdrop },
  sheet: {
    marginTop: 'auto',
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    padding: 0,
    borderRadius: 0,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: palette.card,
  },
  content: { paddingHorizontal: space.lg, paddingTop: space.xl, gap: space.md },
});
