import { TaskQueue } from '@/services/events/TaskQueue';
import type { PairingKeychain } from '@/services/pairing/PairingKeychain';
import type { WifiBand, WifiCredentials } from '@/services/platform/DirectWifi';
import { CLOSE_LINGER_MS } from '@/services/platform/Link';
import type { LocalAddress } from '@/services/platform/LocalNetwork';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { rejectAfterTimeout } from '@/services/time/rejectAfterTimeout';
import { RestartableTimer } from '@/services/time/RestartableTimer';

const START_TIMEOUT_MS = 20_000;

interface HostedGroup {
  host: string;
  credentials: WifiCredentials;
}

/** The Wi-Fi Direct group of an Android camera. */
export class WifiGroupHost {
  private readonly nativeCalls = new TaskQueue();
  private readonly stopTimer: RestartableTimer;
  /** Set from the start request until the group stops or fails to start. */
  private group: Promise<HostedGroup> | null = null;
  private groupHost: string | null = null;
  private hadGroupAddress = false;

  constructor(
    private readonly platform: Pick<ServicePlatform, 'clock' | 'directWifi' | 'logError'>,
    private readonly keychain: PairingKeychain,
  ) {
    this.stopTimer = new RestartableTimer(platform.clock);
  }

  /** Starts the group unless it is running. Rejects as `DirectWifi.startGroup` does, and while that hangs. */
  ensureGroup(addresses: LocalAddress[], band: WifiBand): Promise<HostedGroup> {
    this.stopTimer.cancel();

    // The system removes a group without an event, which shows only as the loss of its address.
    const hasGroupAddress = addresses.some(({ address }) => address === this.groupHost);
    if (this.hadGroupAddress && !hasGroupAddress) this.stopGroup();
    this.hadGroupAddress = hasGroupAddress;
    if (!this.group) {
      const group = this.nativeCalls.enqueue(() => this.startGroup(band));
      this.group = group;
      group.catch(() => {
        if (this.group === group) this.group = null;
      });
    }
    return rejectAfterTimeout(this.platform.clock, this.group, START_TIMEOUT_MS);
  }

  /** Stops the group once a connection that has just closed has had time to deliver its last messages. */
  releaseGroup(): void {
    if (this.group) this.stopTimer.startUnlessPending(CLOSE_LINGER_MS, () => this.stopGroup());
  }

  stopGroup(): void {
    if (!this.group) return;
    this.group = null;
    const { directWifi, logError } = this.platform;
    this.nativeCalls
      .enqueue(() => directWifi.stopGroup())
      .catch((error: unknown) => logError('directWifi.stopGroup', error));
  }

  private async startGroup(band: WifiBand): Promise<HostedGroup> {
    const credentials = await this.keychain.getOwnWifiCredentials();
    const { directWifi } = this.platform;
    const host = await directWifi.startGroup(credentials, band).catch((error: unknown) => {
      // Some phones and some countries allow no group on 5 GHz.
      if (band !== '5GHz' || getPlatformErrorCode(error) !== 'ERR_GROUP_FAILED') throw error;
      return directWifi.startGroup(credentials, 'auto');
    });
    this.groupHost = host;
    return { host, credentials };
  }
}
