import { useConnectionStore, useLooksStore } from '@/hooks/useStores';
import type { Look } from '@/services/looks/Look';
import { findSelectedLook } from '@/services/looks/looksStore';

/** The connected camera's look. Its values may have been changed or clamped since it was applied. */
export function useSelectedLook(): Look | null {
  const cameraId = useConnectionStore((connection) => connection.peer?.deviceId);
  return useLooksStore((state) => findSelectedLook(state, cameraId));
}
