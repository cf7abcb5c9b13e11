import { MAX_TERRITORY_CORNERS, type Point, type Stop } from '@multistop/core/model';
import { addCorner, type Outline } from '@multistop/core/territory';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { RouteMap, type MapPin } from '../map';
import { IconButton, layout, Pill } from '../ui';

interface Props {
  stops: Stop[];
  outside: ReadonlySet<Stop>;
  outline: Outline;
  /** The map moves to show a territory when this changes. */
  territoryId: string;
  onChange: (outline: Outline) => void;
}

export function OutlineMap({ stops, outside, outline, territoryId, onChange }: Props) {
  const pins = useMemo(
    () =>
      stops.map((stop): MapPin => {
        const { id, lat, lon } = stop;
        return { id, lat, lon, label: '', tone: outside.has(stop) ? 'quiet' : 'brand' };
      }),
    [stops, outside],
  );
  const tap = ({ lat, lon }: Point) => onChange(addCorner(outline, [lon, lat]));
  const none = outline.length === 0;
  const [cleared, setCleared] = useState<{ territoryId: string; outline: Outline }>();
  const restorable = cleared?.territoryId === territoryId ? cleared.outline : undefined;
  function clear() {
    setCleared({ territoryId, outline });
    onChange([]);
  }
  function undo() {
    if (!none) return onChange(outline.slice(0, -1));
    setCleared(undefined);
    onChange(restorable ?? []);
  }
  return (
    <View style={layout.fill}>
      <RouteMap
        showCorners
        pins={pins}
        polygon={outline}
        framed={[...stops, ...outline.map(([lon, lat]) => ({ lat, lon }))]}
        frameKey={territoryId}
        onPress={tap}
        onPinPress={(id) => stops.filter((stop) => stop.id === id).forEach(tap)}
      />
      <View style={styles.hint}>
        <Pill
          tone="brand"
          label={
            none
              ? 'Tap the map to add corners'
              : `${outline.length} of ${MAX_TERRITORY_CORNERS} corners`
          }
        />
      </View>
      <View style={[layout.row, styles.tools]}>
        <IconButton
          floating
          icon="arrow-undo-outline"
          label={none ? 'Undo clearing' : 'Undo last corner'}
          disabled={none && !restorable}
          onPress={undo}
        />
        <IconButton
          floating
          icon="backspace-outline"
          label="Clear corners"
          disabled={none}
          onPress={clear}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: space.sm, alignSelf: 'center', pointerEvents: 'none' },
  tools: { position: 'absolute', right: space.md, bottom: space.xl },
});
