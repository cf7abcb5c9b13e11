import type { ReadRow } from '@multistop/core/import';
import { StyleSheet, View } from 'react-native';
import { tones } from '@/constants/theme';
import { showWindow } from '@/src/services/device/locale';
import { Txt } from '../ui';

export const PREVIEW_ROWS = 10;

/** A row's values as they were understood. */
export function RowSummary({ row, address, point, details, problem }: ReadRow) {
  const { label, notes, customerPhone, serviceMin, windowStart = null, windowEnd = null } = details;
  const facts = [
    `Row ${row}`,
    label,
    showWindow({ windowStart, windowEnd }),
    serviceMin !== undefined && `${serviceMin} min`,
    point && `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`,
    customerPhone,
    notes,
  ];
  return (
    <View testID="import-row" style={styles.row}>
      {!!address && <Txt kind="button">{address}</Txt>}
      <Txt kind="note" numberOfLines={3}>
        {facts.filter(Boolean).join(' · ')}
      </Txt>
      {problem && (
        <Txt kind="label" color={tones.failed.dark}>
          {problem}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
