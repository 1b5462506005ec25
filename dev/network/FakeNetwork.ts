import { FakeMedium } from '@/dev/network/FakeMedium';
import { FakeNetworkPhone } from '@/dev/network/FakeNetworkPhone';
import type { PhonePlatform } from '@/services/protocol/deviceIdentity';

const FIRST_HOST_NUMBER = 10;
const HOST_NUMBER_COUNT = 240;

/** Phones on one Wi-Fi router, at 192.168.1.10, 192.168.1.11 and so on. Bytes move only when the clock runs. */
export class FakeNetwork extends FakeMedium {
  /** The router forwards nothing between phones, as on a guest network. Applies to new streams. */
  isolatesClients = false;
  blocksMulticast = false;
  phones: FakeNetworkPhone[] = [];
  private addedPhoneCount = 0;

  get openListenerCount(): number {
    return this.phones.filter((phone) => phone.link.listener !== null).length;
  }

  addPhone({ platform = 'android' }: { platform?: PhonePlatform } = {}): FakeNetworkPhone {
    const hostNumber = FIRST_HOST_NUMBER + (this.addedPhoneCount++ % HOST_NUMBER_COUNT);
    const phone = new FakeNetworkPhone(this, platform, hostNumber);
    this.phones.push(phone);
    return phone;
  }

  /** Imitates a killed app: peers see its streams close, and its interfaces never reach a phone again. */
  removePhone({ link }: Pick<FakeNetworkPhone, 'link'>): void {
    for (const stream of link.getOpenStreams()) stream.close();
    this.phones.find((phone) => phone.link === link)?.usbPort.setPeer(null);
    this.phones = this.phones.filter((phone) => phone.link !== link);
    this.applyTopology();
  }

  /** Two Android phones get an accessory pipe. With an iPhone, both get a wired interface. */
  connectCable(first = this.phones[0], second = this.phones[1]): void {
    const hasPipe = first.usbPort.isSupported && second.usbPort.isSupported;
    first.hasWiredInterface = second.hasWiredInterface = !hasPipe;
    first.usbPort.setPeer(hasPipe ? second.usbPort : null);
    second.usbPort.setPeer(hasPipe ? first.usbPort : null);
    if (hasPipe) return;
    first.emitChange();
    second.emitChange();
  }

  disconnectCable(): void {
    for (const phone of this.phones) {
      phone.usbPort.setPeer(null);
      phone.hasWiredInterface = false;
      phone.emitChange();
    }
  }

  /** Propagates a change of interfaces, groups or advertised services to every phone. */
  applyTopology(): void {
    const hostedGroups = this.phones.map((phone) => phone.directWifi.hostedGroup);
    for (const { directWifi } of this.phones) {
      if (!hostedGroups.includes(directWifi.joinedGroup)) directWifi.joinedGroup = null;
    }
    for (const phone of this.phones) {
      phone.failUnroutableStreams();
      phone.discovery.emitPeers();
    }
  }
}
