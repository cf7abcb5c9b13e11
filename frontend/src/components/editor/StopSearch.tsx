import type { FoundPlace, RouteDoc } from '@multistop/core/model';
import { draftFromSearch, stopsLabelled, type StopDraft } from '@multistop/core/route';
import { isSamePoint, type Timetable } from '@multistop/core/schedule';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { palette, space, tones } from '@/constants/theme';
import { useAddressSearch } from '@/src/hooks/useAddressSearch';
import { useKeyboardHeight } from '@/src/hooks/useKeyboardHeight';
import { useAppDispatch } from '@/src/store/hooks';
import { noticeShown } from '@/src/store/notice';
import { SearchField } from '../search/SearchField';
import { SearchResults } from '../search/SearchResults';
import { useLocate } from '../search/useLocate';
import { IconButton, layout } from '../ui';
import { LabelMatches } from './LabelMatches';

interface Props {
  doc: RouteDoc;
  table: Timetable;
  onAdd: (draft: StopDraft) => void;
  /** What the results drop over. Typing doesn't render it again. */
  children: ReactNode;
  /** Floats above everything, under the field. */
  notices: ReactNode;
}

export function StopSearch({ doc, table, onAdd, children, notices }: Props) {
  const dispatch = useAppDispatch();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const keyboardHeight = useKeyboardHeight();
  const search = useAddressSearch(
    text,
    doc.stops[doc.order.stopIds[0] ?? ''] ?? doc.route.start ?? undefined,
  );
  const { locating, locate } = useLocate(onAdd, (problem) => dispatch(noticeShown(problem)));

  const labelled = stopsLabelled(doc, text);

  function pick(place: FoundPlace) {
    onAdd(draftFromSearch(place, text));
    setText('');
    // Ready for the next address, with no tap in between.
    input.current?.focus();
  }

  return (
    <>
      <View style={styles.bar}>
        <SearchField
          ref={input}
          label="Add a stop"
          placeholder="Add a stop: type an address"
          value={text}
          onChangeText={setText}
          search={search}
          onPick={pick}
          whenEmpty={
            <IconButton
              icon="locate-outline"
              label="Add my current location"
              color={tones.brand.dark}
              disabled={locating}
              onPress={locate}
            />
          }
        />
      </View>
      <View style={layout.fill}>
        {children}
        <View style={styles.notices}>{notices}</View>
        {search.state !== 'idle' && (
          <ScrollView
            keyboardShouldPersistTaps="always"
            style={styles.results}
            contentContainerStyle={{ paddingBottom: keyboardHeight }}
          >
            <LabelMatches
              stops={labelled}
              routeId={doc.route.id}
              table={table}
              onOpen={() => setText('')}
            />
            {(labelled.length === 0 || search.places.length > 0) && (
              <SearchResults
                search={search}
                icon="add-circle-outline"
                onPick={pick}
                isOnRoute={(place) => Object.values(doc.stops).some((at) => isSamePoint(at, place))}
              />
            )}
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: palette.card },
  notices: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  results: { ...StyleSheet.absoluteFill, backgroundColor: palette.card },
});
