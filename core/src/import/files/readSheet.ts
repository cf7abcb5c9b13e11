import { readDelimited } from './delimited';
import { FileRefused, requireFileSize, type Sheet } from './sheet';
import { readWorkbook } from './workbook';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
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
  try {
    return isZip ? await readWorkbook(bytes) : readDelimited(bytes);
  } catch (error) {
    if (error instanceof FileRefused) throw error;
    throw new FileRefused('The file is damaged. Save it again as CSV (UTF-8) or .xlsx.');
  }
}
