import { z } from 'zod';
import {
  chatMessageSchema,
  driveSchema,
  importJobSchema,
  orderSchema,
  outcomeSchema,
  routeSchema,
  stampedSchema,
  stopSchema,
  territorySchema,
} from '../model';

const live = <K extends string, D extends z.ZodType>(kind: K, data: D) =>
  z.object({ kind: z.literal(kind), data });

const liveRecordSchema = z.discriminatedUnion('kind', [
  live('route', routeSchema),
  live('order', orderSchema),
  live('drive', driveSchema),
  live('stop', stopSchema),
  live('outcome', outcomeSchema),
  live('importJob', importJobSchema),
  live('territory', territorySchema),
  live('message', chatMessageSchema),
]);
export type LiveRecord = z.infer<typeof liveRecordSchema>;

const gone = <K extends string, D extends z.ZodType>(kind: K, data: D) =>
  live(kind, data).extend({ deleted: z.literal(true) });

/** The other kinds go with their route or stop, or are never deleted. */
const tombstoneSchema = z.discriminatedUnion('kind', [
  gone('route', stampedSchema),
  gone('stop', stampedSchema.extend({ routeId: z.uuid() })),
  gone('territory', stampedSchema),
]);
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type SyncRecord = LiveRecord | Tombstone;
export type RecordKind = SyncRecord['kind'];

export const isTombstone = (record: unknown): record is Tombstone =>
  (record as Partial<Tombstone> | null | undefined)?.deleted === true;

export const parseRecord = (sent: unknown): z.ZodSafeParseResult<SyncRecord> =>
  (isTombstone(sent) ? tombstoneSchema : liveRecordSchema).safeParse(sent);

export type RecordKey = `${RecordKind}:${string}`;
export const recordKey = (kind: RecordKind, id: string): RecordKey => `${kind}:${id}`;
export const keyOf = ({ kind, data }: SyncRecord) => recordKey(kind, data.id);
export const splitKey = (key: RecordKey) => key.split(':') as [RecordKind, string];

/** The scope of territories and messages, which belong to no route. */
export const ACCOUNT_SCOPE = 'account';

/** The id of the route that the record lives and dies with, or `ACCOUNT_SCOPE`. */
export function scopeOf({ kind, data }: SyncRecord): string {
  if (kind === 'territory' || kind === 'message') return ACCOUNT_SCOPE;
  return 'routeId' in data ? data.routeId : data.id;
}

export const withStamp = <R extends SyncRecord>(record: R, updatedAt: number): R => ({
  ...record,
  data: { ...record.data, updatedAt },
});
