import {
  entitlementSchema,
  proofRefusalSchema,
  type BillingBackend,
} from '@multistop/core/subscription';
import { request } from './client';
import type { RequestFailure } from './failure';

export const billingBackend: BillingBackend = {
  entitlement: () => request(entitlementSchema, { url: '/billing/entitlement' }),
  submit: (data) =>
    request(entitlementSchema, { method: 'POST', url: '/billing/purchases', data }).catch(
      (failure: RequestFailure) => {
        const refusal = proofRefusalSchema.safeParse(failure.code);
        if (refusal.success) return refusal.data;
        throw failure;
      },
    ),
};
