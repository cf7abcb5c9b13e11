import {
  assignRole,
  columnTitle,
  locatesStops,
  readStops,
  ROLE_NAMES,
  shownText,
  type Mapping,
  type Role,
  type RouteTiming,
} from '@multistop/core/import';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, tones } from '@/constants/theme';
import { showCount } from '@/src/services/device/locale';
import type { StopListFile } from '@/src/services/files/pickStopList';
import { Banner, Button, Card, Icon, layout, ModalSheet, PressRow, Txt } from '../ui';
import { ImportFrame } from './ImportFrame';
import { PREVIEW_ROWS, RowSummary } from './RowSummary';

const CHOICES = [undefined, ...(Object.keys(ROLE_NAMES) as Role[])];
const nameOf = (role: Role | undefined) => (role ? ROLE_NAMES[role] : 'Not imported');

interface Props {
  file: StopListFile;
  route: RouteTiming;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function ColumnsStep({ file, route, mapping, onChange, onBack, onContinue }: Props) {
  const { table } = file;
  const [choosing, setChoosing] = useState<number | null>(null);
  const firstRows = table.rows.slice(0, PREVIEW_ROWS);
  const titleOf = (column: number) => columnTitle(table, column);
  const ready = locatesStops(mapping);
  return (
    <ImportFrame
      step={2}
      footer={
        <>
          {!ready && <Banner tone="caution" text="Choose which column holds the address." />}
          <View style={layout.row}>
            <Button look="outlined" title="Other file" style={layout.fill} onPress={onBack} />
            <Button title="Continue" style={layout.fill} disabled={!ready} onPress={onContinue} />
          </View>
        </>
      }
    >
      {table.doubtfulWords.length > 0 && (
        <Banner
          tone="caution"
          text={`This file doesn't name its encoding, so check these letters: ${table.doubtfulWords.join(', ')}. If they are wrong, save it as CSV UTF-8 or .xlsx.`}
        />
      )}
      <Card title={`${file.name}: ${showCount(table.rows.length, 'row')}`}>
        {mapping.map((role, column) => (
          <PressRow
            key={column}
            aria-label={`${titleOf(column)}: ${nameOf(role)}`}
            style={styles.flush}
            onPress={() => setChoosing(column)}
          >
            <View style={layout.fill}>
              <Txt kind="label" numberOfLines={1}>
                {titleOf(column)}
              </Txt>
              <Txt kind="caption" numberOfLines={1}>
                {firstRows.map(({ cells }) => shownText(cells[column])).find(Boolean)}
              </Txt>
            </View>
            <Txt kind="button" color={role ? tones.brand.dark : palette.supporting}>
              {nameOf(role)}
            </Txt>
            <Icon name="chevron-down" size={16} />
          </PressRow>
        ))}
      </Card>
      {ready && (
        <Card title="Preview">
          {readStops({ ...table, rows: firstRows }, mapping, route).map((row) => (
            <RowSummary key={row.row} {...row} />
          ))}
        </Card>
      )}
      {choosing !== null && (
        <ModalSheet title={`What is in “${titleOf(choosing)}”?`} onClose={() => setChoosing(null)}>
          <View role="radiogroup">
            {CHOICES.map((role) => (
              <PressRow
                key={nameOf(role)}
                role="radio"
                aria-checked={role === mapping[choosing]}
                style={styles.flush}
                onPress={() => {
                  onChange(assignRole(mapping, choosing, role));
                  setChoosing(null);
                }}
              >
                <Icon
                  name={role === mapping[choosing] ? 'radio-button-on' : 'radio-button-off'}
                  color={tones.brand.dark}
                />
                <Txt>{nameOf(role)}</Txt>
              </PressRow>
            ))}
          </View>
        </ModalSheet>
      )}
    </ImportFrame>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0, paddingVertical: 0 } });
