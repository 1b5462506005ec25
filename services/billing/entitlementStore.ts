import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/services/platform/Billing';

/** This phone's own purchase. Pro that a peer granted is only in the session. */
export type EntitlementStore = StoreApi<Entitlement>;

export function createEntitlementStore(): EntitlementStore {
  return createStore<Entitlement>(() => ({ pro: false, product: null, expiresAt: null, checkedAt: null }));
}
