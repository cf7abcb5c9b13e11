import SSF from 'ssf';
import { openArchive, type Archive, type Attributes } from './archive';
import {
  appendRow,
  FileRefused,
  isBlank,
  MAX_COLUMNS,
  tooManyColumns,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';

/** Control characters are written as `_x000D_`. */
const unescape = (text: string) =>
  text.replace(/_x([0-9a-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** The paths of a part's relations, by id and by the last word of their type. */
async function relationsOf(archive: Archive, path: string) {
  const cut = path.lastIndexOf('/') + 1;
  const folder = path.slice(0, cut);
  const paths = new Map<string | undefined, string>();
  await archive.visit(`${folder}_rels/${path.slice(cut)}.rels`, {
    open(_name, { Id, Type = '', Target }) {
      if (!Target) return;
      const target = Target.startsWith('/') ? Target.slice(1) : folder + Target;
      paths.set(Id, target).set(Type.split('/').pop(), target);
    },
  });
  return paths;
}

/** Joins the runs of one rich string, without its phonetic hints. */
function stringBuilder() {
  let text = '';
  let phonetic = false;
  return {
    open: (name: string) => void (phonetic ||= name === 'rPh'),
    close(name: string, content: string) {
      if (name === 'rPh') phonetic = false;
      else if (name === 't' && !phonetic) text += content;
    },
    take() {
      const whole = unescape(text);
      text = '';
      return whole;
    },
  };
}

async function readSharedStrings(archive: Archive, path = '') {
  const strings: string[] = [];
  const string = stringBuilder();
  await archive.visit(path, {
    open: string.open,
    close: (name, text) => (name === 'si' ? strings.push(string.take()) : string.close(name, text)),
  });
  return strings;
}

/** Each cell style's number format. */
async function readFormats(archive: Archive, path = '') {
  const codes: Attributes = { ...SSF.get_table() };
  const formats: string[] = [];
  let section = '';
  await archive.visit(path, {
    open(name, { numFmtId = '0', formatCode }) {
      if (['numFmts', 'cellXfs', 'cellStyleXfs', 'dxfs'].includes(name)) section = name;
      else if (name === 'numFmt' && section === 'numFmts') codes[numFmtId] = formatCode;
      else if (name === 'xf' && section === 'cellXfs') formats.push(codes[numFmtId] ?? 'General');
    },
  });
  return formats;
}

function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) {
    column = column * 26 + reference.charCodeAt(at) - 64;
  }
  return column - 1;
}

async function readRows(archive: Archive, path: string, strings: string[], formats: string[]) {
  const rows: SheetRow[] = [];
  const inline = stringBuilder();
  let row: SheetRow = { number: 0, cells: [] };
  let column = -1;
  let cell: Attributes = {};
  let value = '';

  function finishedCell(): Cell {
    const { t: type = 'n', s: style = 0 } = cell;
    const inlineText = inline.take();
    if (value === '') return inlineText || undefined;
    if (type === 's') return strings[Number(value)];
    if (type === 'b') return value === '1' || value === 'true';
    if (type !== 'n' || Number.isNaN(Number(value))) return unescape(value);
    return { number: Number(value), format: formats[Number(style)] ?? 'General' };
  }

  const exists = await archive.visit(path, {
    open(name, attributes) {
      if (name === 'c') {
        [cell, value] = [attributes, ''];
        column = attributes.r ? columnOf(attributes.r) : column + 1;
      } else if (name === 'row') {
        row = { number: Number(attributes.r) || row.number + 1, cells: [] };
        column = -1;
      } else inline.open(name);
    },
    close(name, text) {
      if (name === 'v') value = text;
      else if (name === 'row') appendRow(rows, row);
      else if (name !== 'c') inline.close(name, text);
      else {
        const content = finishedCell();
        if (column < MAX_COLUMNS && content !== undefined) row.cells[column] = content;
        else if (!isBlank(content)) throw tooManyColumns();
      }
    },
  });
  if (!exists) throw new FileRefused('The workbook has no visible sheet.');
  return rows;
}

/** The first visible sheet of an `.xlsx` file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet> {
  const archive = await openArchive(bytes);
  const book = (await relationsOf(archive, '')).get('officeDocument');
  if (!book?.endsWith('.xml')) {
    throw new FileRefused("The file isn't an .xlsx workbook. Save it as .xlsx or CSV.");
  }
  const related = await relationsOf(archive, book);
  let sheetId: string | undefined;
  await archive.visit(book, {
    open(name, { state = 'visible', ...attributes }) {
      if (name !== 'sheet' || state !== 'visible') return;
      sheetId ??= Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
    },
  });
  const strings = await readSharedStrings(archive, related.get('sharedStrings'));
  const formats = await readFormats(archive, related.get('styles'));
  const rows = await readRows(archive, related.get(sheetId) ?? '', strings, formats);
  return { rows, delimited: false };
}
