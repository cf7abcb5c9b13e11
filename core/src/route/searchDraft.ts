import type { FoundPlace } from '../model';
import type { StopDraft } from './stops';

const UNIT = /(?:\b(?:apt|apartment|flat|unit|suite|ste)\b\.?\s*#?|#)\s*[a-z]?\d[\w-]*/i;

/** The stop for a picked result. What the map lacks, a house number or a flat, is kept as typed. */
export function draftFromSearch({ precision, ...place }: FoundPlace, typed: string): StopDraft {
  const approximate = precision === 'street';
  const numbers = typed.match(/\d+/g) ?? [];
  const known: string[] = place.address.match(/\d+/g) ?? [];
  const losesNumber = approximate && numbers.some((number) => !known.includes(number));
  if (losesNumber) return { ...place, approximate, label: typed.trim().slice(0, 100) };
  return { ...place, approximate, notes: UNIT.exec(typed)?.[0] ?? '' };
}
