import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useEntitlementStore, usePurchasesStore } from '@/hooks/useStores';
import { hasOtherPurchase } from '@/services/billing/purchasesStore';

/**
 * Goes back once this phone gains Pro by any route, unless the Paywall has a second purchase to tell the user about.
 * While another screen is on top, it waits for that one to close.
 */
export function useCloseOnUpgrade(): void {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { pro: ownsPro, product, ownsBothProducts } = useEntitlementStore((entitlement) => entitlement);
  const hasSecondPurchase = usePurchasesStore((purchases) => ownsBothProducts || hasOtherPurchase(purchases, product));
  const previouslyOwnedPro = useRef(ownsPro);

  useEffect(() => {
    if (!isFocused) return;
    if (ownsPro && !previouslyOwnedPro.current && !hasSecondPurchase) goBack();
    previouslyOwnedPro.current = ownsPro;
  }, [goBack, hasSecondPurchase, isFocused, ownsPro]);
}
