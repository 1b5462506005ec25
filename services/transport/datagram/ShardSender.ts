import {
  countDataShards,
  type BodyPacket,
  type Packet,
  type ReportPacket,
  type ShardPacket,
} from '@/services/protocol/packets';
import type { Clock } from '@/services/time/Clock';
import type { DatagramPath } from '@/services/transport/datagram/DatagramPath';
import { isHeavyLoss } from '@/services/transport/datagram/LossEstimator';
import { ProbeTimer } from '@/services/transport/datagram/ProbeTimer';
import { ShardSet } from '@/services/transport/datagram/ShardSet';

const MIN_PROTECTED_LOSS_FRACTION = 0.003;
/** At 5% loss, this leaves about one frame in ten to retransmission. */
const PARITY_SHARDS_PER_LOSS = 5;
const MAX_PARITY_FRACTION = 1 / 3;
const MIN_OUTAGE_MS = 50;
const MAX_DOUBLED_SHARD_COUNT = 4;
const MAX_COPY_COUNT = 4;
const BURST_TAIL_FRACTION = 0.25;

/** Datagrams sent together. The last one requests a report. */
interface Burst {
  lastCounter: number;
  datagramCount: number;
  sentAtMs: number;
}

interface TrackedBody {
  sequenceNumber: number;
  shards: ShardSet;
  /** The latest burst with any of its shards. */
  burst: Burst;
}

function getParityCount(bodyLength: number, lossFraction: number): number {
  if (lossFraction < MIN_PROTECTED_LOSS_FRACTION) return 0;
  return Math.ceil(countDataShards(bodyLength) * Math.min(lossFraction * PARITY_SHARDS_PER_LOSS, MAX_PARITY_FRACTION));
}

/** More copies of a missing shard cost less than the round trip that another loss would add. */
function getCopyCount(missingCount: number, dataCount: number, lossFraction: number): number {
  // The copies together are about as large as the body, for which the link had room.
  if (isHeavyLoss(lossFraction)) return Math.min(Math.round(dataCount / missingCount), MAX_COPY_COUNT);
  return missingCount <= MAX_DOUBLED_SHARD_COUNT ? 2 : 1;
}

/** Under heavy loss the whole tail of a burst is often lost, so a report need not cover it. */
function isBurstAnswered({ lastCounter, datagramCount }: Burst, report: ReportPacket): boolean {
  const tailCount = isHeavyLoss(report.lossFraction) ? datagramCount * BURST_TAIL_FRACTION : 0;
  return report.highestCounter >= lastCounter - tailCount;
}

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function createShardPackets(sequenceNumber: number, shards: ShardSet, shardIndexes: number[]): ShardPacket[] {
  const { bodyLength, parityCount } = shards;
  return shardIndexes.map((shardIndex, position) => ({
    kind: 'shard',
    requestsReport: position === shardIndexes.length - 1,
    sequenceNumber,
    bodyLength,
    parityCount,
    shardIndex,
    payload: shards.getPayload(shardIndex),
  }));
}

function listMissingIndexes({ sequenceNumber, shards }: TrackedBody, report: ReportPacket): number[] {
  const dataIndexes = listIndexes(shards.dataCount);
  if (sequenceNumber > report.newestSeq) return dataIndexes;
  const ranges = report.missingRanges.filter((range) => range.sequenceNumber === sequenceNumber);
  return dataIndexes.filter((index) => ranges.some((range) => range.firstIndex <= index && index <= range.lastIndex));
}

/**
 * Sends bodies as shards with parity, and retransmits until each is delivered. A shard counts as lost only once a
 * later datagram has arrived or a report shows heavy loss, never after a timeout, so a link that has merely slowed
 * gets nothing twice.
 */
export class ShardSender {
  private bodies: TrackedBody[] = [];
  private unansweredBursts: Burst[] = [];
  private lossFraction = 0;
  private readonly probeTimer: ProbeTimer;

  constructor(
    private readonly clock: Clock,
    private readonly path: DatagramPath,
    /** Called once what an outage or heavy loss dropped has been sent again. */
    private readonly onRetransmit: () => void,
  ) {
    this.probeTimer = new ProbeTimer(clock, () => this.sendProbe());
  }

  sendBody({ sequenceNumber, body }: BodyPacket): void {
    const shards = ShardSet.fromBody(body, getParityCount(body.length, this.lossFraction));
    const shardIndexes = listIndexes(shards.dataCount + shards.parityCount);
    const burst = this.sendBurst(createShardPackets(sequenceNumber, shards, shardIndexes));
    this.trackBody({ sequenceNumber, shards, burst });
  }

  /** Takes over a body that was sent on the stream, and sends it only if a probe overtakes it. */
  adoptBody({ sequenceNumber, body }: BodyPacket): void {
    this.trackBody({ sequenceNumber, shards: ShardSet.fromBody(body, 0), burst: this.sendProbe() });
  }

  /** Returns true if `report` caused a retransmission. */
  handleReport(report: ReportPacket): boolean {
    const nowMs = this.clock.getMonotonicMs();
    this.lossFraction = report.lossFraction;
    const isLossHeavy = isHeavyLoss(report.lossFraction);
    this.bodies = this.bodies.filter(({ sequenceNumber }) => sequenceNumber > report.deliveredSeq);

    const answeredBurst = this.unansweredBursts.findLast((burst) => isBurstAnswered(burst, report));
    let wasAnyLost = false;
    if (answeredBurst) {
      this.unansweredBursts = this.unansweredBursts.filter((burst) => !isBurstAnswered(burst, report));
      this.probeTimer.addRoundTrip(nowMs - answeredBurst.sentAtMs);
      wasAnyLost = this.retransmitLostShards(report, answeredBurst);
      const { silentSinceMs, firstProbeAtMs } = this.probeTimer;
      // A link that answers the first probe was not down: its queue overflowed.
      const wasOutage = nowMs - silentSinceMs >= MIN_OUTAGE_MS && answeredBurst.sentAtMs > firstProbeAtMs;
      if (wasAnyLost && (wasOutage || isLossHeavy)) this.onRetransmit();
    }

    if (this.bodies.length === 0) {
      // A burst that stays unanswered until the next frame would count the wait for that frame as its round trip.
      this.unansweredBursts = [];
      this.probeTimer.suspend();
      return false;
    }
    // A report that overtakes a burst shows a slow link, on which more probes would only lengthen the queue.
    this.probeTimer.raiseRoundTrip(nowMs - (this.unansweredBursts.at(0)?.sentAtMs ?? nowMs));
    this.probeTimer.expectReport(nowMs, wasAnyLost || isLossHeavy);
    return wasAnyLost;
  }

  /** Forgets every body. */
  stop(): void {
    this.bodies = [];
    this.unansweredBursts = [];
    this.probeTimer.stop();
  }

  private trackBody(body: TrackedBody): void {
    if (this.bodies.length === 0) this.probeTimer.expectReport(body.burst.sentAtMs, isHeavyLoss(this.lossFraction));
    this.bodies.push(body);
  }

  private retransmitLostShards(report: ReportPacket, answeredBurst: Burst): boolean {
    let wasAnyLost = false;
    const reorderingMs = report.isReordering ? this.probeTimer.roundTripMs : 0;
    for (const body of this.bodies) {
      const { lastCounter, sentAtMs } = body.burst;
      if (lastCounter > answeredBurst.lastCounter || sentAtMs + reorderingMs > answeredBurst.sentAtMs) continue;
      const missingIndexes = listMissingIndexes(body, report);
      if (missingIndexes.length === 0) continue;
      const copyCount = getCopyCount(missingIndexes.length, body.shards.dataCount, report.lossFraction);
      const shardIndexes = listIndexes(copyCount).flatMap(() => missingIndexes);
      body.burst = this.sendBurst(createShardPackets(body.sequenceNumber, body.shards, shardIndexes));
      wasAnyLost = true;
    }
    return wasAnyLost;
  }

  private sendProbe(): Burst {
    return this.sendBurst([{ kind: 'probe', paddingLength: 0 }]);
  }

  private sendBurst(packets: Packet[]): Burst {
    this.path.sendPackets(packets);
    const burst = {
      lastCounter: this.path.sentCounter,
      datagramCount: packets.length,
      sentAtMs: this.clock.getMonotonicMs(),
    };
    this.unansweredBursts.push(burst);
    return burst;
  }
}
