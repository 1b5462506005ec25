import { useEntitlementStore, useTierStore } from '@/hooks/useStores';
import { hasProAccess } from '@/services/session/tierStore';

export function useIsPro(): boolean {
  const entitlement = useEntitlementStore((state) => state);
  return useTierStore((tier) => hasProAccess(entitlement, tier));
}
