import type { FakeNetwork } from '@/dev/network/FakeNetwork';
import { CleanupList } from '@/services/events/CleanupList';
import type { DirectWifi, WifiBand, WifiCredentials } from '@/services/platform/DirectWifi';
import { PlatformError } from '@/services/platform/PlatformError';

export const GROUP_OWNER_ADDRESS = '192.168.49.1';

export class FakeDirectWifi implements DirectWifi {
  has5GHz = true;
  failsGroup = false;
  declinesJoin = false;
  /** How long the system's join dialog stays open. */
  joinDelayMs = 0;
  joinRequestCount = 0;
  hostedGroup: WifiCredentials | null = null;
  hostedBand: WifiBand | null = null;
  joinedGroup: WifiCredentials | null = null;
  private isHanging = false;
  private readonly hungCalls = new CleanupList();
  private cancelJoin: (() => void) | null = null;

  constructor(
    public hostingMethod: DirectWifi['hostingMethod'],
    private readonly network: FakeNetwork,
    private readonly isWifiEnabled: () => boolean,
  ) {}

  /** While true, `startGroup` and `joinGroup` stay pending. */
  setHanging(isHanging: boolean): void {
    this.isHanging = isHanging;
    if (!isHanging) this.hungCalls.runAll();
  }

  async startGroup(credentials: WifiCredentials, band: WifiBand): Promise<string> {
    if (!this.isWifiEnabled()) throw new PlatformError('ERR_WIFI_OFF', 'Wi-Fi is disabled');
    if (this.isHanging) await new Promise<void>((resolve) => this.hungCalls.add(resolve));
    if (this.failsGroup) throw new PlatformError('ERR_GROUP_FAILED', 'failsGroup is true');
    if (band === '5GHz' && !this.has5GHz) throw new PlatformError('ERR_GROUP_FAILED', 'has5GHz is false');
    this.hostedGroup = { ...credentials };
    this.hostedBand = band;
    this.network.applyTopology();
    return GROUP_OWNER_ADDRESS;
  }

  async stopGroup(): Promise<void> {
    this.hostedGroup = null;
    this.network.applyTopology();
  }

  async joinGroup({ ssid, passphrase }: WifiCredentials): Promise<void> {
    this.joinRequestCount += 1;
    if (!this.isWifiEnabled()) throw new PlatformError('ERR_WIFI_OFF', 'Wi-Fi is disabled');
    await new Promise<void>((resolve, reject) => {
      const cancelTimer = this.network.clock.startTimeout(this.joinDelayMs, () =>
        this.isHanging ? this.hungCalls.add(resolve) : resolve(),
      );
      this.cancelJoin = () => {
        cancelTimer();
        reject(new PlatformError('ERR_JOIN_FAILED', 'leaveGroup cancelled the request'));
      };
    });
    const group = this.network.phones
      .filter((phone) => this.has5GHz || phone.directWifi.hostedBand !== '5GHz')
      .map((phone) => phone.directWifi.hostedGroup)
      .find((hostedGroup) => hostedGroup?.ssid === ssid && hostedGroup.passphrase === passphrase);
    if (!group || this.declinesJoin) throw new PlatformError('ERR_JOIN_FAILED', `join failed for ssid ${ssid}`);
    this.joinedGroup = group;
    this.network.applyTopology();
  }

  async leaveGroup(): Promise<void> {
    this.cancelJoin?.();
    this.joinedGroup = null;
    this.network.applyTopology();
  }
}
