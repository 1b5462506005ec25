import { EventChannel } from '@/services/events/EventChannel';
import type { Packet, ReportPacket } from '@/services/protocol/packets';
import { BodyReassembler } from '@/services/transport/datagram/BodyReassembler';
import type { ArrivalStatistics, DatagramPath } from '@/services/transport/datagram/DatagramPath';
import { isHeavyLoss } from '@/services/transport/datagram/LossEstimator';
import type { Route } from '@/services/transport/datagram/RouteSelector';

/** A report in the middle of a slow frame tells the sender that the link is slow and not down. */
const MAX_REPORT_DELAY_MS = 15;
/** The probes that a slow link has queued arrive together, and need only one answer. */
const MIN_PROBE_ANSWER_INTERVAL_MS = 10;
const NO_ARRIVALS: ArrivalStatistics = { highestCounter: 0, lossFraction: 0, isReordering: false };

/** Emits each video body once and in order, whichever route it took, and reports what has arrived. */
export class BodyReceiver {
  private readonly reassembler = new BodyReassembler();
  private readonly bodies = new EventChannel<Uint8Array>();
  private deliveredAtMs = 0;
  private reportDeadlineMs = Infinity;
  private nextProbeAnswerMs = 0;

  readonly onBody = this.bodies.subscribe;

  constructor(
    private readonly sendOnStream: (packet: Packet) => void,
    private readonly datagramPath: DatagramPath | null,
  ) {}

  private get arrivalStatistics(): ArrivalStatistics {
    return this.datagramPath?.arrivalStatistics ?? NO_ARRIVALS;
  }

  /** Takes the bodies, shards and probes among `packets`, and answers them at most once. */
  receivePackets(packets: Packet[], route: Route, linkTimeMs: number): void {
    const completeBodies: Uint8Array[] = [];
    for (const packet of packets) {
      if (packet.kind === 'body') {
        this.reassembler.addBody(packet);
      } else if (packet.kind === 'shard') {
        this.reassembler.addShard(packet);
        const delayMs = packet.requestsReport ? 0 : MAX_REPORT_DELAY_MS;
        this.reportDeadlineMs = Math.min(this.reportDeadlineMs, linkTimeMs + delayMs);
      } else if (packet.kind === 'probe' && (route === 'stream' || linkTimeMs >= this.nextProbeAnswerMs)) {
        this.reportDeadlineMs = linkTimeMs;
        this.nextProbeAnswerMs = linkTimeMs + MIN_PROBE_ANSWER_INTERVAL_MS;
      }
      completeBodies.push(...this.reassembler.takeCompleteBodies());
    }

    // Under heavy loss, the shard that requests a report or the answer to the last probe may be lost too.
    const hasShardOrProbe = packets.some(({ kind }) => kind === 'shard' || kind === 'probe');
    if (hasShardOrProbe && isHeavyLoss(this.arrivalStatistics.lossFraction)) this.reportDeadlineMs = linkTimeMs;

    if (completeBodies.length > 0) this.deliveredAtMs = linkTimeMs;
    if (completeBodies.length > 0 || linkTimeMs >= this.reportDeadlineMs) this.sendReport(route);
    for (const body of completeBodies) this.bodies.emit(body);
  }

  private sendReport(route: Route): void {
    const { reassembler, datagramPath } = this;
    const report: ReportPacket = {
      kind: 'report',
      ...this.arrivalStatistics,
      deliveredSeq: reassembler.deliveredSeq,
      deliveredAtMs: this.deliveredAtMs,
      newestSeq: reassembler.newestSeq,
      missingRanges: reassembler.listMissingRanges(),
    };
    this.reportDeadlineMs = Infinity;
    if (route === 'stream') this.sendOnStream(report);
    else datagramPath?.sendPackets(isHeavyLoss(report.lossFraction) ? [report, report] : [report]);
  }
}
