import type { Place, Point } from '@multistop/core/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/constants/theme';
import { PlacePicker } from '../search/PlacePicker';
import { fieldBox, FieldFrame, Icon, IconButton, layout, PressRow, Txt } from '../ui';

interface Props {
  label: string;
  placeholder: string;
  value: Place | null;
  onChange: (place: Place | null) => void;
  near?: Point;
  optional?: boolean;
}

export function PlaceField({ label, placeholder, value, onChange, near, optional }: Props) {
  const [picking, setPicking] = useState(false);
  const shown = value?.address ?? placeholder;
  return (
    <FieldFrame label={label}>
      <View style={styles.box}>
        <PressRow
          aria-label={`${label}: ${shown}`}
          onPress={() => setPicking(true)}
          style={styles.value}
        >
          <Icon name="location-outline" />
          <Txt color={value ? palette.ink : palette.supporting} style={layout.fill}>
            {shown}
          </Txt>
        </PressRow>
        {optional && value && (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} />
        )}
        {picking && (
          <PlacePicker
            title={label}
            near={near}
            onClose={() => setPicking(false)}
            onPick={({ address, lat, lon }) => {
              onChange({ address, lat, lon });
              setPicking(false);
            }}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  value: { flex: 1, gap: space.sm, paddingHorizontal: space.md },
});
