import {
  columnTitle,
  shownText,
  type ReadRow,
  type SheetRow,
  type Table,
} from '@multistop/core/import';
import { useState } from 'react';
import { Banner, Button, Field, ModalSheet } from '../ui';

interface Props {
  table: Table;
  failed: ReadRow;
  read: (row: SheetRow) => ReadRow;
  onCorrected: (row: ReadRow) => void;
  onClose: () => void;
}

/** Lets the driver retype the cells that couldn't be understood. */
export function CorrectCellsSheet({ table, failed, read, onCorrected, onClose }: Props) {
  const [cells, setCells] = useState(() => {
    const saved = table.rows.find(({ number }) => number === failed.row)?.cells ?? [];
    // What the driver sees is what is read, so a cell that they leave alone becomes its text too.
    return table.headers.map((_, at) =>
      failed.badColumns?.includes(at) ? shownText(saved[at]) : saved[at],
    );
  });
  const [{ problem, badColumns = [] }, setTrouble] = useState(failed);

  function save() {
    const row = read({ number: failed.row, cells });
    if (row.badColumns)
      setTrouble({ ...row, badColumns: [...new Set([...badColumns, ...row.badColumns])] });
    else onCorrected(row);
  }

  return (
    <ModalSheet title={`Row ${failed.row}`} onClose={onClose}>
      <Banner tone="failed" text={problem ?? ''} />
      {[...badColumns]
        .sort((a, b) => a - b)
        .map((column) => (
          <Field
            key={column}
            label={columnTitle(table, column)}
            value={typeof cells[column] === 'string' ? cells[column] : shownText(cells[column])}
            autoCorrect={false}
            onChangeText={(text) =>
              setCells(cells.map((cell, at) => (at === column ? text : cell)))
            }
            onSubmitEditing={save}
          />
        ))}
      <Button title="Save" onPress={save} />
      <Button title="Cancel" look="outlined" tone="quiet" onPress={onClose} />
    </ModalSheet>
  );
}
