import { EventChannel } from '@/services/events/EventChannel';
import { PlatformError } from '@/services/platform/PlatformError';
import type {
  RecognitionEndReason,
  RecognitionLocales,
  RecognitionResult,
  SpeechRecognizer,
} from '@/services/platform/SpeechRecognizer';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  canDownloadLocales = true;
  hasOnDeviceRecognition = true;
  supportedLocales = ['de-DE', 'en-GB', 'en-US'];
  installedLocales = ['en-US'];
  /** What the next calls of `getLocales` do in place of answering. */
  localeFaults: ('rejects' | 'hangs')[] = [];
  failsToDownload = false;
  /** While set, every session ends at once with this reason. */
  startFault: RecognitionEndReason | null = null;

  listeningLocale: string | null = null;
  sessionCount = 0;

  private readonly results = new EventChannel<RecognitionResult>();
  private readonly ends = new EventChannel<RecognitionEndReason>();
  readonly onResult = this.results.subscribe;
  readonly onEnd = this.ends.subscribe;

  isSupported(): boolean {
    return this.hasOnDeviceRecognition;
  }

  async getLocales(): Promise<RecognitionLocales> {
    const fault = this.localeFaults.shift();
    if (fault === 'rejects') throw new PlatformError('ERR_UNEXPECTED', 'error_14');
    if (fault === 'hangs') await new Promise(() => {});
    return { supportedLocales: this.supportedLocales, installedLocales: this.installedLocales };
  }

  /** As on Android 13, this resolves before the model is installed. */
  async downloadLocale(): Promise<void> {
    if (this.failsToDownload) throw new PlatformError('ERR_UNEXPECTED', 'error_2');
  }

  startListening(locale: string): void {
    this.listeningLocale = locale;
    this.sessionCount += 1;
    const { startFault } = this;
    if (startFault !== null) queueMicrotask(() => this.endSession(startFault));
  }

  stopListening(): void {
    this.listeningLocale = null;
  }

  emitResult({ text, isFinal }: RecognitionResult): void {
    if (this.listeningLocale !== null) this.results.emit({ text, isFinal });
  }

  endSession(reason: RecognitionEndReason): void {
    if (this.listeningLocale === null) return;
    this.listeningLocale = null;
    this.ends.emit(reason);
  }
}
