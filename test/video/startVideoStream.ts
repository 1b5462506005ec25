import { FakeMedium } from '@/dev/network/FakeMedium';
import { createAppStores } from '@/services/createAppStores';
import type { Cipher } from '@/services/platform/Cipher';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { StreamFormat } from '@/services/platform/VideoSource';
import type { Transport } from '@/services/protocol/transports';
import { VideoReceiver } from '@/services/video/VideoReceiver';
import { VideoSender } from '@/services/video/VideoSender';
import { FakeClock } from '@/test/FakeClock';
import { identityCipher } from '@/test/network/identityCipher';
import { createConnectionPair } from '@/test/video/createConnectionPair';
import { recordDraws, summarizeDraws } from '@/test/video/drawStatistics';
import { FakeVideoDecoder } from '@/test/video/FakeVideoDecoder';
import { FakeVideoSource } from '@/test/video/FakeVideoSource';

const WARM_UP_MS = 1010;

export interface VideoStreamOptions {
  format?: StreamFormat;
  /** Over `usb` the connection has no datagrams. */
  transport?: Transport;
  cipher?: Cipher;
  /** These three set the fakes' controls before the stream starts. */
  link?: Partial<FakeMedium>;
  source?: Partial<FakeVideoSource>;
  decoder?: Partial<FakeVideoDecoder>;
}

/** A context with only the parts of the platform that services/video uses. */
export function createVideoContext() {
  const clock = new FakeClock();
  const decoder = new FakeVideoDecoder(clock);
  const failedOperations: string[] = [];
  const platform = { clock, videoDecoder: decoder, logError: (operation: string) => failedOperations.push(operation) };
  const stores = createAppStores({ id: 'device', name: 'Phone' });
  return { clock, decoder, failedOperations, stores, context: { platform, stores } as unknown as ServiceContext };
}

/** Streams from a real sender to a real receiver in virtual time. Assign to `link` to change its conditions. */
export async function startVideoStream(options: VideoStreamOptions = {}) {
  const { format = { shortSidePx: 720, fps: 30 }, transport = 'wifi', cipher = identityCipher } = options;
  const { context, ...parts } = createVideoContext();
  const link = Object.assign(new FakeMedium(parts.clock), { delayMs: 2 }, options.link);
  const source = Object.assign(new FakeVideoSource(parts.clock), options.source);
  Object.assign(parts.decoder, options.decoder);

  const { cameraEnd, monitorEnd } = createConnectionPair({ ...context.platform, cipher }, link, transport);
  const sender = new VideoSender(context, source, cameraEnd);
  const receiver = new VideoReceiver(context, parts.stores.video, monitorEnd);
  receiver.start();
  cameraEnd.startReceiving();
  monitorEnd.startReceiving();
  await sender.start(format);
  return { ...parts, link, cameraEnd, monitorEnd, source, sender, receiver };
}

/** Like `startVideoStream`, and resolves after a second of streaming. */
export async function startSteadyStream(options: VideoStreamOptions = {}) {
  const stream = await startVideoStream(options);
  const { clock, source, decoder } = stream;
  const draws = recordDraws(decoder, clock);
  await clock.advanceTime(WARM_UP_MS);

  /** Advances the time. */
  async function measurePicture(durationMs: number) {
    const [startMs, initialByteCount] = [clock.getMonotonicMs(), source.encodedByteCount];
    await clock.advanceTime(durationMs);
    const bitrateMbps = ((source.encodedByteCount - initialByteCount) * 8) / durationMs / 1000;
    return { ...summarizeDraws(draws, startMs, startMs + durationMs), bitrateMbps };
  }

  return { ...stream, draws, measurePicture };
}
