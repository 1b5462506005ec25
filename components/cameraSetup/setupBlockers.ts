import { CONNECT_FAILURE_KEYS } from '@/components/session/connectFailures';
import type { ExplanationKeys } from '@/components/session/sessionMessageKeys';
import type { SourcePreparation } from '@/services/camera/cameraRoleStore';
import type { AdvertisingStatus } from '@/services/connection/advertisingStore';
import type { PermissionName } from '@/services/platform/Permissions';

export type SetupActionName =
  'openSettings' | 'retry' | 'startMirroring' | 'turnOnWifi' | 'useCamera' | 'useWifi' | 'useDirectWifi' | 'useUsb';

/** Why there is no QR code, and up to two ways forward. */
export interface SetupBlocker extends ExplanationKeys {
  actionNames: SetupActionName[];
}

const NEARBY_WIFI_BLOCKER: SetupBlocker = {
  ...CONNECT_FAILURE_KEYS.nearbyWifiDenied,
  actionNames: ['openSettings', 'retry'],
};

const SOURCE_FAILED_BLOCKER: SetupBlocker = {
  icon: 'error-outline',
  titleKey: 'cameraSetup.sourceFailed.title',
  messageKey: 'cameraSetup.sourceFailed.message',
  actionNames: ['retry'],
};

const PERMISSION_BLOCKERS: Record<PermissionName, SetupBlocker> = {
  camera: {
    icon: 'no-photography',
    titleKey: 'cameraSetup.cameraDenied.title',
    messageKey: 'cameraSetup.cameraDenied.message',
    actionNames: ['openSettings'],
  },
  microphone: {
    icon: 'mic-off',
    titleKey: 'cameraSetup.microphoneDenied.title',
    messageKey: 'cameraSetup.microphoneDenied.message',
    actionNames: ['openSettings'],
  },
  gallery: {
    icon: 'photo-library',
    titleKey: 'cameraSetup.galleryDenied.title',
    messageKey: 'cameraSetup.galleryDenied.message',
    actionNames: ['openSettings'],
  },
  nearbyWifi: NEARBY_WIFI_BLOCKER,
  // Setup continues without notifications, so their denial has no wording of its own.
  notifications: SOURCE_FAILED_BLOCKER,
};

const PREPARATION_BLOCKERS: Record<
  Exclude<SourcePreparation['status'], 'ready' | 'permissionDenied'>,
  SetupBlocker | null
> = {
  preparing: null,
  mirroringUnsupported: {
    icon: 'stop-screen-share',
    titleKey: 'cameraSetup.unsupported.title',
    messageKey: 'cameraSetup.unsupported.mirroring',
    actionNames: ['useCamera'],
  },
  captureRefused: {
    icon: 'stop-screen-share',
    titleKey: 'cameraSetup.captureRefused.title',
    messageKey: 'cameraSetup.captureRefused.message',
    actionNames: ['startMirroring'],
  },
  mirroringStopped: {
    icon: 'stop-screen-share',
    titleKey: 'session.ended.mirroringStoppedTitle',
    messageKey: 'cameraSetup.mirroringStopped',
    actionNames: ['startMirroring'],
  },
  failed: SOURCE_FAILED_BLOCKER,
};

const ADVERTISING_BLOCKERS: Record<AdvertisingStatus, SetupBlocker | null> = {
  stopped: null,
  starting: null,
  waiting: null,
  wifiOff: { ...CONNECT_FAILURE_KEYS.wifiOff, actionNames: ['turnOnWifi', 'useUsb'] },
  noNetwork: { ...CONNECT_FAILURE_KEYS.noNetwork, actionNames: ['useDirectWifi', 'useUsb'] },
  cableRequired: { ...CONNECT_FAILURE_KEYS.cableRequired, messageKey: 'cameraSetup.cableRequired', actionNames: [] },
  unsupported: {
    icon: 'block',
    titleKey: 'cameraSetup.unsupported.title',
    messageKey: 'cameraSetup.unsupported.transport',
    actionNames: ['useWifi'],
  },
  nearbyWifiDenied: NEARBY_WIFI_BLOCKER,
  groupFailed: {
    icon: 'link-off',
    titleKey: 'cameraSetup.listenerFailed.title',
    messageKey: 'cameraSetup.groupFailed',
    actionNames: ['retry', 'useWifi'],
  },
  failed: {
    icon: 'link-off',
    titleKey: 'cameraSetup.listenerFailed.title',
    messageKey: 'cameraSetup.listenerFailed.message',
    actionNames: ['retry'],
  },
};

export function getSetupBlocker(
  preparation: SourcePreparation,
  advertisingStatus: AdvertisingStatus,
): SetupBlocker | null {
  if (preparation.status === 'ready') return ADVERTISING_BLOCKERS[advertisingStatus];
  if (preparation.status === 'permissionDenied') return PERMISSION_BLOCKERS[preparation.permission];
  return PREPARATION_BLOCKERS[preparation.status];
}
