import type { FakeMedium } from '@/dev/network/FakeMedium';
import { FakeStream } from '@/dev/network/FakeStream';
import { FakeTransmitter } from '@/dev/network/FakeTransmitter';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { STREAM_NAMES, type Transport } from '@/services/protocol/transports';
import { createKeyedConnection } from '@/test/video/createKeyedConnection';

function createStreams(medium: FakeMedium, sender: 'camera' | 'monitor') {
  const transmitter = new FakeTransmitter(medium.clock, medium);
  return {
    control: new FakeStream(medium, transmitter, 'wifi', { streamName: 'control', sender }),
    video: new FakeStream(medium, transmitter, 'wifi', { streamName: 'video', sender }),
  };
}

/** Both ends of an encrypted connection on `medium`, without a handshake. */
export function createConnectionPair(platform: ServicePlatform, medium: FakeMedium, transport: Transport) {
  const [cameraStreams, monitorStreams] = [createStreams(medium, 'camera'), createStreams(medium, 'monitor')];
  for (const streamName of STREAM_NAMES) {
    cameraStreams[streamName].peer = monitorStreams[streamName];
    monitorStreams[streamName].peer = cameraStreams[streamName];
  }
  return {
    cameraEnd: createKeyedConnection(platform, 'camera', cameraStreams, transport),
    monitorEnd: createKeyedConnection(platform, 'monitor', monitorStreams, transport),
  };
}
