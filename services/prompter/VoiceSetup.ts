import { CleanupList } from '@/services/events/CleanupList';
import { TaskQueue } from '@/services/events/TaskQueue';
import { getAppLanguageCode, type LanguageCode } from '@/services/i18n/languages';
import type { RecognitionEndReason } from '@/services/platform/SpeechRecognizer';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import { getScriptLanguageCode, type PrompterState } from '@/services/prompter/prompterStore';
import { checkVoiceAvailability, type VoiceAvailability } from '@/services/speech/voiceAvailability';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Android reports neither a download's progress nor, on version 13, its end. */
const DOWNLOAD_POLL_INTERVAL_MS = 3000;

/** Keeps `voiceAvailability` current for the script's language, while Follow my voice is the chosen pacing. */
export class VoiceSetup {
  private readonly subscriptions = new CleanupList();
  /** A permission prompt sends Android to the background and back, which starts a second check. */
  private readonly checks = new TaskQueue();
  private readonly pollTimer: RestartableTimer;
  private languageCode: LanguageCode | null = null;

  constructor(
    private readonly context: PrompterContext,
    private readonly prompterWriter: StoreWriter<PrompterState, 'voiceAvailability'>,
  ) {
    this.pollTimer = new RestartableTimer(context.platform.clock);
  }

  start(): void {
    const { platform, stores } = this.context;
    const updateLanguage = (): void => this.updateLanguage();
    this.subscriptions.add(
      stores.prefs.subscribe(updateLanguage),
      watchSelection(stores.prompter, getScriptLanguageCode, updateLanguage),
      platform.appLifecycle.onForegroundChange((isForeground) => {
        if (isForeground) this.checkAvailability();
      }),
    );
    this.updateLanguage();
  }

  stop(): void {
    this.subscriptions.runAll();
    this.pollTimer.cancel();
    this.languageCode = null;
  }

  requestPermission(): void {
    const { permissions, speechRecognizer, logError } = this.context.platform;
    if (!speechRecognizer.isSupported()) return;
    this.checks
      .enqueue(() => permissions.request('microphone'))
      .then(() => this.checkAvailability())
      .catch((error: unknown) => logError('permissions.request', error));
  }

  checkAvailability(): void {
    const { languageCode } = this;
    if (languageCode === null) return;
    void this.checks.enqueue(async () => {
      const availability = await checkVoiceAvailability(this.context.platform, languageCode);
      if (languageCode !== this.languageCode) return;
      const current = this.getAvailability();
      const isDownloading = current.status === 'downloading' && availability.status === 'downloadable';
      this.setAvailability(isDownloading ? current : availability);
    });
  }

  restartCheck(): void {
    this.setAvailability({ status: 'checking' });
    this.checkAvailability();
  }

  downloadLocale(locale: string): void {
    const { speechRecognizer, logError } = this.context.platform;
    const downloading: VoiceAvailability = { status: 'downloading', locale };
    this.setAvailability(downloading);
    speechRecognizer.downloadLocale(locale).catch((error: unknown) => {
      logError('speechRecognizer.downloadLocale', error);
      if (this.getAvailability() === downloading) this.setAvailability({ status: 'downloadFailed', locale });
    });
  }

  /** Some obstacles show only when recognition starts, such as Dictation being off on an iPhone. */
  reportFailure(reason: RecognitionEndReason): void {
    if (reason === 'localeUnavailable' && !this.context.platform.speechRecognizer.canDownloadLocales) {
      this.setAvailability({ status: 'languageNotInstalled' });
    } else {
      this.checkAvailability();
    }
  }

  private getAvailability(): VoiceAvailability {
    return this.context.stores.prompter.getState().voiceAvailability;
  }

  private setAvailability(voiceAvailability: VoiceAvailability): void {
    this.pollTimer.cancel();
    if (voiceAvailability.status === 'downloading') {
      this.pollTimer.restart(DOWNLOAD_POLL_INTERVAL_MS, () => this.checkAvailability());
    }
    this.prompterWriter.setState({ voiceAvailability });
  }

  /** Null while another pacing is chosen. */
  private findLanguageCode(): LanguageCode | null {
    const { platform, stores } = this.context;
    const { app, prompter } = stores.prefs.getState();
    if (prompter.pacing !== 'followVoice') return null;
    return getScriptLanguageCode(stores.prompter.getState()) ?? getAppLanguageCode(app.language, platform.deviceInfo);
  }

  private updateLanguage(): void {
    const languageCode = this.findLanguageCode();
    if (languageCode === this.languageCode) return;
    this.languageCode = languageCode;
    this.restartCheck();
  }
}
