import { fixRow, NOT_CHECKED, type ReadRow } from '@multistop/core/import';
import type { Route } from '@multistop/core/model';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { usePages } from '@/src/hooks/usePages';
import { showCount } from '@/src/services/device/locale';
import { useAppDispatch } from '@/src/store/hooks';
import { noticeShown } from '@/src/store/notice';
import { PlacePicker } from '../search/PlacePicker';
import { MoreRow } from '../stops/MoreRow';
import { Banner, Button, Card, layout, LeaveGuard, ProgressBar, Txt } from '../ui';
import { ImportFrame } from './ImportFrame';
import { RowSummary } from './RowSummary';
import { useImportRun } from './useImportRun';

interface Props {
  route: Route;
  fileName: string;
  read: ReadRow[];
  onBack: () => void;
}

export function ReviewStep({ route, fileName, read, onBack }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { rows, progress, retry, accept, replaceRow, addStops } = useImportRun(
    route.id,
    fileName,
    read,
  );
  const [skipped, setSkipped] = useState<ReadRow[]>([]);
  const [fixing, setFixing] = useState<ReadRow | null>(null);
  const mayLeave = useRef(false);

  const failed = rows.filter((row) => row.problem);
  const ready = rows.length - failed.length;
  const unchecked = failed.filter((row) => row.problem === NOT_CHECKED).length;
  const { shown, remaining, showMore } = usePages(failed.filter((row) => !skipped.includes(row)));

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
            title={`Add ${showCount(ready, 'stop')}`}
            disabled={ready === 0}
            style={layout.fill}
            onPress={add}
          />
        </View>
      }
    >
      {ready > 0 && (
        <Banner tone="done" text={`${ready} of ${showCount(rows.length, 'row')} ready to add.`} />
      )}
      {unchecked > 0 && (
        <Banner
          tone="caution"
          text={`Couldn't check ${showCount(unchecked, 'row')}. Try again when you have signal.`}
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
              title={row.badCell ? 'Add as shown' : 'Fix'}
              aria-label={`${row.badCell ? 'Add as shown' : 'Fix'} row ${row.row}`}
              onPress={() => (row.badCell ? accept(row) : setFixing(row))}
            />
            <Button
              {...HALF}
              tone="quiet"
              title="Skip"
              aria-label={`Skip row ${row.row}`}
              onPress={() => setSkipped([...skipped, row])}
            />
          </View>
        </Card>
      ))}
      <MoreRow remaining={remaining} onPress={showMore} />
      {fixing && (
        <PlacePicker
          title={`Row ${fixing.row}`}
          initialText={fixing.address}
          near={route.start ?? undefined}
          onClose={() => setFixing(null)}
          onPick={(place) => {
            replaceRow(fixRow(fixing, place));
            setFixing(null);
          }}
        />
      )}
      <LeaveGuard unsaved={ready > 0} mayLeave={mayLeave} />
    </ImportFrame>
  );
}

const HALF = { look: 'outlined', size: 'small', style: layout.fill } as const;
