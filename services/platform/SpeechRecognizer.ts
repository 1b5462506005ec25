import type { Subscribe } from '@/services/events/EventChannel';

export interface RecognitionResult {
  /** The current utterance so far or, on iOS 17, everything since `startListening`. Never store or log it. */
  text: string;
  isFinal: boolean;
}

/** `finished` is an end without a fault, such as the system's timeout for silence. */
export type RecognitionEndReason = 'finished' | 'permissionDenied' | 'localeUnavailable' | 'failed';

/** BCP 47 tags, as the system spells them. */
export interface RecognitionLocales {
  supportedLocales: string[];
  /** The locales whose model is on this phone. */
  installedLocales: string[];
}

/** On-device recognition of this phone's microphone. It never falls back to a server. */
export interface SpeechRecognizer {
  /** False where only the system settings can install a model. */
  readonly canDownloadLocales: boolean;
  isSupported(): boolean;
  /** On Android this can reject once and then succeed, or never settle. */
  getLocales(): Promise<RecognitionLocales>;
  /** Resolves when the system has accepted the request, which can be long before the model is installed. */
  downloadLocale(locale: string): Promise<void>;
  /** `locale` is one of `installedLocales`. The microphone permission must be granted. */
  startListening(locale: string): void;
  /** No result and no end event follows. */
  stopListening(): void;
  onResult: Subscribe<RecognitionResult>;
  onEnd: Subscribe<RecognitionEndReason>;
}
