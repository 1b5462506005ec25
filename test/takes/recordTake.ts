import { ROUND_TRIP_MS, type PhonePair } from '@/test/connectPhones';
import type { TestPhone } from '@/test/createTestPhone';

export function getTakes(monitor: TestPhone) {
  return monitor.stores.takes.getState().takes;
}

/** Resolves with the take's log entry, once the monitor knows that it has ended. */
export async function stopTake({ monitor, clock }: PhonePair) {
  monitor.controller.stopRecording();
  await clock.advanceTime(ROUND_TRIP_MS);
  return getTakes(monitor).at(-1)!;
}

export async function recordTake(phones: PhonePair, durationMs = 2000) {
  phones.monitor.controller.startRecording();
  await phones.clock.advanceTime(durationMs);
  return stopTake(phones);
}

/** Takes the link down for `outageMs`, and resolves when the monitor has had time to reconnect. */
export async function interruptLink(
  { monitor, clock }: PhonePair,
  outageMs: number,
  duringOutage = (): unknown => null,
) {
  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(outageMs);
  await duringOutage();
  monitor.networkPhone.setWifiEnabled(true);
  await clock.advanceTime(4000);
}

/** The time in the camera's latest file of the frame that the monitor shows. */
export function getShownFileTimeMs({ camera, monitor }: PhonePair) {
  return monitor.fakes.videoDecoder.displayedPicture!.captureTimeMs - camera.gallery.videos.at(-1)!.startedAtMs;
}
