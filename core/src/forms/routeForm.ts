import { z } from 'zod';
import { MINUTES_PER_DAY, routeSettingsSchema, type RouteSettings } from '../model';
import { TIME_EXAMPLE, timeText, typedNumber, typedTime } from './fields';

const { fallbackSpeedKmh, defaultServiceMin } = routeSettingsSchema.shape;

const timeOfDay = typedTime.transform((time) => (time === null ? null : time % MINUTES_PER_DAY));

export const routeFormSchema = routeSettingsSchema.extend({
  startTime: timeOfDay.pipe(z.number(TIME_EXAMPLE)),
  endTime: timeOfDay,
  fallbackSpeedKmh: typedNumber(fallbackSpeedKmh),
  defaultServiceMin: typedNumber(defaultServiceMin),
});

type RouteForm = z.input<typeof routeFormSchema>;

export const routeFormOf = (route: RouteSettings): RouteForm => ({
  name: route.name,
  date: route.date,
  start: route.start,
  startTime: timeText(route.startTime),
  end: route.end,
  endTime: timeText(route.endTime),
  returnToStart: route.returnToStart,
  fallbackSpeedKmh: String(route.fallbackSpeedKmh),
  defaultServiceMin: String(route.defaultServiceMin),
  autoOptimize: route.autoOptimize,
});
