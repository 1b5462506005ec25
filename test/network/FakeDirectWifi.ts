import type { DirectWifi, WifiCredentials } from '@/services/platform/DirectWifi';
import { PlatformError } from '@/services/platform/PlatformError';
import type { FakeNetwork } from '@/test/network/FakeNetwork';

export const GROUP_OWNER_ADDRESS = '192.168.49.1';

export class FakeDirectWifi implements DirectWifi {
  failsGroup = false;
  declinesJoin = false;
  /** How long the system's join dialog stays open. */
  joinDelayMs = 0;
  joinRequestCount = 0;
  hostedGroup: WifiCredentials | null = null;
  joinedGroup: WifiCredentials | null = null;
  private cancelJoin: (() => void) | null = null;

  constructor(
    public hostingMethod: DirectWifi['hostingMethod'],
    private readonly network: FakeNetwork,
    private readonly isWifiEnabled: () => boolean,
  ) {}

  async startGroup(credentials: WifiCredentials) {
    if (!this.isWifiEnabled()) throw new PlatformError('ERR_WIFI_OFF', 'Wi-Fi is disabled');
    if (this.failsGroup) throw new PlatformError('ERR_GROUP_FAILED', 'failsGroup is true');
    this.hostedGroup = { ...credentials };
    this.network.applyTopology();
    return GROUP_OWNER_ADDRESS;
  }

  async stopGroup() {
    this.hostedGroup = null;
    this.network.applyTopology();
  }

  async joinGroup({ ssid, passphrase }: WifiCredentials) {
    this.joinRequestCount += 1;
    if (!this.isWifiEnabled()) throw new PlatformError('ERR_WIFI_OFF', 'Wi-Fi is disabled');
    await new Promise<void>((resolve, reject) => {
      const cancelTimer = this.network.clock.startTimeout(this.joinDelayMs, resolve);
      this.cancelJoin = () => {
        cancelTimer();
        reject(new PlatformError('ERR_JOIN_FAILED', 'leaveGroup cancelled the request'));
      };
    });
    const group = this.network.phones
      .map((phone) => phone.directWifi.hostedGroup)
      .find((hostedGroup) => hostedGroup?.ssid === ssid && hostedGroup.passphrase === passphrase);
    if (!group || this.declinesJoin) throw new PlatformError('ERR_JOIN_FAILED', `join failed for ssid ${ssid}`);
    this.joinedGroup = group;
    this.network.applyTopology();
  }

  async leaveGroup() {
    this.cancelJoin?.();
    this.joinedGroup = null;
    this.network.applyTopology();
  }
}
