import {
  appendRow,
  damagedFile,
  isBlank,
  MAX_COLUMNS,
  NO_RESULT,
  tooManyColumns,
  type Cell,
  type Merge,
  type Sheet,
  type SheetRow,
} from '../sheet';
import { GENERAL, type NumberFormat } from './numberFormats';
import { textCollector } from './strings';
import { walkXml, type Attributes } from './xml';

const LAST_ROW = 1_048_576;

export function readWorksheet(xml: string, strings: string[], formats: NumberFormat[]): Sheet {
  const rows: SheetRow[] = [];
  const merges: Merge[] = [];
  const collector = textCollector();
  let row: SheetRow = { number: 0, cells: [] };
  let column = -1;
  let cell: Attributes = {};
  let awaitsResult = false;

  function valueOf(text: string): Cell {
    if (text === '') return awaitsResult ? NO_RESULT : undefined;
    const { t: type = 'n', s: style = 0 } = cell;
    if (type === 'b') return text === '1' || text === 'true';
    if (type === 'n' && Number.isFinite(Number(text))) {
      const { format, isTime } = formats[Number(style)] ?? GENERAL;
      return { number: Number(text), format, isTime };
    }
    if (type !== 's') return text;
    const shared = strings[Number(text)];
    if (shared === undefined) throw damagedFile();
    return shared;
  }

  walkXml(xml, {
    text: collector.add,
    open(name, attributes) {
      collector.open(name);
      if (name === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
        awaitsResult = false;
      } else if (name === 'f') {
        awaitsResult = true;
      } else if (name === 'v' && cell.t === 'str') {
        // An empty text result is still a result.
        awaitsResult = false;
      } else if (name === 'row') {
        row = { number: Number(attributes().r ?? row.number + 1), cells: [] };
        if (!Number.isInteger(row.number) || row.number < 1 || row.number > LAST_ROW) {
          throw damagedFile();
        }
        column = -1;
      } else if (name === 'mergeCell') {
        const [, letters, top, bottom] =
          /^([A-Z]+)(\d+):\1(\d+)$/.exec(attributes().ref ?? '') ?? [];
        if (letters) merges.push({ column: columnOf(letters), top: +top!, bottom: +bottom! });
      }
    },
    close(name) {
      collector.close(name);
      if (name === 'c') {
        const value = valueOf(collector.take());
        if (column < MAX_COLUMNS && value !== undefined) row.cells[column] = value;
        else if (!isBlank(value)) throw tooManyColumns();
      } else if (name === 'row') {
        appendRow(rows, row);
      }
    },
  });
  return { rows, merges, delimited: false };
}

/** 0 for `A1`, 27 for `AB9`. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) {
    column = column * 26 + (reference.charCodeAt(at) & 31);
  }
  if (column === 0) throw damagedFile();
  return column - 1;
}
