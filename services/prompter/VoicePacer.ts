import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { Unsubscribe } from '@/services/events/EventChannel';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { Playback } from '@/services/prompter/Playback';
import { hasProAccess } from '@/services/prompter/proAccess';
import { SpeechDetector } from '@/services/prompter/SpeechDetector';
import type { AudioState } from '@/services/session/audioStore';
import type { CancelTimer } from '@/services/time/Clock';

/** Levels arrive every 100 ms. They stop seconds before a lost link is detected. */
const LEVEL_TIMEOUT_MS = 700;

/** "Pause when I pause": holds the script while the camera hears no speech. Without levels, speed is constant. */
export class VoicePacer {
  private readonly detector = new SpeechDetector();
  private unsubscribe: Unsubscribe | null = null;
  private cancelLevelTimeout: CancelTimer | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly playback: Playback,
  ) {}

  start(): void {
    this.unsubscribe = this.context.stores.audio.subscribe((audio) => this.handleAudioChange(audio));
  }

  stop(): void {
    this.unsubscribe?.();
    this.releaseScript();
  }

  private handleAudioChange({ level, warning }: AudioState): void {
    const isMicrophoneWorking = warning !== 'interrupted' && warning !== 'noSignal';
    if (level === null || !isMicrophoneWorking || !this.isEnabled()) {
      this.releaseScript();
      return;
    }
    const { clock } = this.context.platform;
    this.cancelLevelTimeout?.();
    this.cancelLevelTimeout = clock.startTimeout(LEVEL_TIMEOUT_MS, () => this.releaseScript());
    this.playback.setWaitingForSpeech(!this.detector.detectSpeech(level.averageDb, clock.getMonotonicMs()));
  }

  private isEnabled(): boolean {
    const { stores } = this.context;
    if (stores.prompter.getState().isRehearsing) return false;
    return stores.prefs.getState().prompter.followsVoice && !isFeatureLocked('voicePacing', hasProAccess(stores));
  }

  private releaseScript(): void {
    this.cancelLevelTimeout?.();
    this.cancelLevelTimeout = null;
    this.playback.setWaitingForSpeech(false);
  }
}
