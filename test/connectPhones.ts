import type { CaptureMode } from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';
import { createTestPhone, type TestPhoneOptions } from '@/test/createTestPhone';
import { FakeClock } from '@/test/FakeClock';
import { FakeNetwork } from '@/test/network/FakeNetwork';

/** Long enough for a command and its answer to cross the default `FakeNetwork`. */
export const ROUND_TRIP_MS = 50;

interface PhonePairOptions {
  /** Makes the monitor own Pro. */
  isPro?: boolean;
  mode?: CaptureMode;
  transport?: Transport;
  camera?: TestPhoneOptions;
  monitor?: TestPhoneOptions;
}

/** Two fresh installs on one network and one clock. */
export async function createPhones(options: PhonePairOptions = {}) {
  const clock = new FakeClock();
  const network = new FakeNetwork(clock);
  const camera = await createTestPhone({ name: 'Pixel 9', clock, network, ...options.camera });
  const monitor = await createTestPhone({
    name: 'Galaxy S24',
    clock,
    network,
    isPro: options.isPro,
    ...options.monitor,
  });
  return {
    camera: { ...camera, controller: camera.runtime.cameraController },
    monitor: { ...monitor, controller: monitor.runtime.monitorController },
    clock,
    network,
  };
}

export type PhonePair = Awaited<ReturnType<typeof createPhones>>;

/** Opens Camera setup and returns the text of its QR code. */
export async function showPairingCode({ camera, clock }: PhonePair, { mode, transport }: PhonePairOptions = {}) {
  await clock.advanceUntilResolved(camera.controller.openSetup());
  if (mode) await clock.advanceUntilResolved(camera.controller.selectMode(mode));
  if (transport) await clock.advanceUntilResolved(camera.controller.selectTransport(transport));
  await clock.advanceTime(0);
  const { pairingCode, status } = camera.stores.advertising.getState();
  if (pairingCode === null) throw new Error(`pairingCode is null with advertising status ${status}`);
  return pairingCode;
}

export async function pairPhones(phones: PhonePair, options: PhonePairOptions = {}) {
  const pairingCode = await showPairingCode(phones, options);
  await phones.clock.advanceUntilResolved(phones.monitor.controller.connectByCode(pairingCode));
}

/** Two phones at the moment their first session goes live. */
export async function connectPhones(options: PhonePairOptions = {}) {
  const phones = await createPhones(options);
  if (options.transport === 'usb') phones.network.connectCable();
  await pairPhones(phones, options);
  return phones;
}

/** Two connected phones whose first recording has just started. */
export async function connectAndRecord(options: PhonePairOptions = {}) {
  const phones = await connectPhones(options);
  phones.monitor.controller.startRecording();
  await phones.clock.advanceTime(ROUND_TRIP_MS);
  return phones;
}
