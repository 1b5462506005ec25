import { lookSettingsSchema, type LookSettings } from '@/services/looks/Look';
import type { AudioInput } from '@/services/protocol/audioState';

export type LookSettingName = keyof LookSettings;

const SETTING_NAMES = lookSettingsSchema.keyof().options;
/** Cameras round their limits differently. Every step of a ruler is larger than this. */
const RELATIVE_TOLERANCE = 0.005;

function isSameValue(first: unknown, second: unknown): boolean {
  if (typeof first !== 'number' || typeof second !== 'number') return first === second;
  return Math.abs(first - second) <= Math.abs(first) * RELATIVE_TOLERANCE;
}

export function listDifferingSettings(saved: LookSettings, current: LookSettings): LookSettingName[] {
  return SETTING_NAMES.filter((name) => !isSameValue(saved[name], current[name]));
}

/** Android names a built-in or wired microphone after the phone, and iOS translates its name. */
export function isSameMicrophone(first: AudioInput, second: AudioInput): boolean {
  if (first.kind !== second.kind) return false;
  return first.kind === 'builtIn' || first.kind === 'wired' || first.name === second.name;
}
