import { z } from 'zod';
import { placeSchema } from './place';
import { instantSchema, stampedSchema } from './stamped';

export const MINUTES_PER_DAY = 1440;

const SERVICE_RANGE = 'Enter whole minutes from 0 to 240.';
export const serviceMinSchema = z
  .number(SERVICE_RANGE)
  .int(SERVICE_RANGE)
  .min(0, SERVICE_RANGE)
  .max(240, SERVICE_RANGE);

/** Wall-clock minutes after midnight of the route's date; 1440 and up is the next day. */
const windowTimeSchema = z
  .number()
  .int()
  .min(0)
  .max(2 * MINUTES_PER_DAY - 1);

export const stopDetailsSchema = z.object({
  label: z.string().max(100, 'Keep the label to 100 characters.'),
  notes: z.string().max(500, 'Keep notes to 500 characters.'),
  customerPhone: z.string().max(40, 'Keep the phone number to 40 characters.'),
  serviceMin: serviceMinSchema,
  windowStart: windowTimeSchema.nullable(),
  windowEnd: windowTimeSchema.nullable(),
});
export type StopDetails = z.infer<typeof stopDetailsSchema>;

export type TimeWindow = Pick<StopDetails, 'windowStart' | 'windowEnd'>;

export const isWindowInOrder = ({ windowStart, windowEnd }: TimeWindow) =>
  windowStart === null || windowEnd === null || windowStart < windowEnd;

export const stopSchema = stampedSchema
  .extend({
    ...placeSchema.shape,
    ...stopDetailsSchema.shape,
    routeId: z.uuid(),
    /** The point is on the street, not at the house. */
    approximate: z.boolean(),
    createdAt: instantSchema,
  })
  .refine(isWindowInOrder, {
    path: ['windowEnd'],
    message: 'The window must end after it starts.',
  });
export type Stop = z.infer<typeof stopSchema>;

const outcomeStatusSchema = z.enum(['pending', 'done', 'failed', 'skipped']);
export type OutcomeStatus = z.infer<typeof outcomeStatusSchema>;

/** What happened at a stop. It has the stop's id and a stamp of its own. */
export const outcomeSchema = stampedSchema.extend({
  routeId: z.uuid(),
  status: outcomeStatusSchema,
  arrivedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
});
export type Outcome = z.infer<typeof outcomeSchema>;
