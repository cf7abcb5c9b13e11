import { expect, test, vi } from 'vitest';
import { createBillingService } from './createBillingService';
import { emptyBillingMemory, standingOf } from './standing';

const free = {
  accountId: 'me',
  store: 'shop',
  purchaseId: null,
  subscription: null,
  serverTime: 5,
};
const holding = (state, accountId = 'me') => ({
  ...free,
  accountId,
  purchaseId: 'p1',
  subscription: { state, planId: 'monthly', expiresAt: 99, autoRenew: true, resumesAt: null },
});

/** A store that reports every purchase as paid, and a backend that gives `verdict` on its proof. */
function setUp(verdict, entitlement = free) {
  let memory = emptyBillingMemory;
  const purchase = { id: 'p1', proof: 'proof', accountId: 'me', progress: 'unfinished' };
  const shop = {
    purchases: async () => [],
    checkOut: vi.fn(async () => ({ status: 'paid', purchase })),
    finish: vi.fn(async () => {}),
  };
  const service = createBillingService({
    accountId: 'me',
    backend: { entitlement: async () => entitlement, submit: async () => verdict },
    stores: { shop },
    recall: () => memory,
    remember: (change) => (memory = { ...memory, ...change }),
    now: () => 0,
  });
  return { service, shop, standing: () => standingOf(memory) };
}

test("the service has the spec's four methods and no other", () => {
  expect(Object.keys(setUp().service)).toEqual([
    'getPlans',
    'purchase',
    'restore',
    'getEntitlement',
  ]);
});

test.each([
  ['forged', 'invalid_proof', 'free'],
  ['expired', holding('expired'), 'expired'],
])('a proof that is %s shows no success', async (_kind, verdict, standing) => {
  const phone = setUp(verdict);
  expect(await phone.service.purchase('monthly')).toEqual({
    status: 'failed',
    cause: 'invalid_proof',
  });
  expect(phone.standing()).toBe(standing);
});

test('a reply meant for another account grants nothing and finishes nothing', async () => {
  const { service, shop, standing } = setUp(holding('active', 'someone else'));
  expect((await service.purchase('monthly')).status).toBe('failed');
  expect(standing()).toBe('confirming');
  expect(shop.finish).not.toHaveBeenCalled();
});

test.each([null, 'a store this build lacks'])(
  'with %s as the store, nothing is sold',
  async (store) => {
    const { service, shop, standing } = setUp(holding('active'), { ...free, store });
    const unavailable = { status: 'failed', cause: 'unavailable' };
    expect(await service.getPlans()).toBeNull();
    expect([await service.purchase('monthly'), await service.restore()]).toEqual([
      unavailable,
      unavailable,
    ]);
    expect([standing(), shop.checkOut.mock.calls]).toEqual(['free', []]);
  },
);
