import {
  createBillingService,
  emptyBillingMemory,
  SIMULATED_STORE,
  storeOf,
  type BillingPorts,
  type BillingService,
} from '@multistop/core/subscription';
import { billingBackend } from '@/src/api/billing';
import { billingRemembered } from '@/src/store/billing';
import type { AppThunk } from '@/src/store/types';
import { simulatedStore } from './simulatedStore';

/** A real store's client is added here. The backend says which one is in use. */
const stores: BillingPorts['stores'] = { [SIMULATED_STORE]: simulatedStore };

const services = new WeakMap<object, { accountId: string; service: BillingService }>();

/** The signed-in account's service. Once that account has left, its service touches nothing. */
export const billingService = (): AppThunk<BillingService> => (dispatch, getState) => {
  const accountId = getState().session.ownerId ?? '';
  const known = services.get(getState);
  if (known?.accountId === accountId) return known.service;

  const isCurrent = () => getState().session.ownerId === accountId;
  const service = createBillingService({
    accountId,
    backend: billingBackend,
    stores,
    recall: () => (isCurrent() ? getState().billing : emptyBillingMemory),
    remember: (change) => void (isCurrent() && dispatch(billingRemembered(change))),
    now: () => Date.now(),
  });
  services.set(getState, { accountId, service });
  return service;
};

export const settleBilling = (): AppThunk<Promise<unknown>> => (dispatch) =>
  dispatch(billingService()).getEntitlement();

/** Opens the store's subscription page, and settles once the driver is back. */
export const manageSubscription = (): AppThunk<Promise<unknown>> => async (dispatch, getState) => {
  await storeOf({ stores, recall: () => getState().billing })?.manage();
  return dispatch(settleBilling());
};
