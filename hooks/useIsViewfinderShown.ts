import { useCameraRoleStore, useCameraStore } from '@/hooks/useStores';

/** A camera that rests or has failed shows the reason instead. */
export function useIsViewfinderShown(): boolean {
  const isOpen = useCameraRoleStore((cameraRole) => cameraRole.isViewfinderOpen);
  return useCameraStore((camera) => camera.captureState === 'active') && isOpen;
}
