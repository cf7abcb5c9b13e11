import {
  fixRow,
  isUnchecked,
  readCorrected,
  type Mapping,
  type ReadRow,
} from '@multistop/core/import';
import type { Route } from '@multistop/core/model';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { usePages } from '@/src/hooks/usePages';
import { showCount } from '@/src/services/device/locale';
import type { StopListFile } from '@/src/services/files/pickStopList';
import { useAppDispatch } from '@/src/store/hooks';
import { noticeShown } from '@/src/store/notice';
import { PlacePicker } from '../search/PlacePicker';
import { MoreRow } from '../stops/MoreRow';
import { Banner, Button, Card, layout, LeaveGuard, ProgressBar, Txt } from '../ui';
import { CorrectCellsSheet } from './CorrectCellsSheet';
import { ImportFrame } from './ImportFrame';
import { ReadyRows } from './ReadyRows';
import { RowSummary } from './RowSummary';
import { useImportRun } from './useImportRun';

interface Props {
  route: Route;
  jobId: string;
  file: StopListFile;
  mapping: Mapping;
  read: ReadRow[];
  onBack: () => void;
}

export function ReviewStep({ route, jobId, file, mapping, read, onBack }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { rows, progress, refusal, retry, replaceRow, addStops } = useImportRun(
    route.id,
    jobId,
    file.name,
    read,
  );
  const [fixing, setFixing] = useState<ReadRow | null>(null);
  const mayLeave = useRef(false);

  const failed = rows.filter((row) => row.problem);
  const ready = rows.filter((row) => !row.problem);
  const unchecked = failed.filter(isUnchecked).length;
  const { shown, remaining, showMore } = usePages(failed.filter((row) => !row.skipped));

  function finishFixing(row: ReadRow) {
    setFixing(null);
    replaceRow(row);
  }

  function add() {
    const added = mayLeave.current ? null : addStops();
    if (added === null) return;
    const leftOut = failed.length > 0 ? `, left out ${showCount(failed.length, 'row')}` : '';
    dispatch(noticeShown(`Added ${showCount(added, 'stop')}${leftOut}`));
    mayLeave.current = true;
    navigation.goBack();
  }

  if (progress !== null) {
    return (
      <ImportFrame step={3} footer={<Button look="outlined" title="Cancel" onPress={onBack} />}>
        <Card title="Finding the addresses">
          <ProgressBar label="Addresses found" fraction={progress} />
        </Card>
      </ImportFrame>
    );
  }
  return (
    <ImportFrame
      step={3}
      footer={
        <View style={layout.row}>
          <Button look="outlined" title="Columns" onPress={onBack} />
          <Button
            title={`Add ${showCount(ready.length, 'stop')}`}
            disabled={ready.length === 0}
            style={layout.fill}
            onPress={add}
          />
        </View>
      }
    >
      {ready.length > 0 && (
        <Banner
          tone="done"
          text={`${ready.length} of ${showCount(rows.length, 'row')} ready to add.`}
        />
      )}
      {unchecked > 0 && (
        <Banner
          tone="caution"
          text={`Couldn't check ${showCount(unchecked, 'row')}. ${refusal ?? 'Try again when you have signal.'}`}
          action={{ title: 'Retry', onPress: retry }}
        />
      )}
      {failed.length > 0 && <Txt kind="note">Rows that you don’t fix are left out.</Txt>}
      {shown.map((row) => (
        <Card key={row.row} testID="failed-row">
          <RowSummary {...row} />
          <View style={layout.row}>
            <Button
              {...HALF}
              title="Fix"
              aria-label={`Fix row ${row.row}`}
              onPress={() => setFixing(row)}
            />
            <Button
              {...HALF}
              tone="quiet"
              title="Skip"
              aria-label={`Skip row ${row.row}`}
              onPress={() => replaceRow({ ...row, skipped: true })}
            />
          </View>
        </Card>
      ))}
      <MoreRow remaining={remaining} onPress={showMore} />
      {ready.length > 0 && <ReadyRows routeName={route.name} rows={ready} />}
      {fixing?.badColumns && (
        <CorrectCellsSheet
          table={file.table}
          failed={fixing}
          read={(row) => readCorrected(file.table, mapping, route, row)}
          onCorrected={finishFixing}
          onClose={() => setFixing(null)}
        />
      )}
      {fixing && !fixing.badColumns && (
        <PlacePicker
          title={`Row ${fixing.row}`}
          initialText={fixing.address}
          near={route.start ?? undefined}
          onClose={() => setFixing(null)}
          onPick={(place) => finishFixing(fixRow(fixing, place))}
        />
      )}
      <LeaveGuard unsaved={ready.length > 0} mayLeave={mayLeave} />
    </ImportFrame>
  );
}

const HALF = { look: 'outlined', size: 'small', style: layout.fill } as const;
