import { HEADER_BYTES } from '@/services/protocol/packetCodec';
import type { Clock } from '@/services/time/Clock';
import { DeadlineTimer } from '@/services/time/DeadlineTimer';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import { MAX_DATAGRAM_PACKET_BYTES } from '@/services/transport/datagram/DatagramCipher';
import type { DatagramPath } from '@/services/transport/datagram/DatagramPath';

const STALL_TIMEOUT_MS = 300;
const MIN_RETRY_DELAY_MS = 10;
const MAX_RETRY_DELAY_MS = 16_000;
/** Datagrams that fail again sooner than this are retried less and less often. */
const STABLE_DURATION_MS = 10_000;

export type Route = 'stream' | 'datagrams';

interface RouteListener {
  sendStreamProbe(): void;
  onRouteChange(route: Route): void;
}

/**
 * Video starts on the stream, and moves to datagrams once one of full size is answered. It moves back only when the
 * stream answers and datagrams do not, so an outage of the whole link keeps the faster recovery of datagrams.
 */
export class RouteSelector {
  route: Route = 'stream';
  private readonly retryTimer: RestartableTimer;
  private readonly stallTimer: DeadlineTimer;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private firstTrialCounter = Infinity;
  private datagramsSinceMs = 0;
  /** `obsolete`: the probe is unanswered, but datagrams have made progress since it was sent. */
  private streamProbeState: 'none' | 'pending' | 'obsolete' = 'none';

  constructor(
    private readonly clock: Clock,
    private readonly path: DatagramPath,
    private readonly listener: RouteListener,
  ) {
    this.retryTimer = new RestartableTimer(clock);
    this.stallTimer = new DeadlineTimer(clock, () => this.probeStream());
  }

  start(): void {
    this.firstTrialCounter = this.path.sentCounter + 1;
    this.sendTrialDatagram();
  }

  stop(): void {
    this.retryTimer.cancel();
    this.stallTimer.stop();
  }

  /** Call when video has arrived, and when a body is sent while no other is in flight. */
  recordProgress(isBodyInFlight: boolean): void {
    if (this.streamProbeState === 'pending') this.streamProbeState = 'obsolete';
    const canStall = isBodyInFlight && this.route === 'datagrams';
    this.stallTimer.setDeadline(canStall ? this.clock.getMonotonicMs() + STALL_TIMEOUT_MS : null);
  }

  handleDatagramReport(highestCounter: number): void {
    if (this.route === 'datagrams' || highestCounter < this.firstTrialCounter) return;
    this.retryTimer.cancel();
    this.datagramsSinceMs = this.clock.getMonotonicMs();
    this.changeRoute('datagrams');
  }

  handleStreamReport(): void {
    const haveDatagramsStopped = this.streamProbeState === 'pending';
    this.streamProbeState = 'none';
    if (!haveDatagramsStopped) return;

    const wasStable = this.clock.getMonotonicMs() - this.datagramsSinceMs >= STABLE_DURATION_MS;
    if (wasStable) this.retryDelayMs = MIN_RETRY_DELAY_MS;
    this.firstTrialCounter = Infinity;
    this.stallTimer.stop();
    this.retryTimer.restart(this.retryDelayMs, () => this.start());
    this.changeRoute('stream');
  }

  private changeRoute(route: Route): void {
    this.route = route;
    this.listener.onRouteChange(route);
  }

  private sendTrialDatagram(): void {
    this.path.sendPackets([{ kind: 'probe', paddingLength: MAX_DATAGRAM_PACKET_BYTES - HEADER_BYTES.probe }]);
    this.retryTimer.restart(this.retryDelayMs, () => this.sendTrialDatagram());
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  private probeStream(): void {
    this.stallTimer.setDeadline(this.clock.getMonotonicMs() + STALL_TIMEOUT_MS);
    if (this.streamProbeState !== 'none') return;
    this.streamProbeState = 'pending';
    this.listener.sendStreamProbe();
  }
}
