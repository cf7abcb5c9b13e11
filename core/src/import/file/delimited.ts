import Papa from 'papaparse';
import { countHeadings } from '../columns/headings';
import {
  FileRefusal,
  HEAD_ROWS,
  MAX_COLUMNS,
  MAX_SHEET_ROWS,
  tooManyColumns,
  tooManyRows,
  wrongKind,
} from '../limits';
import type { Row, Sheet } from '../sheet';
import { decodeText } from './decodeText';

/** The comma is last because it loses ties: addresses and decimals are full of commas. */
const SEPARATORS = ['\t', ';', '|', ','];
/** For a list with one column, whose commas belong to the addresses. */
const NO_SEPARATOR = '\x1f';
/** Excel obeys this line and doesn't count it as a row. */
const DECLARED_SEPARATOR = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_LENGTH = 20_000;

export function readDelimited(bytes: Uint8Array): Sheet {
  const whole = readText(bytes);
  const declared = DECLARED_SEPARATOR.exec(whole);
  const text = whole.slice(declared?.[0].length);
  const separator = declared?.[1] ?? chooseSeparator(text.trimStart().slice(0, SAMPLE_LENGTH));

  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(closeUpQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    // Fast mode splits every line before the first can be refused.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      number++;
      if (errors.length > 0) {
        throw new FileRefusal(
          `Row ${number} has a quotation mark (") that isn't closed at the end of its cell. Correct it and choose the file again.`,
        );
      }
      if (!cells.some(hasText)) return;
      if (cells.length > MAX_COLUMNS && cells.slice(MAX_COLUMNS).some(hasText)) {
        throw tooManyColumns();
      }
      if (rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) }) > MAX_SHEET_ROWS) {
        throw tooManyRows();
      }
    },
  });
  return { rows, merges: [], separator };
}

const hasText = (cell: string) => cell.trim() !== '';

function readText(bytes: Uint8Array): string {
  const text = decodeText(bytes)
    .replace(/\r+\n|\r/g, '\n')
    .replace(/[\ufeff\u200b\u202a-\u202e]|\x1a\n?$/g, '');
  if (/[\0-\x08]/.test(text)) throw wrongKind('neither a text file nor a workbook');
  if (/^\s*(<[!?a-z]|\[\s*[[{]|\{\s*["\\])/i.test(text)) throw wrongKind('a document, not a table');
  return text;
}

/** People type `a, "b, c"`, but a quote opens a cell only straight after the separator. */
function closeUpQuotes(text: string, separator: string): string {
  if (!SEPARATORS.includes(separator)) return text;
  return text.replace(new RegExp(`(^|[${separator}]) +"(?!")`, 'gm'), '$1"');
}

/** The separator that reveals the most headings, or else the one that splits the most rows. */
function chooseSeparator(sample: string): string {
  const readings = SEPARATORS.map((separator) => {
    const rows = Papa.parse<string[]>(sample, { delimiter: separator, newline: '\n' })
      .data.filter((cells) => cells.some(hasText))
      .slice(0, HEAD_ROWS);
    const split = rows.filter((cells) => cells.length > 1);
    const headings = Math.max(0, ...split.map(countHeadings));
    return { separator, rows, split, headings };
  });
  const best = readings.reduce((a, b) =>
    (b.headings - a.headings || b.split.length - a.split.length) > 0 ? b : a,
  );
  if (best.headings > 0) return best.separator;

  const [lead] = best.rows.filter((cells) => cells.length > 1 || countHeadings(cells) > 0);
  const isProse = (cells: string[]) => cells.slice(1).every((cell) => cell.startsWith(' '));
  const isOneColumn =
    lead?.length === 1 ||
    best.split.length * 2 < best.rows.length ||
    (best.separator === ',' && best.split.every(isProse));
  return isOneColumn ? NO_SEPARATOR : best.separator;
}
