import { CleanupList } from '@/services/events/CleanupList';
import type { RecognitionEndReason, SpeechRecognizer } from '@/services/platform/SpeechRecognizer';
import type { Transcript } from '@/services/speech/TranscriptTracker';
import type { Clock } from '@/services/time/Clock';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Indexed by the number of failures in a row. One more failure ends recognition. */
const RESTART_DELAYS_MS = [0, 250, 500, 1000];
/** A session that finishes sooner has failed, whatever it reports. */
const MIN_SESSION_MS = 1000;
/** A recognizer can stop without an event, which looks like silence. */
const RESULT_TIMEOUT_MS = 15_000;

export interface RecognitionListener {
  onSessionStart(): void;
  onTranscript(transcript: Transcript): void;
  /** Recognition has stopped, and does not restart. */
  onFailure(reason: RecognitionEndReason): void;
}

/** Keeps a `SpeechRecognizer` listening from construction until `stop`, through every end and silence. */
export class ContinuousRecognition {
  private readonly subscriptions = new CleanupList();
  private readonly restartTimer: RestartableTimer;
  private failureCount = 0;
  private sessionStartMs = 0;

  constructor(
    private readonly recognizer: SpeechRecognizer,
    private readonly clock: Clock,
    private readonly locale: string,
    private readonly listener: RecognitionListener,
  ) {
    this.restartTimer = new RestartableTimer(clock);
    this.subscriptions.add(
      recognizer.onResult((result) => {
        this.failureCount = 0;
        this.scheduleSession(RESULT_TIMEOUT_MS);
        listener.onTranscript({ ...result, atMs: clock.getMonotonicMs() });
      }),
      recognizer.onEnd((reason) => this.handleEnd(reason)),
    );
    this.startSession();
  }

  stop(): void {
    this.subscriptions.runAll();
    this.restartTimer.cancel();
    this.recognizer.stopListening();
  }

  private scheduleSession(delayMs: number): void {
    this.restartTimer.restart(delayMs, () => this.startSession());
  }

  private startSession(): void {
    this.sessionStartMs = this.clock.getMonotonicMs();
    this.scheduleSession(RESULT_TIMEOUT_MS);
    this.listener.onSessionStart();
    this.recognizer.startListening(this.locale);
  }

  private handleEnd(reason: RecognitionEndReason): void {
    const isNormalEnd = reason === 'finished' && this.clock.getMonotonicMs() - this.sessionStartMs >= MIN_SESSION_MS;
    this.failureCount = isNormalEnd ? 0 : this.failureCount + 1;
    const delayMs = RESTART_DELAYS_MS.at(this.failureCount);
    if (delayMs !== undefined && (reason === 'finished' || reason === 'failed')) {
      this.scheduleSession(delayMs);
      return;
    }
    this.stop();
    this.listener.onFailure(reason);
  }
}
