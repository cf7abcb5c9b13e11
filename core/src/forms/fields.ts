import { z } from 'zod';
import { lacksHalfOfDay, parseClockTime, writeClockTime } from '../schedule';

export const TIME_EXAMPLE = 'Enter a time, like 9:30 or 2pm.';

/** A typed time in minutes, or null when left blank. */
export const typedTime = z.string().transform((text, context) => {
  const minutes = parseClockTime(text);
  if (minutes === null && text.trim() !== '') context.addIssue(TIME_EXAMPLE);
  if (lacksHalfOfDay(text)) context.addIssue('Morning or afternoon? Add am or pm.');
  return minutes;
});

export const timeText = (minutes: number | null) =>
  minutes === null ? '' : writeClockTime(minutes);

/** Blank is not zero, and `1e2` is not a number that anyone means. */
export const typedNumber = (schema: z.ZodNumber) =>
  z
    .string()
    .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
    .pipe(schema);

/** What a form changed, so that saving it can't undo what sync brought while it was open. */
export function changesFrom<Values extends object>(before: Values, after: Values): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key of Object.keys(after) as (keyof Values)[]) {
    if (JSON.stringify(after[key]) !== JSON.stringify(before[key])) changes[key] = after[key];
  }
  return changes;
}
