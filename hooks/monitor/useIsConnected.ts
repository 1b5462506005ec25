import { useSessionStore } from '@/hooks/useStores';

/** True while commands can reach the camera. */
export function useIsConnected(): boolean {
  return useSessionStore((session) => session.connectionState === 'live');
}
