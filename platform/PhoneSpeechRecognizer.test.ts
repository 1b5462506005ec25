import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { PhoneSpeechRecognizer } from '@/platform/PhoneSpeechRecognizer';
import { createFakeNativeModule } from '@/test/createFakeNativeModule';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

function startRecognizer() {
  Object.assign(
    nativeModule,
    createFakeNativeModule({
      start: jest.fn(),
      abort: jest.fn(),
      setCategoryIOS: jest.fn(),
      supportsOnDeviceRecognition: () => true,
    }),
  );
  const recognizer = new PhoneSpeechRecognizer();
  const events: unknown[] = [];
  recognizer.onResult((result) => events.push(result));
  recognizer.onEnd((reason) => events.push(reason));
  recognizer.startListening('en-US');
  return { recognizer, events };
}

afterEach(() => jest.restoreAllMocks());

test('asks for on-device recognition, with no recording and no other service', () => {
  startRecognizer();

  expect(nativeModule.start).toHaveBeenCalledWith({
    lang: 'en-US',
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    iosCategory: expect.anything(),
  });
});

test.each([
  [32, false],
  [33, true],
])('at Android API level %i, isSupported is %s', (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  expect(startRecognizer().recognizer.isSupported()).toBe(expected);
});

test('reports a final result without alternatives as empty text', () => {
  const { events } = startRecognizer();

  nativeModule.emit('result', { results: [], isFinal: true });

  expect(events).toEqual([{ text: '', isFinal: true }]);
});

test.each([
  ['no-speech', 'finished'],
  ['not-allowed', 'permissionDenied'],
  ['service-not-allowed', 'localeUnavailable'],
  ['interrupted', 'failed'],
])('reports the error %s as the end reason %s', (error, expected) => {
  const { events } = startRecognizer();

  nativeModule.emit('error', { error });
  nativeModule.emit('end');

  expect(events).toEqual([expected]);
});

test("drops a stopped session's late events", () => {
  const { recognizer, events } = startRecognizer();

  recognizer.stopListening();
  recognizer.startListening('de-DE');
  nativeModule.emit('result', { results: [{ transcript: 'late' }], isFinal: false });
  nativeModule.emit('error', { error: 'aborted' });
  nativeModule.emit('end');

  expect(events).toEqual([]);
});

test('starts a session only after the previous one has ended', () => {
  const { recognizer } = startRecognizer();
  recognizer.startListening('de-DE');
  expect(nativeModule.start).toHaveBeenCalledTimes(1);

  nativeModule.emit('end');

  expect(nativeModule.start).toHaveBeenLastCalledWith(expect.objectContaining({ lang: 'de-DE' }));
});

test('aborts a session that starts after its abort has ended', () => {
  const { recognizer } = startRecognizer();
  recognizer.stopListening();
  nativeModule.emit('end');

  nativeModule.emit('start');

  expect(nativeModule.abort).toHaveBeenCalledTimes(2);
});

test('aborts a session that starts after an abort without an end event', () => {
  const { recognizer } = startRecognizer();
  recognizer.stopListening();

  nativeModule.emit('start');

  expect(nativeModule.abort).toHaveBeenCalledTimes(2);
});

test('keeps a requested session when it starts', () => {
  startRecognizer();

  nativeModule.emit('start');

  expect(nativeModule.abort).not.toHaveBeenCalled();
});

test("leaves a replay's iOS audio category unchanged when a session ends", () => {
  startRecognizer().recognizer.stopListening();

  nativeModule.emit('end');

  expect(nativeModule.setCategoryIOS).not.toHaveBeenCalled();
});
