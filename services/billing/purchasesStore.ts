import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { PRODUCT_IDS, type ProductId } from '@/services/platform/Billing';

export const storedPurchasesSchema = z.object({
  /** Purchases that wait for a parent's approval or a slow payment. */
  pendingPurchases: z.array(z.object({ productId: z.enum(PRODUCT_IDS), requestedAt: z.iso.datetime() })),
  /** Whether Home has stopped telling a Lifetime owner to cancel the yearly plan. */
  isPlanReminderDismissed: z.boolean(),
});
export type StoredPurchases = z.infer<typeof storedPurchasesSchema>;

export interface PurchasesState extends StoredPurchases {
  /** Products whose purchase call the store has not answered. Cancel does not end such a call. */
  openProductIds: ProductId[];
}

export type PurchasesStore = StoreApi<PurchasesState>;

export function createPurchasesStore(): PurchasesStore {
  return createStore<PurchasesState>(() => ({
    openProductIds: [],
    pendingPurchases: [],
    isPlanReminderDismissed: false,
  }));
}

/** Whether a product other than `ownedProductId` may still be charged. */
export function hasOtherPurchase(purchases: PurchasesState, ownedProductId: ProductId | null): boolean {
  const productIds = [...purchases.openProductIds, ...purchases.pendingPurchases.map(({ productId }) => productId)];
  return productIds.some((productId) => productId !== ownedProductId);
}
