import type { ControlMessage, Payload } from '@/services/protocol/controlMessages';
import type { Clock } from '@/services/time/Clock';
import { RestartableTimer } from '@/services/time/RestartableTimer';

const PING_INTERVAL_MS = 1000;
const SILENCE_TIMEOUT_MS = 3000;
const CLOCK_SAMPLE_COUNT = 10;
const ROUND_TRIP_SAMPLE_COUNT = 5;

interface ClockSample {
  roundTripMs: number;
  /** The peer's link time minus this phone's. */
  offsetMs: number;
}

/** Pings the peer, detects its silence and estimates its clock. Link time starts at construction, to hide uptime. */
export class Heartbeat {
  private readonly originMs: number;
  private readonly pingTimer: RestartableTimer;
  private readonly silenceTimer: RestartableTimer;
  private lastReceivedAtMs = 0;
  private samples: ClockSample[] = [];
  private offsetMs: number | null = null;
  private minRoundTripMs: number | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly sendMessage: (message: ControlMessage) => void,
    private readonly onTimeout: () => void,
  ) {
    this.originMs = clock.getMonotonicMs();
    this.pingTimer = new RestartableTimer(clock);
    this.silenceTimer = new RestartableTimer(clock);
  }

  start(): void {
    this.recordActivity();
    this.checkSilence();
    this.sendPing();
  }

  stop(): void {
    this.pingTimer.cancel();
    this.silenceTimer.cancel();
  }

  recordActivity(): void {
    this.lastReceivedAtMs = this.getLinkTimeMs();
  }

  answerPing({ sentAtMs }: Payload<'ping'>): void {
    this.sendMessage({ type: 'pong', payload: { pingSentAtMs: sentAtMs, repliedAtMs: this.getLinkTimeMs() } });
  }

  recordPong({ pingSentAtMs, repliedAtMs }: Payload<'pong'>): void {
    const roundTripMs = this.getLinkTimeMs() - pingSentAtMs;
    const offsetMs = repliedAtMs - (pingSentAtMs + roundTripMs / 2);
    this.samples = [...this.samples, { roundTripMs, offsetMs }].slice(-CLOCK_SAMPLE_COUNT);
    // The fastest ping waited least in queues, so its two directions are the closest to equal.
    const fastestSample = this.samples.reduce((fastest, sample) =>
      sample.roundTripMs <= fastest.roundTripMs ? sample : fastest,
    );
    this.offsetMs = fastestSample.offsetMs;
    this.minRoundTripMs = Math.min(...this.samples.slice(-ROUND_TRIP_SAMPLE_COUNT).map((sample) => sample.roundTripMs));
  }

  getMinRoundTripMs(): number | null {
    return this.minRoundTripMs;
  }

  toLinkTimeMs(monotonicMs: number): number {
    return monotonicMs - this.originMs;
  }

  fromPeerLinkTimeMs(peerLinkTimeMs: number): number | null {
    return this.offsetMs === null ? null : peerLinkTimeMs - this.offsetMs + this.originMs;
  }

  private getLinkTimeMs(): number {
    return this.toLinkTimeMs(this.clock.getMonotonicMs());
  }

  private sendPing(): void {
    this.pingTimer.restart(PING_INTERVAL_MS, () => this.sendPing());
    this.sendMessage({ type: 'ping', payload: { sentAtMs: this.getLinkTimeMs() } });
  }

  // Timers are native calls on Android, so this one is restarted when it fires instead of on every message.
  private checkSilence(): void {
    const remainingMs = Math.round(this.lastReceivedAtMs + SILENCE_TIMEOUT_MS - this.getLinkTimeMs());
    if (remainingMs <= 0) this.onTimeout();
    else this.silenceTimer.restart(remainingMs, () => this.checkSilence());
  }
}
