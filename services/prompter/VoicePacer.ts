import type { Unsubscribe } from '@/services/events/EventChannel';
import { canPauseWithVoice, getPacingConditions } from '@/services/prompter/pacingRules';
import type { Playback } from '@/services/prompter/Playback';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import { SpeechDetector } from '@/services/prompter/SpeechDetector';
import type { AudioState } from '@/services/session/audioStore';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Levels arrive every 100 ms. They stop seconds before a lost link is detected. */
const LEVEL_TIMEOUT_MS = 700;

/** "Pause when I pause": holds the script while the camera hears no speech. Without levels, speed is constant. */
export class VoicePacer {
  private readonly detector = new SpeechDetector();
  private readonly levelTimer: RestartableTimer;
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly context: PrompterContext,
    private readonly playback: Playback,
  ) {
    this.levelTimer = new RestartableTimer(context.platform.clock);
  }

  start(): void {
    this.unsubscribe = this.context.stores.audio.subscribe((audio) => this.handleAudioChange(audio));
  }

  stop(): void {
    this.unsubscribe?.();
    this.stopWaitingForSpeech();
  }

  private handleAudioChange({ level, warning }: AudioState): void {
    const isMicrophoneWorking = warning !== 'interrupted' && warning !== 'noSignal';
    if (level === null || !isMicrophoneWorking || !this.isEnabled()) {
      this.stopWaitingForSpeech();
      return;
    }
    const { clock } = this.context.platform;
    this.levelTimer.restart(LEVEL_TIMEOUT_MS, () => this.stopWaitingForSpeech());
    this.playback.setWaitingForSpeech(!this.detector.detectSpeech(level.averageDb, clock.getMonotonicMs()));
  }

  private isEnabled(): boolean {
    const { stores } = this.context;
    const isFallback = stores.prompter.getState().voiceFallbackReason !== null;
    const isChosen = stores.prefs.getState().prompter.pacing === 'pauseWithVoice';
    return (isChosen || isFallback) && canPauseWithVoice(getPacingConditions(stores));
  }

  private stopWaitingForSpeech(): void {
    this.levelTimer.cancel();
    this.playback.setWaitingForSpeech(false);
  }
}
