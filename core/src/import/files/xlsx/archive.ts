import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import JSZip from 'jszip';
import { FileRefused, MAX_UNPACKED_BYTES } from '../sheet';

/** Documented by JSZip, but missing from its types. */
type Streamable = JSZip.JSZipObject & {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
};

export interface Archive {
  has(path: string): boolean;
  /** Empty when the part is missing. */
  read(path: string | undefined): Promise<string>;
}

/** Counts bytes as they unpack, since the sizes that a zip declares can be false. */
export async function openArchive(bytes: Uint8Array): Promise<Archive> {
  const zip = await JSZip.loadAsync(bytes);
  const keyOf = (path: string) => path.toLowerCase().replace(/\\/g, '/').replace(/^\//, '');
  const parts = new Map(Object.values(zip.files).map((part) => [keyOf(part.name), part]));
  let unpacked = 0;

  const unpack = (part: Streamable) =>
    new Promise<Uint8Array>((resolve, reject) => {
      const stream = part.internalStream('uint8array');
      stream.on('data', (chunk) => {
        unpacked += chunk.length;
        if (unpacked <= MAX_UNPACKED_BYTES) return;
        stream.pause();
        reject(new FileRefused('The workbook unpacks to more than 20 MB. Save its stops as CSV.'));
      });
      stream.accumulate().then(resolve, reject);
    });

  return {
    has: (path) => parts.has(keyOf(path)),
    async read(path = '') {
      const part = parts.get(keyOf(path));
      return part ? legacyHookDecode(await unpack(part as Streamable)) : '';
    },
  };
}
