import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** On Hermes, chardet takes 2 s over a full file. */
const SAMPLE_BYTES = 8192;

export function decodeText(bytes: Uint8Array): string {
  // Encodings agree on ASCII, so the sample is centred where that ends, on an even byte for UTF-16.
  const from = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_BYTES / 2) & ~1;
  return legacyHookDecode(bytes, detect(bytes.subarray(from, from + SAMPLE_BYTES)) ?? undefined);
}
