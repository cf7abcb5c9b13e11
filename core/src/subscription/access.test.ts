import fc from 'fast-check';
import { expect, test } from 'vitest';
import { grantsPro, phaseAt, RENEWAL_ALLOWANCE_MS } from './access';
import { subscriptionSchema } from './contract';
import { pricePerMonth, savingPercent } from './plans';
import { gateAccessOf } from './standing';

const END = 1_000_000;
const active = {
  state: 'active',
  planId: 'monthly',
  expiresAt: END,
  autoRenew: true,
  nextPlanId: null,
  resumesAt: null,
};

test.each([
  [{}, END - 1, 'active', 'granted'],
  [{}, END, 'renewalDue', 'granted'],
  [{}, END + RENEWAL_ALLOWANCE_MS, 'unconfirmed', 'locked'],
  [{ autoRenew: false }, END - 1, 'ending', 'granted'],
  [{ autoRenew: false }, END, 'expired', 'hidden'],
  [{ resumesAt: 2 * END }, END - 1, 'pausing', 'granted'],
  [{ resumesAt: 2 * END }, END, 'paused', 'locked'],
  [{ state: 'paused', resumesAt: 2 * END }, 2 * END, 'unconfirmed', 'locked'],
  [{ state: 'grace' }, END - 1, 'grace', 'granted'],
  [{ state: 'grace' }, END, 'onHold', 'locked'],
  [{ state: 'revoked' }, END - 1, 'revoked', 'hidden'],
])('%o at %i is %s, and the gate is %s', (changes, now, phase, gate) => {
  expect(phaseAt({ ...active, ...changes }, now)).toBe(phase);
  expect(gateAccessOf(phase)).toBe(gate);
});

test('time alone never gives Pro back', () => {
  const instant = fc.nat(2 * RENEWAL_ALLOWANCE_MS);
  const changes = fc.record({
    state: fc.constantFrom(...subscriptionSchema.shape.state.options),
    autoRenew: fc.boolean(),
    expiresAt: instant,
    resumesAt: fc.option(instant),
  });
  fc.assert(
    fc.property(changes, instant, instant, (changed, now, wait) => {
      const subscription = { ...active, ...changed };
      return grantsPro(subscription, now) || !grantsPro(subscription, now + wait);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the yearly saving comes from the prices, and is never overstated', () => {
  const monthly = { id: 'monthly', priceMicros: 1_000_000_000, currency: 'JPY' };
  const yearly = (yen) => ({ id: 'yearly', priceMicros: yen * 1e6, currency: 'JPY' });
  expect(savingPercent(yearly(10_000), [monthly])).toBe(16);
  expect(savingPercent(yearly(13_000), [monthly])).toBe(0);
  expect(savingPercent(yearly(10_000), [])).toBe(0);
  expect(pricePerMonth(yearly(10_000), 'en-US')).toBe('¥833');
});
