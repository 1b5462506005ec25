import type { Clock } from '@/services/time/Clock';
import { DeadlineTimer } from '@/services/time/DeadlineTimer';

const MIN_SHARD_DATAGRAM_BYTES = 1194;
const NEXT_DATAGRAM_TIMEOUT_MS = 1;

/** Groups arriving datagrams into events as the native sockets do: a full one waits briefly for the next. */
export class DatagramBatcher {
  private readonly datagrams: Uint8Array[] = [];
  private readonly timer: DeadlineTimer;

  constructor(
    private readonly clock: Clock,
    private readonly onBatch: (datagrams: Uint8Array[]) => void,
  ) {
    this.timer = new DeadlineTimer(clock, () => this.emitBatch());
  }

  addDatagram(datagram: Uint8Array): void {
    this.datagrams.push(datagram);
    if (datagram.length < MIN_SHARD_DATAGRAM_BYTES) this.emitBatch();
    else this.timer.setDeadline(this.clock.getMonotonicMs() + NEXT_DATAGRAM_TIMEOUT_MS);
  }

  private emitBatch(): void {
    this.timer.stop();
    this.onBatch(this.datagrams.splice(0));
  }
}
