import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import Papa from 'papaparse';
import { headerScore } from '../columns/headerWords';
import { appendRow, FileRefused, MAX_TITLE_ROWS, type Sheet, type SheetRow } from './sheet';

/** Commas come last and lose ties, since addresses are full of them. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

/** A space before an opening quote would stop it from being one. */
const tighten = (text: string, separator: string) =>
  text.replace(new RegExp(`([${separator}]) +(?="[^"])`, 'g'), '$1');

/** The separator that gives the best header, or else splits the most rows. */
function chooseSeparator(text: string): string {
  const declared = /^"?sep=([\t;|,])/i.exec(text)?.[1];
  if (declared) return declared;
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(tighten(text.slice(0, SAMPLE_LENGTH), delimiter), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
      preview: 2 * MAX_TITLE_ROWS,
    });
    const split = data.filter((cells) => cells.length > 1);
    const header = Math.max(0, ...split.map(headerScore));
    return header + (split.length > data.length / 2 ? 0.5 : 0);
  });
  const best = Math.max(...scores);
  return best === 0 ? ',' : (SEPARATORS[scores.indexOf(best)] ?? ',');
}

export function readDelimited(bytes: Uint8Array): Sheet {
  const text = legacyHookDecode(bytes, detect(bytes) ?? 'utf-8').replace(/\r\r?\n?/g, '\n');
  if (text.includes('\0')) {
    throw new FileRefused("The file isn't text or a workbook. Save it as CSV (UTF-8) or .xlsx.");
  }
  const delimiter = chooseSeparator(text);
  const rows: SheetRow[] = [];
  // A spreadsheet gives the `sep=` line no row.
  const body = tighten(text.replace(/^"?sep=.*\n/i, ''), delimiter);
  let number = 0;
  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number++;
      if (errors.length > 0) {
        throw new FileRefused(
          `Row ${number} has a quotation mark that isn't closed, so the rows after it can't be told apart. Remove it or close it.`,
        );
      }
      appendRow(rows, { number, cells: data });
    },
  });
  return { rows, delimited: true };
}
