import type { DatagramSocket } from '@/services/platform/DatagramSocket';
import type { LogError } from '@/services/platform/ServicePlatform';
import { encodePacket, parsePacket } from '@/services/protocol/packetCodec';
import type { Packet, ReportPacket } from '@/services/protocol/packets';
import type { DatagramCipher } from '@/services/transport/datagram/DatagramCipher';
import { LossEstimator } from '@/services/transport/datagram/LossEstimator';
import { ReplayWindow } from '@/services/transport/datagram/ReplayWindow';

export type ArrivalStatistics = Pick<ReportPacket, 'highestCounter' | 'lossFraction' | 'isReordering'>;

/** Packets over a datagram socket. Each one that it emits is authentic and new, but any can be lost or late. */
export class DatagramPath {
  private readonly replayWindow = new ReplayWindow();
  private readonly lossEstimator = new LossEstimator();

  constructor(
    private readonly socket: DatagramSocket,
    private readonly cipher: DatagramCipher,
    private readonly logError: LogError,
  ) {}

  /** The counter of the last datagram sent. */
  get sentCounter(): number {
    return this.cipher.sentCounter;
  }

  get arrivalStatistics(): ArrivalStatistics {
    const { lossFraction, isReordering } = this.lossEstimator;
    return { highestCounter: this.replayWindow.highestCounter, lossFraction, isReordering };
  }

  /** `onPackets` gets the packets of each socket event together. */
  startReceiving(onPackets: (packets: Packet[]) => void): void {
    this.socket.onDatagrams((datagrams) => onPackets(this.readPackets(datagrams)));
  }

  sendPackets(packets: Packet[]): void {
    this.socket.send(this.cipher.encryptDatagrams(packets.map(encodePacket)));
  }

  close(): void {
    this.socket.close();
  }

  private readPackets(datagrams: Uint8Array[]): Packet[] {
    const packets: Packet[] = [];
    for (const { counter, plaintext } of this.cipher.decryptDatagrams(datagrams)) {
      const counterStep = counter - this.replayWindow.highestCounter;
      if (!this.replayWindow.acceptCounter(counter)) continue;
      this.lossEstimator.addArrival(counterStep);
      try {
        const packet = parsePacket(plaintext);
        if (packet) packets.push(packet);
      } catch (error) {
        this.logError('connection.parseDatagram', error);
      }
    }
    return packets;
  }
}
