import { z } from 'zod';
import { instantSchema } from '../model';

export const MAX_PUSH_RECORDS = 2000;
/** In characters of JSON: the order of a route with some 25,000 stops. */
export const MAX_RECORD_LENGTH = 1_000_000;
/** Room for the longest record, at three bytes a character. */
export const MAX_PUSH_BYTES = 4 * MAX_RECORD_LENGTH;

const cursorSchema = z.string().regex(/^\d{0,15}$/, 'Use a cursor that the server issued.');

/** Records are checked one at a time with `parseRecord`, so that a bad one fails alone. */
const recordsSchema = z.array(z.unknown());

/** Later than every stamp that the account holds. No stamp may pass it. */
const serverTimeSchema = instantSchema;

export const pullQuerySchema = z.object({ since: cursorSchema.optional() });

export const pullReplySchema = z.object({
  records: recordsSchema,
  cursor: cursorSchema,
  more: z.boolean(),
  serverTime: serverTimeSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const pushRequestSchema = pullQuerySchema.extend({
  records: recordsSchema
    .max(MAX_PUSH_RECORDS, `Send at most ${MAX_PUSH_RECORDS} records at a time.`)
    .default([]),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const refusalSchema = z.object({ index: z.number(), reason: z.string() });
export type PushRefusal = z.infer<typeof refusalSchema>;

export const pushReplySchema = z.object({
  refused: z.array(refusalSchema),
  /** Given when a pull from `since` would bring nothing but this push back. */
  cursor: cursorSchema.nullable(),
  serverTime: serverTimeSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;
