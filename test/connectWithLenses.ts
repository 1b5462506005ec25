import type { CameraSettings } from '@/services/protocol/cameraSettings';
import { createPhones, pairPhones, ROUND_TRIP_MS, type PhonePair } from '@/test/connectPhones';
import { FULL_CAPABILITIES } from '@/test/FakeCamera';

export const ULTRA_WIDE_LENS = {
  ...FULL_CAPABILITIES,
  id: 'ultraWide',
  baseZoom: 0.5,
  formats: FULL_CAPABILITIES.formats.filter(({ fps }) => fps <= 30),
  hasManualFocus: false,
};
export const TELEPHOTO_LENS = { ...FULL_CAPABILITIES, id: 'telephoto', baseZoom: 3, isoRange: { min: 50, max: 800 } };

/** Returns the function that changes settings on the monitor and waits for the camera's answer. */
export function createSettingsChanger({ monitor, clock }: PhonePair) {
  return async (changes: Partial<CameraSettings>) => {
    monitor.controller.changeSettings(changes);
    await clock.advanceTime(ROUND_TRIP_MS);
  };
}

/** A Pro session whose camera has three separate lenses. */
export async function connectWithLenses() {
  const phones = await createPhones({ isPro: true });
  phones.camera.fakes.camera.otherLenses = [ULTRA_WIDE_LENS, TELEPHOTO_LENS];
  await pairPhones(phones);
  return { ...phones, changeSettings: createSettingsChanger(phones) };
}
