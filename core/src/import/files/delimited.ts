import Papa from 'papaparse';
import { countHeadings } from '../columns/headings';
import { decodeText } from './decodeText';
import {
  appendRow,
  FileRefused,
  MAX_TITLE_ROWS,
  wrongKind,
  type Sheet,
  type SheetRow,
} from './sheet';

/** Commas come last and lose ties, since addresses are full of them. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

/** A space before an opening quote would stop it from being one. */
const tighten = (text: string, separator: string) =>
  text.replace(new RegExp(`(^|[${separator}]) +(?="[^"])`, 'gm'), '$1');

/** The separator that gives the best header, or else splits the most rows. */
function chooseSeparator(text: string): string {
  const declared = /^"?sep=([\t;|,])/i.exec(text)?.[1];
  if (declared) return declared;
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(tighten(sample, delimiter), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
      preview: 2 * MAX_TITLE_ROWS,
    });
    const split = data.filter((cells) => cells.length > 1);
    const header = Math.max(0, ...split.map(countHeadings));
    return header + (split.length > data.length / 2 ? 0.5 : 0);
  });
  const best = Math.max(...scores);
  return best === 0 ? ',' : (SEPARATORS[scores.indexOf(best)] ?? ',');
}

function accentedWords(text: string): string[] {
  const first = text.search(/[^\0-~]/);
  const words = text.slice(Math.max(0, first - 20), first + SAMPLE_LENGTH).split(/[\s,;|"]+/);
  const accented = new Set(words.filter((word) => /[^\0-~]/.test(word)));
  return [...accented].slice(0, 5).map((word) => word.slice(0, 30));
}

export function readDelimited(bytes: Uint8Array): Sheet {
  const decoded = decodeText(bytes);
  const text = decoded.text.replace(/\r\r?\n|\r/g, '\n');
  if (text.includes('\0')) throw wrongKind('neither text nor a workbook');
  if (/^\s*(<[!?a-z]|\[\s*[[{]|\{\s*["\\])/i.test(text)) throw wrongKind('a document, not a table');
  const delimiter = chooseSeparator(text);
  const rows: SheetRow[] = [];
  // A spreadsheet gives the `sep=` line no row.
  const body = tighten(text.replace(/^"?sep=.*\n/i, ''), delimiter);
  let number = 0;
  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    // Fast mode splits every line before the first can be refused.
    fastMode: false,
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
  return {
    rows,
    merges: [],
    delimited: true,
    doubtfulWords: decoded.isUnicode ? [] : accentedWords(text),
  };
}
