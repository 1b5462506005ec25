import { TaskQueue } from '@/services/events/TaskQueue';
import type { PairingKeychain } from '@/services/pairing/PairingKeychain';
import type { WifiCredentials } from '@/services/platform/DirectWifi';
import { CLOSE_LINGER_MS } from '@/services/platform/Link';
import type { LocalAddress } from '@/services/platform/LocalNetwork';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { RestartableTimer } from '@/services/time/RestartableTimer';

interface HostedGroup {
  host: string;
  credentials: WifiCredentials;
}

/** The Wi-Fi Direct group of an Android camera. */
export class WifiGroupHost {
  private readonly nativeCalls = new TaskQueue();
  private readonly stopTimer: RestartableTimer;
  private group: HostedGroup | null = null;
  private hadGroupAddress = false;

  constructor(
    private readonly platform: Pick<ServicePlatform, 'clock' | 'directWifi' | 'logError'>,
    private readonly keychain: PairingKeychain,
  ) {
    this.stopTimer = new RestartableTimer(platform.clock);
  }

  /** Starts the group unless it is running. Rejects as `DirectWifi.startGroup` does. */
  async ensureGroup(addresses: LocalAddress[]): Promise<HostedGroup> {
    this.stopTimer.cancel();

    // The system removes a group without an event, which shows only as the loss of its address.
    const hasGroupAddress = addresses.some(({ address }) => address === this.group?.host);
    if (this.hadGroupAddress && !hasGroupAddress) this.stopGroup();
    this.hadGroupAddress = hasGroupAddress;
    if (this.group) return this.group;

    const credentials = await this.keychain.getOwnWifiCredentials();
    const host = await this.nativeCalls.enqueue(() => this.platform.directWifi.startGroup(credentials));
    this.group = { host, credentials };
    return this.group;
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
}
