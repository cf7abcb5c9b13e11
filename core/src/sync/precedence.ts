import { isTombstone, type SyncRecord } from './records';

const sortKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const canonical = (record: SyncRecord) => JSON.stringify(record, sortKeys);

export const isSameRecord = (a: SyncRecord, b: SyncRecord) =>
  a.data.updatedAt === b.data.updatedAt && canonical(a) === canonical(b);

/** The one conflict rule, for phones and the server alike. Both are versions of one record. */
export function supersedes(candidate: SyncRecord, held: SyncRecord): boolean {
  if (isTombstone(held) || held.kind === 'message') return false;
  if (isTombstone(candidate)) return true;
  const lead = candidate.data.updatedAt - held.data.updatedAt;
  return lead === 0 ? canonical(candidate) > canonical(held) : lead > 0;
}
