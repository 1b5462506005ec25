import { useEffect, useRef, useState } from 'react';

import { getStoreFailure, type StoreFailure } from '@/hooks/paywall/storeFailure';
import { useRuntime } from '@/hooks/useRuntime';
import type { ProductId } from '@/services/platform/Billing';

export type StoreOutcome = StoreFailure | 'pending' | 'restored' | 'nothingToRestore';

export interface PurchaseRequest {
  isWaiting: boolean;
  /** The result of the last request, or null when there is nothing to tell the user. */
  outcome: StoreOutcome | null;
  /** The product that `isWaiting` or the outcome `pending` refers to. */
  productId: ProductId | null;
  purchaseProduct(productId: ProductId): void;
  restorePurchase(): void;
  /** A store call cannot be aborted, so a purchase that completes afterwards still grants Pro. */
  cancelWaiting(): void;
  dismissOutcome(): void;
}

/** Runs one purchase or restore at a time. */
export function usePurchaseRequest(): PurchaseRequest {
  const { entitlements, stores } = useRuntime();
  const [isWaiting, setIsWaiting] = useState(false);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const [requestedProductId, setRequestedProductId] = useState<ProductId | null>(null);
  const awaitedResponse = useRef<Promise<StoreOutcome | null> | null>(null);

  // An outcome such as `nothingToRestore` is stale once Pro arrives by another route.
  useEffect(() => {
    return stores.entitlement.subscribe((entitlement, previousEntitlement) => {
      if (entitlement.product !== previousEntitlement.product) setOutcome(null);
    });
  }, [stores]);

  function finishWaiting(nextOutcome: StoreOutcome | null): void {
    awaitedResponse.current = null;
    setIsWaiting(false);
    setOutcome(nextOutcome);
  }

  /** Restores when `productId` is null. */
  async function runRequest(productId: ProductId | null): Promise<void> {
    if (awaitedResponse.current !== null) return;
    const response = (productId === null ? sendRestore() : sendPurchase(productId)).catch(getStoreFailure);
    awaitedResponse.current = response;
    setRequestedProductId(productId);
    setIsWaiting(true);
    setOutcome(null);

    const nextOutcome = await response;
    if (awaitedResponse.current === response) finishWaiting(nextOutcome);
  }

  async function sendPurchase(productId: ProductId): Promise<StoreOutcome | null> {
    const { status } = await entitlements.purchase(productId);
    return status === 'pending' ? 'pending' : null;
  }

  async function sendRestore(): Promise<StoreOutcome | null> {
    const entitlement = await entitlements.restore();
    if (entitlement === null) return null;
    return entitlement.pro ? 'restored' : 'nothingToRestore';
  }

  return {
    isWaiting,
    outcome,
    productId: isWaiting || outcome === 'pending' ? requestedProductId : null,
    purchaseProduct: (productId) => void runRequest(productId),
    restorePurchase: () => void runRequest(null),
    cancelWaiting: () => finishWaiting(null),
    dismissOutcome: () => setOutcome(null),
  };
}
