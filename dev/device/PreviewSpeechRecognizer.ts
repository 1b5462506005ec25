import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { READER_STEP_MS, SimulatedReader } from '@/dev/speech/SimulatedReader';
import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel } from '@/services/events/EventChannel';
import { LANGUAGES } from '@/services/i18n/languages';
import type {
  RecognitionEndReason,
  RecognitionLocales,
  RecognitionResult,
  SpeechRecognizer,
} from '@/services/platform/SpeechRecognizer';

const DOWNLOAD_DURATION_MS = 5000;
const ALL_LOCALES = LANGUAGES.map(({ code }) => code);

/** Hears a simulated reader that the panel directs. The browser's own speech service would send audio away. */
export class PreviewSpeechRecognizer implements SpeechRecognizer {
  private readonly results = new EventChannel<RecognitionResult>();
  private readonly ends = new EventChannel<RecognitionEndReason>();
  readonly onResult = this.results.subscribe;
  readonly onEnd = this.ends.subscribe;

  private readonly session = new CleanupList();

  constructor(private readonly environment: PhoneEnvironment) {}

  get canDownloadLocales(): boolean {
    return this.environment.platform === 'android';
  }

  isSupported(): boolean {
    return this.environment.conditions.recognizer !== 'phoneTooOld';
  }

  async getLocales(): Promise<RecognitionLocales> {
    this.environment.throwOnFault('languageListFails', 'ERR_UNEXPECTED');
    await this.environment.waitWhileFault('languageListHangs');
    const { recognizer } = this.environment.conditions;
    const supportedLocales = recognizer === 'languageUnsupported' ? [] : ALL_LOCALES;
    return { supportedLocales, installedLocales: recognizer === 'languageMissing' ? [] : supportedLocales };
  }

  async downloadLocale(): Promise<void> {
    const { clock, phone } = this.environment;
    this.environment.throwOnFault('languageDownloadFails', 'ERR_UNEXPECTED');
    clock.startTimeout(DOWNLOAD_DURATION_MS, () => phone.conditions.setState({ recognizer: 'working' }));
  }

  startListening(): void {
    this.stopListening();
    // The reader looks at the teleprompter, and follows it when the user moves the text.
    const prompter = this.environment.phone.appProcess.getState().runtime?.stores.prompter;
    if (prompter === undefined) throw new Error('startListening was called before the runtime was created');
    const { script } = prompter.getState();
    const reader = new SimulatedReader(script?.text ?? '');
    if (script !== null) reader.omitSentences(script.hiddenSentences);
    reader.seekToOffset(prompter.getState().characterOffset);
    this.session.add(
      prompter.subscribe(({ characterOffset, isOffsetSpoken }, previous) => {
        if (!isOffsetSpoken && characterOffset !== previous.characterOffset) reader.seekToOffset(characterOffset);
      }),
      this.environment.clock.startInterval(READER_STEP_MS, () => {
        if (this.environment.conditions.recognizer === 'crashing') this.crashSession();
        else if (prompter.getState().leadInRemainingSec === 0) this.hearReader(reader);
      }),
    );
  }

  stopListening(): void {
    this.session.runAll();
  }

  private crashSession(): void {
    this.stopListening();
    this.ends.emit('failed');
  }

  private hearReader(reader: SimulatedReader): void {
    const behavior = this.environment.conditions.reader;
    const result = reader.takeStep(behavior);
    if (behavior === 'repeat' || behavior === 'skip') this.environment.phone.conditions.setState({ reader: 'read' });
    if (result !== null) this.results.emit(result);
  }
}
