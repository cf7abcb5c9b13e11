import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const REACH = 1024;
/** chardet is sure of UTF-8 from four accents on; with fewer, English prose tips it to Latin-1. */
const COPIES = 4;

/** The bytes around the first accent, since chardet takes 2 s over a full file on Hermes. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const accent = bytes.findIndex((byte) => byte > 127);
  // Neither end may split a character, of UTF-16 or of UTF-8.
  const from = Math.max(0, accent - REACH) & ~1;
  let to = Math.min(bytes.length, accent + REACH);
  while (to < accent + REACH + 3 && (bytes[to] ?? 0) >> 6 === 0b10) to++;
  const length = to - from;
  return new Uint8Array(COPIES * length).map((_, at) => bytes[from + (at % length)]!);
}

export function decodeText(bytes: Uint8Array) {
  const encoding = detect(sampleOf(bytes)) ?? 'UTF-8';
  return { text: legacyHookDecode(bytes, encoding), isUnicode: encoding.startsWith('UTF') };
}
