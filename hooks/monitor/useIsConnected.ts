import { useConnectionStore } from '@/hooks/useStores';
import { isLinkLive } from '@/services/session/connectionStore';

/** True while commands can reach the camera. */
export function useIsConnected(): boolean {
  return useConnectionStore(isLinkLive);
}
