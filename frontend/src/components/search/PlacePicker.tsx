import type { FoundPlace, Point } from '@multistop/core/model';
import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '@/constants/theme';
import { useAddressSearch } from '@/src/hooks/useAddressSearch';
import { useKeyboardHeight } from '@/src/hooks/useKeyboardHeight';
import { Button, IconButton, layout, Txt } from '../ui';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useDemoHint } from './useDemoHint';
import { useLocate } from './useLocate';

interface Props {
  title: string;
  initialText?: string;
  near?: Point;
  onPick: (place: FoundPlace) => void;
  onClose: () => void;
}

/** A full-screen search for one place. Mount it to show it. */
export function PlacePicker({ title, initialText = '', near, onPick, onClose }: Props) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [text, setText] = useState(initialText);
  const [problem, setProblem] = useState<string>();
  const search = useAddressSearch(text, near);
  const demoHint = useDemoHint();
  const { locating, locate } = useLocate(
    (place) => onPick({ ...place, precision: 'address' }),
    setProblem,
  );
  return (
    <Modal aria-label={title} onRequestClose={onClose} statusBarTranslucent>
      <View style={[styles.page, { paddingTop: insets.top + space.xs }]}>
        <View style={styles.top}>
          <View style={layout.row}>
            <Txt kind="subheading" role="heading" style={layout.fill}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <SearchField
            autoFocus
            label="Address"
            placeholder="Search for an address"
            value={text}
            onChangeText={setText}
            search={search}
            onPick={onPick}
            error={text ? undefined : problem}
            hint={text ? undefined : demoHint}
          />
          {!text && (
            <Button
              look="outlined"
              icon="locate-outline"
              title="Use my current location"
              busy={locating}
              onPress={locate}
            />
          )}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={{ paddingBottom: keyboardHeight + insets.bottom }}
        >
          <SearchResults search={search} icon="location-outline" onPick={onPick} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.card },
  top: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
});
