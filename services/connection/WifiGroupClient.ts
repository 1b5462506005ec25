import type { WifiGroup } from '@/services/pairing/cameraTarget';
import { ConnectError, type ConnectFailureReason } from '@/services/pairing/ConnectError';
import { CLOSE_LINGER_MS } from '@/services/platform/Link';
import type { LocalAddress } from '@/services/platform/LocalNetwork';
import { getPlatformErrorCode, PlatformError, type PlatformErrorCode } from '@/services/platform/PlatformError';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import { findSubnetInterface } from '@/services/transport/localAddresses';

/** Spaces automatic requests: each can show a system dialog, and iOS gets its address some time after joining. */
const REJOIN_INTERVAL_MS = 10_000;

const REASONS_BY_ERROR_CODE: Partial<Record<PlatformErrorCode, ConnectFailureReason>> = {
  ERR_JOIN_FAILED: 'joinFailed',
  ERR_PERMISSION_DENIED: 'nearbyWifiDenied',
  ERR_WIFI_OFF: 'wifiOff',
};

interface JoinRequest {
  group: WifiGroup;
  status: 'pending' | 'joined' | 'failed';
  /** Resolves with the failure, or with null after a successful join. */
  outcome?: Promise<ConnectError | null>;
}

/** The monitor's membership of a camera's Wi-Fi Direct group. It keeps at most one join request pending. */
export class WifiGroupClient {
  private readonly leaveTimer: RestartableTimer;
  private request: JoinRequest | null = null;
  private nextRejoinAtMs = 0;

  constructor(private readonly platform: Pick<ServicePlatform, 'clock' | 'directWifi' | 'logError' | 'permissions'>) {
    this.leaveTimer = new RestartableTimer(platform.clock);
  }

  get isJoinPending(): boolean {
    return this.request?.status === 'pending';
  }

  hasJoined(group: WifiGroup): boolean {
    return this.getRequest(group)?.status === 'joined';
  }

  /** Resolves with the failure, or with null once this phone is a member. */
  async joinGroup(group: WifiGroup, addresses: LocalAddress[]): Promise<ConnectError | null> {
    let request = this.getRequest(group);
    // The system ends a membership without an event, which shows only as the loss of its address.
    const isMember = request?.status === 'joined' && findSubnetInterface(group.address.host, addresses);
    if (!request || (request.status !== 'pending' && !isMember)) {
      const previousGroupLeft = this.leaveGroup();
      request = { group, status: 'pending' };
      this.request = request;
      request.outcome = this.sendRequest(request, previousGroupLeft);
    }
    return request.outcome ?? null;
  }

  /** Joins in the background, for a later automatic retry. */
  rejoinGroup(group: WifiGroup, addresses: LocalAddress[]): void {
    if (this.platform.clock.getMonotonicMs() >= this.nextRejoinAtMs) void this.joinGroup(group, addresses);
  }

  /** Cancels a `releaseGroup` that has not taken effect. */
  retainGroup(): void {
    this.leaveTimer.cancel();
  }

  /** Cancels a pending request at once. A member stays until a closed connection has delivered its last messages. */
  releaseGroup(): void {
    if (this.request?.status !== 'joined') void this.leaveGroup();
    else this.leaveTimer.startUnlessPending(CLOSE_LINGER_MS, () => void this.leaveGroup());
  }

  private getRequest({ credentials }: WifiGroup): JoinRequest | null {
    return this.request?.group.credentials.ssid === credentials.ssid ? this.request : null;
  }

  private async sendRequest(request: JoinRequest, previousGroupLeft: Promise<void>): Promise<ConnectError | null> {
    const { clock, directWifi, logError, permissions } = this.platform;
    const { credentials } = request.group;
    try {
      await previousGroupLeft;
      const status = await permissions.request('nearbyWifi');
      if (status !== 'granted') throw new PlatformError('ERR_PERMISSION_DENIED', `nearbyWifi is ${status}`);
      if (this.request !== request) throw new PlatformError('ERR_JOIN_FAILED', 'the request was cancelled');
      await directWifi.joinGroup(credentials);
      request.status = 'joined';
      this.nextRejoinAtMs = clock.getMonotonicMs() + REJOIN_INTERVAL_MS;
      return null;
    } catch (error) {
      const reason = REASONS_BY_ERROR_CODE[getPlatformErrorCode(error)];
      if (!reason) logError('directWifi.joinGroup', error);
      if (reason !== 'wifiOff') this.nextRejoinAtMs = clock.getMonotonicMs() + REJOIN_INTERVAL_MS;
      request.status = 'failed';
      return new ConnectError(reason ?? 'joinFailed', `joinGroup failed for ssid ${credentials.ssid}`, {
        cause: error,
      });
    }
  }

  private async leaveGroup(): Promise<void> {
    this.retainGroup();
    if (!this.request) return;
    this.request = null;
    const { directWifi, logError } = this.platform;
    await directWifi.leaveGroup().catch((error: unknown) => logError('directWifi.leaveGroup', error));
  }
}
