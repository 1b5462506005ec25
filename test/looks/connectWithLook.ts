import { findSelectedLook } from '@/services/looks/looksStore';
import type { CameraSettings } from '@/services/protocol/cameraSettings';
import { createPhones, pairPhones, type PhonePair } from '@/test/connectPhones';
import { createSettingsChanger } from '@/test/connectWithLenses';

export const COURSE_VALUES = {
  resolution: '4K',
  fps: 24,
  zoom: 2,
  iso: 1600,
  shutterNs: 20_000_000,
  wbKelvin: 4300,
  focus: 0.4,
} as const;

/** Pairs `phones` and waits for the picture. */
export async function startLookSession(phones: PhonePair) {
  const { monitor, clock } = phones;
  monitor.fakes.videoDecoder.pictureLuma = 100;
  await pairPhones(phones);
  await clock.advanceTime(1000);

  const getLooks = () => monitor.stores.looks.getState().looks;
  return {
    ...phones,
    getLooks,
    changeSettings: createSettingsChanger(phones),
    getSelectedLook: () =>
      findSelectedLook(monitor.stores.looks.getState(), monitor.stores.connection.getState().peer?.deviceId),
    saveLook: async (name: string) => {
      await clock.advanceUntilResolved(monitor.controller.captureLookDraft());
      monitor.controller.saveLookDraft(name);
      await clock.advanceTime(0);
      return getLooks().at(-1)!;
    },
  };
}

/** A Pro session in which `values` have just been saved as the look "Course". */
export async function connectWithLook(values: Partial<CameraSettings> = COURSE_VALUES) {
  const session = await startLookSession(await createPhones({ isPro: true }));
  await session.changeSettings(values);
  return { ...session, look: await session.saveLook('Course') };
}
