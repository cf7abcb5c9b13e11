import {
  createBillingService,
  emptyBillingMemory,
  isProPhase,
  SIMULATED_STORE,
  standingOf,
  type BillingBackend,
  type StoreClient,
} from '@multistop/core/subscription';

interface PhoneParts {
  accountId: string;
  backend: BillingBackend;
  store: Omit<StoreClient, 'manage'>;
  now(): number;
}

/** A phone that runs the app's own billing logic. Only its saved memory outlives a restart. */
export function createPhone({ accountId, backend, store, now }: PhoneParts) {
  let memory = emptyBillingMemory;
  let launches = 0;

  function launch() {
    const thisLaunch = ++launches;
    return createBillingService({
      accountId,
      backend,
      stores: { [SIMULATED_STORE]: { ...store, manage: async () => {} } },
      now,
      recall: () => memory,
      remember(change) {
        if (thisLaunch === launches) memory = JSON.parse(JSON.stringify({ ...memory, ...change }));
      },
    });
  }

  const phone = {
    billing: launch(),
    restart: () => void (phone.billing = launch()),
    standing: () => standingOf(memory),
    hasPro: () => isProPhase(standingOf(memory)),
    subscription: () => memory.entitlement?.subscription,
  };
  return phone;
}
