import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useEntitlementStore } from '@/hooks/useStores';

/** Goes back once this phone gains Pro by any route. While another screen is on top, it waits for that one to close. */
export function useCloseOnUpgrade(): void {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const ownsPro = useEntitlementStore((entitlement) => entitlement.pro);
  const previouslyOwnedPro = useRef(ownsPro);

  useEffect(() => {
    if (!isFocused) return;
    if (ownsPro && !previouslyOwnedPro.current) goBack();
    previouslyOwnedPro.current = ownsPro;
  }, [goBack, isFocused, ownsPro]);
}
