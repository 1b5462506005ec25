import { useEntitlementStore, useSessionStore } from '@/hooks/useStores';

/** True when this phone owns Pro, or the other phone of the current session does. */
export function useIsPro(): boolean {
  const ownsPro = useEntitlementStore((entitlement) => entitlement.pro);
  const isSessionPro = useSessionStore((session) => session.proActive);
  return ownsPro || isSessionPro;
}
