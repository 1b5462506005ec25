import { EventChannel } from '@/services/events/EventChannel';
import { countDataShards, type BodyPacket, type Packet, type ReportPacket } from '@/services/protocol/packets';
import type { Clock } from '@/services/time/Clock';
import type { DatagramPath } from '@/services/transport/datagram/DatagramPath';
import { RouteSelector, type Route } from '@/services/transport/datagram/RouteSelector';
import { ShardSender } from '@/services/transport/datagram/ShardSender';
import type { VideoDelivery } from '@/services/transport/PeerConnection';

/** A delivery is gradual if no report added more than this fraction of the body. */
const MAX_GRADUAL_STEP_FRACTION = 0.4;

type Progress = Pick<ReportPacket, 'deliveredSeq' | 'newestSeq' | 'missingRanges'>;

function getFirstMissingIndex({ missingRanges }: Progress): number {
  return missingRanges.at(0)?.firstIndex ?? 0;
}

function isAheadOf(progress: Progress, earlierProgress: Progress): boolean {
  if (progress.deliveredSeq !== earlierProgress.deliveredSeq) {
    return progress.deliveredSeq > earlierProgress.deliveredSeq;
  }
  // A body that a later one has overtaken grows only by retransmissions: the link is dropping datagrams, not slow.
  const isOvertaken = progress.newestSeq > progress.deliveredSeq + 1;
  return !isOvertaken && getFirstMissingIndex(progress) > getFirstMissingIndex(earlierProgress);
}

/** Delivers every video body, by datagrams where they get through and by the stream otherwise. */
export class BodySender {
  sentSeq = 0;
  private undeliveredBodies: BodyPacket[] = [];
  private progress: Progress = { deliveredSeq: 0, newestSeq: 0, missingRanges: [] };
  /** The most shards of the oldest undelivered body that one report has added. */
  private maxStepShardCount = 0;
  private readonly datagrams: { shardSender: ShardSender; routeSelector: RouteSelector } | null;
  private readonly deliveries = new EventChannel<VideoDelivery>();
  private readonly retransmissions = new EventChannel();

  readonly onDelivery = this.deliveries.subscribe;
  readonly onRetransmit = this.retransmissions.subscribe;

  constructor(
    clock: Clock,
    private readonly sendOnStream: (packet: Packet) => void,
    datagramPath: DatagramPath | null,
  ) {
    this.datagrams = datagramPath && {
      shardSender: new ShardSender(clock, datagramPath, () => this.retransmissions.emit()),
      routeSelector: new RouteSelector(clock, datagramPath, {
        sendStreamProbe: () => sendOnStream({ kind: 'probe', paddingLength: 0 }),
        onRouteChange: (route) => this.moveUndeliveredBodies(route),
      }),
    };
  }

  start(): void {
    this.datagrams?.routeSelector.start();
  }

  stop(): void {
    this.datagrams?.routeSelector.stop();
    this.datagrams?.shardSender.stop();
  }

  sendBody(body: Uint8Array): void {
    const packet: BodyPacket = { kind: 'body', sequenceNumber: ++this.sentSeq, body };
    this.undeliveredBodies.push(packet);
    if (this.undeliveredBodies.length === 1) this.recordProgress();
    if (this.datagrams?.routeSelector.route === 'datagrams') this.datagrams.shardSender.sendBody(packet);
    else this.sendOnStream(packet);
  }

  handleReport(report: ReportPacket, route: Route): void {
    const { deliveredSeq, deliveredAtMs } = report;
    const deliveredBodies = this.undeliveredBodies.filter(({ sequenceNumber }) => sequenceNumber <= deliveredSeq);
    this.undeliveredBodies = this.undeliveredBodies.filter(({ sequenceNumber }) => sequenceNumber > deliveredSeq);
    if (route === 'stream') this.datagrams?.routeSelector.handleStreamReport();
    else this.datagrams?.routeSelector.handleDatagramReport(report.highestCounter);
    const wasAnyLost = this.datagrams?.shardSender.handleReport(report);

    if (!isAheadOf(report, this.progress)) return;
    const shardCount = deliveredBodies.reduce((total, { body }) => total + countDataShards(body.length), 0);
    const arrivedShardCount = deliveredBodies.length > 0 ? shardCount : getFirstMissingIndex(report);
    this.maxStepShardCount = Math.max(this.maxStepShardCount, arrivedShardCount - getFirstMissingIndex(this.progress));
    this.progress = report;
    if (deliveredBodies.length > 0 || !wasAnyLost) this.recordProgress();
    if (deliveredBodies.length === 0) return;

    const isGradual = route === 'stream' ? null : this.maxStepShardCount <= shardCount * MAX_GRADUAL_STEP_FRACTION;
    this.maxStepShardCount = getFirstMissingIndex(report);
    this.deliveries.emit({ deliveredSeq, deliveredAtMs, isGradual });
  }

  private moveUndeliveredBodies(route: Route): void {
    this.datagrams?.shardSender.stop();
    for (const packet of this.undeliveredBodies) {
      if (route === 'stream') this.sendOnStream(packet);
      else this.datagrams?.shardSender.adoptBody(packet);
    }
    this.recordProgress();
  }

  private recordProgress(): void {
    this.datagrams?.routeSelector.recordProgress(this.undeliveredBodies.length > 0);
  }
}
