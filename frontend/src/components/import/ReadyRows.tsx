import type { ReadRow } from '@multistop/core/import';
import { showCount } from '@/src/services/device/locale';
import { Card, Txt } from '../ui';
import { PREVIEW_ROWS, RowSummary } from './RowSummary';

/** What the Add button will put in the route. */
export function ReadyRows({ routeName, rows }: { routeName: string; rows: ReadRow[] }) {
  const unlisted = rows.length - PREVIEW_ROWS;
  return (
    <Card title={`To add to “${routeName}”`} testID="ready-rows">
      {rows.slice(0, PREVIEW_ROWS).map((row) => (
        <RowSummary key={row.row} {...row} point={row.address ? undefined : row.point} />
      ))}
      {unlisted > 0 && <Txt kind="note">And {showCount(unlisted, 'more stop')}.</Txt>}
    </Card>
  );
}
