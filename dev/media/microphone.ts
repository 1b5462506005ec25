import type { PhoneConditions } from '@/dev/simulation/conditions';
import { SILENCE_DB, type AudioInput, type AudioLevel } from '@/services/protocol/audioState';

const AUDIO_INPUTS: Record<PhoneConditions['microphone'], AudioInput | null> = {
  builtIn: { kind: 'builtIn', name: 'Built-in microphone' },
  usb: { kind: 'usb', name: 'USB lavalier' },
  bluetooth: { kind: 'bluetooth', name: 'Wireless earbuds' },
  call: null,
};
const ROOM_NOISE_DB = -58;
const SPEECH_DB = -22;
const SYLLABLE_DEPTH_DB = 7;
const SYLLABLE_PERIOD_MS = 430;
const CREST_FACTOR_DB = 8;
const PHRASE_PERIOD_MS = 3000;
const BREATH_DURATION_MS = 300;

export function getAudioInput({ microphone }: PhoneConditions): AudioInput | null {
  return AUDIO_INPUTS[microphone];
}

export function getAudioLevel({ microphone, sound }: PhoneConditions, timeMs: number): AudioLevel {
  if (microphone === 'call' || sound === 'silent') return { averageDb: SILENCE_DB, peakDb: SILENCE_DB };
  const modulation = Math.sin((timeMs / SYLLABLE_PERIOD_MS) * 2 * Math.PI);
  if (sound === 'clipping') return { averageDb: -4 + modulation, peakDb: 0 };
  const isSpeaking = sound === 'speech' && timeMs % PHRASE_PERIOD_MS > BREATH_DURATION_MS;
  const averageDb = isSpeaking ? SPEECH_DB + SYLLABLE_DEPTH_DB * modulation : ROOM_NOISE_DB + modulation;
  return { averageDb, peakDb: averageDb + CREST_FACTOR_DB };
}
