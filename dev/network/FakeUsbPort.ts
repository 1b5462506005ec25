import { concatBytes } from '@noble/hashes/utils.js';

import type { FakeTransmitter } from '@/dev/network/FakeTransmitter';
import { EventChannel } from '@/services/events/EventChannel';
import { PlatformError } from '@/services/platform/PlatformError';
import type { UsbPort } from '@/services/platform/UsbPort';

const MAX_TRANSFER_BYTES = 16_383;
const PACKET_BYTES = 512;

/** One end of an accessory pipe. Bytes that reach a closed port are lost. */
export class FakeUsbPort implements UsbPort {
  isOpen = false;
  /** A phone shows its USB access dialog once per opening. */
  openCount = 0;
  private peer: FakeUsbPort | null = null;
  private stalledBytes: Uint8Array | null = null;
  private readonly writeRejections = new Set<(error: Error) => void>();
  private readonly data = new EventChannel<Uint8Array>();
  private readonly attachChange = new EventChannel<boolean>();
  readonly onData = this.data.subscribe;
  readonly onAttachChange = this.attachChange.subscribe;

  constructor(
    readonly isSupported: boolean,
    private readonly transmitter: FakeTransmitter,
  ) {}

  open(): void {
    if (this.isOpen || !this.isSupported) return;
    this.isOpen = true;
    this.openCount += 1;
    if (this.peer) this.attachChange.emit(true);
  }

  close(): void {
    this.isOpen = false;
  }

  isAttached(): boolean {
    return this.isOpen && this.peer !== null;
  }

  async write(transfer: Uint8Array): Promise<void> {
    const { peer } = this;
    if (!peer || !this.isOpen) throw new PlatformError('ERR_USB_DETACHED', 'the port is not attached');
    if (transfer.length > MAX_TRANSFER_BYTES) throw new RangeError(`transfer length ${transfer.length} is too large`);

    // A transfer that ends on a packet boundary stays in the reader's buffer until the next one ends.
    const bytes = this.stalledBytes ? concatBytes(this.stalledBytes, transfer) : transfer;
    this.stalledBytes = transfer.length % PACKET_BYTES === 0 ? bytes : null;
    if (this.stalledBytes) return;

    await new Promise<void>((resolve, reject) => {
      this.writeRejections.add(reject);
      this.transmitter.enqueue(this, {
        bytes,
        deliverSegment: (segment) => peer.receiveBytes(segment),
        onSent: () => {
          this.writeRejections.delete(reject);
          resolve();
        },
      });
    });
  }

  /** The pipe outlives the peer's app, so this end gets no event when that app restarts. */
  replacePeer(killedPort: FakeUsbPort, relaunchedPort: FakeUsbPort): void {
    if (this.peer !== killedPort) return;
    this.peer = relaunchedPort;
    relaunchedPort.setPeer(this);
  }

  setPeer(peer: FakeUsbPort | null): void {
    if (peer === this.peer) return;
    this.peer = peer;
    this.stalledBytes = null;
    this.transmitter.discardFlow(this);
    for (const reject of this.writeRejections) reject(new PlatformError('ERR_USB_DETACHED', 'the cable was removed'));
    this.writeRejections.clear();
    if (this.isOpen) this.attachChange.emit(peer !== null);
  }

  /** Copies `bytes` into this phone's realm, as `FakeStream` does. */
  private receiveBytes(bytes: Uint8Array): void {
    if (this.isAttached()) this.data.emit(new Uint8Array(bytes));
  }
}
