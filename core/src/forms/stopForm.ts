import { z } from 'zod';
import {
  isWindowInOrder,
  MINUTES_PER_DAY,
  serviceMinSchema,
  stopDetailsSchema,
  type StopDetails,
  type TimeWindow,
} from '../model';
import { guessWindow, isNextDay } from '../schedule';
import { changesFrom, timeText, typedNumber, typedTime } from './fields';

/** Null leaves the day to the guess. */
const nextDaySchema = z.boolean().nullable();

const windowFieldsSchema = z.object({
  from: typedTime,
  to: typedTime,
  fromNextDay: nextDaySchema,
  toNextDay: nextDaySchema,
});

function windowOf(routeStartTime: number, fields: z.output<typeof windowFieldsSchema>): TimeWindow {
  const guess = guessWindow(routeStartTime, fields.from, fields.to);
  const onDay = (time: number | null, nextDay: boolean | null) =>
    time === null || nextDay === null
      ? time
      : (time % MINUTES_PER_DAY) + (nextDay ? MINUTES_PER_DAY : 0);
  return {
    windowStart: onDay(guess.windowStart, fields.fromNextDay),
    windowEnd: onDay(guess.windowEnd, fields.toNextDay),
  };
}

/** The window as typed so far, to show each end's day. A time that can't be read counts as blank. */
export function typedWindow(routeStartTime: number, fields: z.input<typeof windowFieldsSchema>) {
  const from = typedTime.safeParse(fields.from).data ?? null;
  const to = typedTime.safeParse(fields.to).data ?? null;
  return windowOf(routeStartTime, { ...fields, from, to });
}

export const stopFormSchema = (routeStartTime: number) =>
  z
    .object({
      ...stopDetailsSchema.pick({ label: true, notes: true, customerPhone: true }).shape,
      ...windowFieldsSchema.shape,
      serviceMin: typedNumber(serviceMinSchema),
    })
    .transform((fields, context): StopDetails => {
      const window = windowOf(routeStartTime, fields);
      if (!isWindowInOrder(window)) {
        const message = 'Must be after the start. For the next day, tap "+1 day".';
        context.addIssue({ code: 'custom', path: ['to'], message });
      }
      return {
        label: fields.label.trim(),
        notes: fields.notes.trim(),
        customerPhone: fields.customerPhone.trim(),
        serviceMin: fields.serviceMin,
        ...window,
      };
    });

export type StopForm = z.input<ReturnType<typeof stopFormSchema>>;

export const stopFormOf = (stop: StopDetails): StopForm => ({
  label: stop.label,
  notes: stop.notes,
  customerPhone: stop.customerPhone,
  serviceMin: String(stop.serviceMin),
  from: timeText(stop.windowStart),
  to: timeText(stop.windowEnd),
  fromNextDay: stop.windowStart === null ? null : isNextDay(stop.windowStart),
  toNextDay: stop.windowEnd === null ? null : isNextDay(stop.windowEnd),
});

/** A window's ends travel together: one from each of two phones could be out of order. */
export function stopChanges(before: StopDetails, after: StopDetails): Partial<StopDetails> {
  const changes = changesFrom(before, after);
  const { windowStart, windowEnd } = after;
  const windowChanged = 'windowStart' in changes || 'windowEnd' in changes;
  return windowChanged ? { ...changes, windowStart, windowEnd } : changes;
}
