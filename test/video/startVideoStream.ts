import { createAppStores } from '@/services/createAppStores';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { StreamFormat } from '@/services/platform/VideoSource';
import { VideoReceiver } from '@/services/video/VideoReceiver';
import { VideoSender } from '@/services/video/VideoSender';
import { FakeClock } from '@/test/FakeClock';
import { FakePeerConnection } from '@/test/video/FakePeerConnection';
import { FakeVideoDecoder } from '@/test/video/FakeVideoDecoder';
import { FakeVideoSource } from '@/test/video/FakeVideoSource';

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
export async function startVideoStream(format: StreamFormat = { shortSidePx: 720, fps: 30 }) {
  const { context, ...parts } = createVideoContext();
  const link = { delayMs: 2, bitsPerSecond: Infinity };
  const cameraEnd = new FakePeerConnection(parts.clock, link);
  const monitorEnd = new FakePeerConnection(parts.clock, link);
  cameraEnd.remoteEnd = monitorEnd;
  monitorEnd.remoteEnd = cameraEnd;

  const source = new FakeVideoSource(parts.clock);
  const sender = new VideoSender(context, source, cameraEnd);
  const receiver = new VideoReceiver(context, parts.stores.video, monitorEnd);
  receiver.start();
  await sender.start(format);
  return { ...parts, link, cameraEnd, monitorEnd, source, sender, receiver };
}
