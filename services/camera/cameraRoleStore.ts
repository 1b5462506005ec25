import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PairingEvent } from '@/services/pairing/CameraHandshake';
import type { PermissionName } from '@/services/platform/Permissions';
import type { FrameLayout } from '@/services/video/videoStore';

/** Whether the camera or the screen is ready. Advertising starts only at `ready`. */
export type SourcePreparation =
  | { status: 'preparing' }
  | { status: 'ready' }
  | { status: 'permissionDenied'; permission: PermissionName }
  | { status: 'mirroringUnsupported' }
  | { status: 'captureRefused' }
  | { status: 'mirroringStopped' }
  | { status: 'failed' };

/** What only the camera phone shows. */
export interface CameraRoleState {
  preparation: SourcePreparation;
  isScreenOff: boolean;
  /** Those that the user has not dismissed, oldest first. They outlast sessions, so that none goes unseen. */
  pairingEvents: PairingEvent[];
  isViewfinderOpen: boolean;
  /** Null while the viewfinder has no current frame. */
  viewfinderLayout: FrameLayout | null;
}

export type CameraRoleStore = StoreApi<CameraRoleState>;

export function createCameraRoleStore(): CameraRoleStore {
  return createStore<CameraRoleState>(() => ({
    preparation: { status: 'preparing' },
    isScreenOff: false,
    pairingEvents: [],
    isViewfinderOpen: false,
    viewfinderLayout: null,
  }));
}
