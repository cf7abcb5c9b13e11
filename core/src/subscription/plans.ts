import { z } from 'zod';
import { planIdSchema, type PlanId } from './contract';

export const PLAN_MONTHS: Record<PlanId, number> = { monthly: 1, yearly: 12 };

export const planSchema = z.object({
  id: planIdSchema,
  /** The billed amount exactly as the store writes it. */
  price: z.string().min(1),
  /** The same amount in millionths of the currency's unit, for arithmetic. */
  priceMicros: z.number().int().positive(),
  currency: z.string().length(3),
});
export type Plan = z.infer<typeof planSchema>;

/** Whole percent saved against paying monthly, rounded down so that it never overstates. */
export function savingPercent(plan: Plan, plans: Plan[]): number {
  const monthly = plans.find(({ id, currency }) => id === 'monthly' && currency === plan.currency);
  if (!monthly) return 0;
  const paidMonthly = monthly.priceMicros * PLAN_MONTHS[plan.id];
  return Math.max(0, Math.floor((100 * (paidMonthly - plan.priceMicros)) / paidMonthly));
}

export const pricePerMonth = ({ id, priceMicros, currency }: Plan, locale?: string) =>
  new Intl.NumberFormat(locale, { style: 'currency', currency }).format(
    priceMicros / 1e6 / PLAN_MONTHS[id],
  );
