import type { AppStores } from '@/services/createAppStores';

/** True when this phone owns Pro, or the other phone of the current session does. */
export function hasProAccess({ entitlement, session }: AppStores): boolean {
  return entitlement.getState().pro || session.getState().proActive;
}
