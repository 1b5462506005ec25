import type { NetworkSnapshot } from '@/services/connection/listCandidates';
import type { CameraTarget } from '@/services/pairing/cameraTarget';
import type { ConnectFailureReason } from '@/services/pairing/ConnectError';
import { hasSharedNetwork, hasWiredInterface, isLocalHost } from '@/services/transport/localAddresses';

/** Reasons that another pass over the candidates cannot change, most specific first. */
export const FINAL_REASONS: readonly ConnectFailureReason[] = ['saveFailed', 'version', 'busy', 'invalid'];

/** Returns the reason whose advice is most likely to help, given why each candidate of one pass failed. */
export function diagnoseFailure(
  { address, group, qrSecret, transport }: CameraTarget,
  { addresses, connectsByName, isUsbAttached, isWifiEnabled }: NetworkSnapshot,
  candidateReasons: ConnectFailureReason[],
): ConnectFailureReason {
  const finalReason = FINAL_REASONS.find((reason) => candidateReasons.includes(reason));
  if (finalReason) return finalReason;
  if (candidateReasons.includes('localNetworkDenied')) return 'localNetworkDenied';

  // Nothing on a cable drops packets, so silence there means that the other app is not listening.
  if (transport === 'usb') return isUsbAttached || hasWiredInterface(addresses) ? 'refused' : 'cableRequired';
  if (transport === 'direct' && !group && !connectsByName) return 'hotspotRequired';
  if (transport === 'wifi' && !hasSharedNetwork(addresses)) return isWifiEnabled === false ? 'wifiOff' : 'noNetwork';

  const scannedHost = qrSecret === null ? undefined : (group?.address ?? address)?.host;
  if (scannedHost && !isLocalHost(scannedHost, addresses)) return 'invalid';
  return candidateReasons.includes('refused') ? 'refused' : 'timeout';
}
