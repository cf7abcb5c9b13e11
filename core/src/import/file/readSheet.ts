import { FileRefusal, requireSmallFile, wrongKind } from '../limits';
import type { Sheet } from '../sheet';
import { readDelimited } from './delimited';
import { readWorkbook } from './xlsx/workbook';

/** Reads a file's cells. Its content decides how, since exports are often misnamed. */
export async function readSheet(fileName: string, bytes: Uint8Array): Promise<Sheet> {
  requireSmallFile(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (/\.numbers$/i.test(fileName)) throw wrongKind('an Apple .numbers file');
  if (/\.xls$/i.test(fileName)) throw wrongKind('an old Excel .xls file');
  if (signature === '\xD0\xCF\x11\xE0') {
    throw new FileRefusal(
      'This is a password-protected workbook or an old .xls file. Save it as .xlsx with no password.',
    );
  }
  if (signature === '%PDF') throw wrongKind('a PDF');
  return signature === 'PK\x03\x04' ? readWorkbook(bytes) : readDelimited(bytes);
}
