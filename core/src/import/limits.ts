import { MAX_IMPORT_ROWS } from '../model';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
export const MAX_COLUMNS = 500;

/** How many filled rows a title and the headings may take. */
export const HEAD_ROWS = 30;
export const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + HEAD_ROWS;

/** The whole file can't be used. The message is for the driver: the cause, then the way out. */
export class FileRefusal extends Error {}

export function requireSmallFile(bytes: number) {
  if (bytes > MAX_FILE_BYTES) {
    throw new FileRefusal('This file is over 5 MB. Save only the stops to a new file.');
  }
}

export const tooManyRows = () =>
  new FileRefusal('This file has more than 2,000 rows. Split it and import each part.');

export const tooManyColumns = () =>
  new FileRefusal(`This file has more than ${MAX_COLUMNS} columns. Delete those you don't need.`);

export const wrongKind = (kind: string) =>
  new FileRefusal(`This is ${kind}, which can't be imported. Save it as .xlsx or .csv.`);

export const damagedWorkbook = () =>
  new FileRefusal('This workbook is damaged or incomplete. Save or download it again.');
