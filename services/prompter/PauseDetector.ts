import { SpeechDetector } from '@/services/prompter/SpeechDetector';
import type { TimeRange } from '@/services/speech/sentenceReadings';

/** A level describes the interval that ends when it is reported. */
const LEVEL_INTERVAL_MS = 100;
/** After a longer gap between levels, the sound during the gap is unknown. */
const MAX_LEVEL_GAP_MS = 500;
/** A shorter silence also occurs between words. */
const MIN_PAUSE_MS = 250;

/** Collects the pauses of one take from the camera's microphone level. */
export class PauseDetector {
  private readonly speechDetector = new SpeechDetector();
  private readonly endedPauses: TimeRange[] = [];
  private silence: TimeRange | null = null;
  private hasDetectedSpeech = false;

  addLevel(levelDb: number, atMs: number): void {
    this.speechDetector.detectSpeech(levelDb, atMs);
    const { lastSpeechAtMs } = this.speechDetector;
    if (lastSpeechAtMs === atMs) {
      this.hasDetectedSpeech = true;
      this.endSilence();
      return;
    }
    if (this.silence !== null && atMs - this.silence.endMs > MAX_LEVEL_GAP_MS) this.endSilence();
    this.silence = {
      startMs: this.silence?.startMs ?? Math.max(lastSpeechAtMs, atMs - LEVEL_INTERVAL_MS),
      endMs: atMs,
    };
  }

  /** Null until some speech was detected: a voice too quiet for the meter must not count as silence. */
  getOngoingPause(): TimeRange | null {
    const { silence } = this;
    return this.hasDetectedSpeech && silence !== null && silence.endMs - silence.startMs >= MIN_PAUSE_MS
      ? silence
      : null;
  }

  getPauses(): TimeRange[] {
    return this.endedPauses.concat(this.getOngoingPause() ?? []);
  }

  private endSilence(): void {
    const pause = this.getOngoingPause();
    if (pause !== null) this.endedPauses.push(pause);
    this.silence = null;
  }
}
