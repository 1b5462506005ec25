import type { ExplanationKeys } from '@/components/session/sessionMessageKeys';
import type { ConnectFailureReason } from '@/services/pairing/ConnectError';

export const CONNECT_FAILURE_KEYS: Record<ConnectFailureReason, ExplanationKeys> = {
  unrelatedCode: { icon: 'qr-code', titleKey: 'scan.failure.unrelatedCode', messageKey: 'scan.instruction' },
  invalid: {
    icon: 'qr-code-scanner',
    titleKey: 'scan.failure.invalid.title',
    messageKey: 'scan.failure.invalid.message',
  },
  busy: { icon: 'phonelink-lock', titleKey: 'scan.failure.busy.title', messageKey: 'scan.failure.busy.message' },
  version: {
    icon: 'system-update',
    titleKey: 'scan.failure.version.title',
    messageKey: 'scan.failure.version.message',
  },
  timeout: { icon: 'wifi-find', titleKey: 'scan.failure.timeout.title', messageKey: 'scan.failure.timeout.message' },
  refused: { icon: 'videocam-off', titleKey: 'scan.failure.refused.title', messageKey: 'scan.failure.refused.message' },
  wifiOff: { icon: 'wifi-off', titleKey: 'session.wifiOff.title', messageKey: 'session.wifiOff.message' },
  noNetwork: {
    icon: 'signal-wifi-statusbar-null',
    titleKey: 'session.noNetwork.title',
    messageKey: 'session.noNetwork.message',
  },
  cableRequired: {
    icon: 'cable',
    titleKey: 'session.cableRequired.title',
    messageKey: 'session.cableRequired.message',
  },
  localNetworkDenied: {
    icon: 'lan',
    titleKey: 'scan.failure.localNetworkDenied.title',
    messageKey: 'scan.failure.localNetworkDenied.message',
  },
  nearbyWifiDenied: {
    icon: 'wifi-tethering-off',
    titleKey: 'session.nearbyWifiDenied.title',
    messageKey: 'session.nearbyWifiDenied.message',
  },
  joinFailed: {
    icon: 'wifi-tethering-error',
    titleKey: 'scan.failure.joinFailed.title',
    messageKey: 'scan.failure.joinFailed.message',
  },
  hotspotRequired: {
    icon: 'wifi-tethering',
    titleKey: 'scan.failure.hotspotRequired.title',
    messageKey: 'scan.failure.hotspotRequired.message',
  },
  saveFailed: {
    icon: 'sd-card-alert',
    titleKey: 'scan.failure.saveFailed.title',
    messageKey: 'scan.failure.saveFailed.message',
  },
};
