import { readDelimited } from './delimited';
import { damagedFile, FileRefused, requireFileSize, wrongKind, type Sheet } from './sheet';
import { readWorkbook } from './xlsx/workbook';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const PDF = [0x25, 0x50, 0x44, 0x46];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

/** Goes by what the file holds, since names often lie. Rejects only with `FileRefused`. */
export async function readSheet(bytes: Uint8Array, fileName: string): Promise<Sheet> {
  requireFileSize(bytes.length);
  const startsWith = (magic: number[]) => magic.every((byte, at) => bytes[at] === byte);
  const isZip = startsWith(ZIP);
  if (startsWith(OLD_OFFICE) || (!isZip && /\.xls$/i.test(fileName))) {
    throw new FileRefused(
      "An old .xls workbook, or one with a password, can't be read. Save it as .xlsx or CSV.",
    );
  }
  if (/\.numbers$/i.test(fileName)) {
    throw new FileRefused("A .numbers file can't be read. In Numbers, export it to Excel or CSV.");
  }
  if (startsWith(PDF)) throw wrongKind('a PDF');
  try {
    return isZip ? await readWorkbook(bytes) : readDelimited(bytes);
  } catch (error) {
    throw error instanceof FileRefused ? error : damagedFile();
  }
}
