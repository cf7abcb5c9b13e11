import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { wrongKind } from './sheet';
import { requireWesternLetters } from './westernLetters';

function isUtf8(bytes: Uint8Array): boolean {
  try {
    utf8toString(bytes);
    return true;
  } catch {
    return false;
  }
}

/** Unicode, or else Windows-1252, which is Excel's plain "CSV" in Western Europe and America. */
export function decodeText(bytes: Uint8Array): string {
  const unmarked = bytes[1] === 0 ? 'utf-16le' : isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  const encoding = getBOMEncoding(bytes) ?? unmarked;
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0')) throw wrongKind('neither text nor a workbook');
  if (encoding === 'windows-1252') requireWesternLetters(bytes);
  return text;
}
