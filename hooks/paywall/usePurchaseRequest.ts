import { useEffect, useRef, useState } from 'react';

import { getStoreFailure, type StoreFailure } from '@/hooks/paywall/storeFailure';
import { useRuntime } from '@/hooks/useRuntime';
import type { ProductId } from '@/services/platform/Billing';

export type StoreOutcome = StoreFailure | 'pending' | 'restored' | 'nothingToRestore';

export interface PurchaseRequest {
  isWaiting: boolean;
  /** The result of the last request, or null when there is nothing to tell the user. */
  outcome: StoreOutcome | null;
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
  const awaitedResponse = useRef<Promise<StoreOutcome | null> | null>(null);

  // An outcome such as `nothingToRestore` is stale once Pro arrives by another route.
  useEffect(() => {
    return stores.entitlement.subscribe((entitlement, previousEntitlement) => {
      if (entitlement.pro !== previousEntitlement.pro) setOutcome(null);
    });
  }, [stores]);

  function finishWaiting(nextOutcome: StoreOutcome | null): void {
    awaitedResponse.current = null;
    setIsWaiting(false);
    setOutcome(nextOutcome);
  }

  async function runRequest(sendRequest: () => Promise<StoreOutcome | null>): Promise<void> {
    if (awaitedResponse.current !== null) return;
    const response = sendRequest().catch(getStoreFailure);
    awaitedResponse.current = response;
    setIsWaiting(true);
    setOutcome(null);

    const nextOutcome = await response;
    if (awaitedResponse.current === response) finishWaiting(nextOutcome);
  }

  async function sendPurchase(productId: ProductId): Promise<StoreOutcome | null> {
    const { status } = await entitlements.purchase(productId);
    return status === 'pending' ? 'pending' : null;
  }

  async function sendRestore(): Promise<StoreOutcome> {
    const { pro } = await entitlements.restore();
    return pro ? 'restored' : 'nothingToRestore';
  }

  return {
    isWaiting,
    outcome,
    purchaseProduct: (productId) => void runRequest(() => sendPurchase(productId)),
    restorePurchase: () => void runRequest(sendRestore),
    cancelWaiting: () => finishWaiting(null),
    dismissOutcome: () => setOutcome(null),
  };
}
