import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/services/platform/Billing';

/** Whether the session is free or Pro. The camera decides it. */
export interface TierState {
  proActive: boolean;
  proSource: 'self' | 'peer' | null;
  /** In this phone's `Clock` time. */
  freeEndsAtMs: number | null;
}

export type TierStore = StoreApi<TierState>;

export const NO_SESSION_TIER: TierState = { proActive: false, proSource: null, freeEndsAtMs: null };

export function createTierStore(): TierStore {
  return createStore<TierState>(() => NO_SESSION_TIER);
}

/** True when this phone owns Pro, or the other phone of the current session does. */
export function hasProAccess(entitlement: Entitlement, tier: TierState): boolean {
  return entitlement.pro || tier.proActive;
}
