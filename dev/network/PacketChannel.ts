import { isTransportUp } from '@/dev/network/topology';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { Subscribe } from '@/services/events/EventChannel';
import type { Transport } from '@/services/protocol/transports';

const CABLE_SPEED = { delayMs: 0, bandwidthMbps: 200 };

export type PacketBody =
  | { type: 'connect'; streamId: string; port: number }
  | { type: 'accept' | 'close'; streamId: string }
  | { type: 'data'; streamId: string; bytes: Uint8Array }
  | { type: 'accessoryData'; bytes: Uint8Array };

export type Packet = PacketBody & { transport: Transport };

/** Carries packets to the other phone in order. While the transport is down it holds them, as TCP does. */
export class PacketChannel {
  private readonly queue: { packet: Packet; arrivesAtMs: number }[] = [];
  private busyUntilMs = 0;

  constructor(
    private readonly environment: PhoneEnvironment,
    readonly transport: Transport,
  ) {
    const onUpChange = environment.watchValue(() => this.isUp());
    onUpChange(() => environment.clock.startTimeout(0, () => this.deliverDuePackets()));
  }

  readonly onPacket: Subscribe<PacketBody> = (listener) =>
    this.environment.releaseOnExit(
      this.environment.phone.incomingPackets.subscribe((packet) => {
        // The clone belongs to this iframe's realm, so that `instanceof Uint8Array` holds.
        if (packet.transport === this.transport) listener(structuredClone(packet));
      }),
    );

  isUp(): boolean {
    return isTransportUp(this.environment, this.transport);
  }

  sendPacket(body: PacketBody): void {
    const { clock, linkConditions } = this.environment;
    const { delayMs, bandwidthMbps } = this.transport === 'usb' ? CABLE_SPEED : linkConditions;
    const nowMs = clock.getMonotonicMs();
    const bitCount = 'bytes' in body ? body.bytes.length * 8 : 0;
    this.busyUntilMs = Math.max(this.busyUntilMs, nowMs) + bitCount / (bandwidthMbps * 1000);
    const arrivesAtMs = this.busyUntilMs + delayMs;
    this.queue.push({ packet: { ...body, transport: this.transport }, arrivesAtMs });
    clock.startTimeout(Math.ceil(arrivesAtMs - nowMs), () => this.deliverDuePackets());
  }

  /** For an app that is exiting, and so has no timers left. */
  sendPacketImmediately(body: PacketBody): void {
    if (this.isUp()) this.environment.otherPhone.incomingPackets.emit({ ...body, transport: this.transport });
  }

  private deliverDuePackets(): void {
    const nowMs = this.environment.clock.getMonotonicMs();
    while (this.isUp() && this.queue.length > 0 && this.queue[0].arrivesAtMs <= nowMs) {
      const [{ packet }] = this.queue.splice(0, 1);
      this.environment.otherPhone.incomingPackets.emit(packet);
    }
  }
}
