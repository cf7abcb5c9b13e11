import { IANAZone } from 'luxon';
import { z } from 'zod';
import { nameSchema } from './name';
import { placeSchema } from './place';
import { instantSchema, stampedSchema } from './stamped';
import { MINUTES_PER_DAY, serviceMinSchema, type Outcome, type Stop } from './stop';

/** Wall-clock minutes after midnight. */
const clockTimeSchema = z
  .number()
  .int()
  .min(0)
  .max(MINUTES_PER_DAY - 1);

const SPEED_RANGE = 'Enter a speed from 3 to 130 km/h.';

export const routeSettingsSchema = z.object({
  name: nameSchema('route'),
  date: z.iso.date('Choose a date.'),
  start: placeSchema.nullable(),
  startTime: clockTimeSchema,
  end: placeSchema.nullable(),
  endTime: clockTimeSchema.nullable(),
  returnToStart: z.boolean(),
  fallbackSpeedKmh: z
    .number(SPEED_RANGE)
    .int(SPEED_RANGE)
    .min(3, SPEED_RANGE)
    .max(130, SPEED_RANGE),
  defaultServiceMin: serviceMinSchema,
  autoOptimize: z.boolean(),
});
export type RouteSettings = z.infer<typeof routeSettingsSchema>;

export const routeSchema = stampedSchema.extend({
  ...routeSettingsSchema.shape,
  timeZone: z
    .string()
    .max(64)
    .refine((zone) => IANAZone.create(zone).isValid, 'Unknown time zone.'),
  locked: z.boolean(),
  territoryId: z.uuid().nullable(),
  excludeOutside: z.boolean(),
  createdAt: instantSchema,
});
export type Route = z.infer<typeof routeSchema>;

/** The visiting order. It has the route's id and a stamp of its own. */
export const orderSchema = stampedSchema.extend({
  stopIds: z.array(z.uuid()),
  /** The search has seen every change since it made this order. */
  optimized: z.boolean(),
});
export type Order = z.infer<typeof orderSchema>;

/** Exists from Start on. It has the route's id and a stamp of its own. */
export const driveSchema = stampedSchema.extend({
  startedAt: instantSchema,
  /** A stop's number is its place here, plus one. Deleted stops stay, so no number is reused. */
  numbering: z.array(z.uuid()),
});
export type Drive = z.infer<typeof driveSchema>;

export type RouteStatus = 'draft' | 'optimized' | 'in_progress' | 'completed';

/**
 * One route with all its records. Documents are immutable: an edit replaces only the records that
 * it changes, which is how sync and storage find them. After a merge, `order.stopIds` may lack
 * stops or name deleted ones, so read the order through `orderedStops`.
 */
export interface RouteDoc {
  route: Route;
  order: Order;
  drive: Drive | null;
  stops: Record<string, Stop>;
  /** A stop without an entry is pending. */
  outcomes: Record<string, Outcome>;
}
