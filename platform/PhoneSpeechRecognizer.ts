import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { mapNativeError } from '@/platform/native/nativeCalls';
import { EventChannel } from '@/services/events/EventChannel';
import type {
  RecognitionEndReason,
  RecognitionLocales,
  RecognitionResult,
  SpeechRecognizer,
} from '@/services/platform/SpeechRecognizer';

/** The library reports on-device support from API level 31, but uses it only from this one. */
const MIN_ANDROID_API_LEVEL = 33;

/**
 * The library's default would switch to a Bluetooth headset's microphone and turn off automatic gain. It is never
 * restored: replay and the camera each set their own category, and a late `end` event would overwrite that.
 */
const IOS_AUDIO_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  mode: 'default',
};

const END_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionEndReason>> = {
  'no-speech': 'finished',
  'speech-timeout': 'finished',
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'localeUnavailable',
  'service-not-allowed': 'localeUnavailable',
};

/** expo-speech-recognition, as patched in patches/. Its events name no session, so only one runs at a time. */
export class PhoneSpeechRecognizer implements SpeechRecognizer {
  readonly canDownloadLocales = Platform.OS === 'android';

  private readonly results = new EventChannel<RecognitionResult>();
  private readonly ends = new EventChannel<RecognitionEndReason>();
  readonly onResult = this.results.subscribe;
  readonly onEnd = this.ends.subscribe;

  private phase: 'idle' | 'listening' | 'stopping' = 'idle';
  private endReason: RecognitionEndReason = 'finished';
  /** The locale of a `startListening` call that waits for the previous session's `end` event. */
  private pendingLocale: string | null = null;

  constructor() {
    // On iOS, `abort` can overtake `start`, which then leaves the microphone on.
    ExpoSpeechRecognitionModule.addListener('start', () => {
      if (this.phase !== 'listening') this.abortSession();
    });
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      if (this.phase === 'listening') this.results.emit({ text: results.at(0)?.transcript ?? '', isFinal });
    });
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      this.endReason = END_REASONS[error] ?? 'failed';
    });
    ExpoSpeechRecognitionModule.addListener('end', () => this.handleEnd());
  }

  isSupported(): boolean {
    // On iOS, support depends on the locale.
    if (Platform.OS !== 'android') return true;
    return Platform.Version >= MIN_ANDROID_API_LEVEL && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
  }

  async getLocales(): Promise<RecognitionLocales> {
    const request = ExpoSpeechRecognitionModule.getSupportedLocales({});
    const { locales, installedLocales } = await mapNativeError(request, 'ERR_UNEXPECTED');
    return { supportedLocales: locales, installedLocales };
  }

  async downloadLocale(locale: string): Promise<void> {
    await mapNativeError(ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale }), 'ERR_UNEXPECTED');
  }

  startListening(locale: string): void {
    this.stopListening();
    if (this.phase === 'stopping') {
      this.pendingLocale = locale;
      return;
    }
    this.phase = 'listening';
    this.endReason = 'finished';
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      iosCategory: IOS_AUDIO_CATEGORY,
    });
  }

  stopListening(): void {
    this.pendingLocale = null;
    if (this.phase === 'listening') this.abortSession();
  }

  private abortSession(): void {
    this.phase = 'stopping';
    ExpoSpeechRecognitionModule.abort();
  }

  private handleEnd(): void {
    const { phase, pendingLocale } = this;
    this.phase = 'idle';
    if (phase === 'listening') this.ends.emit(this.endReason);
    else if (pendingLocale !== null) this.startListening(pendingLocale);
  }
}
