import type { ByteStream } from '@/services/platform/Link';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { StreamName, Transport } from '@/services/protocol/transports';
import { EncryptedConnection } from '@/services/transport/EncryptedConnection';
import { FrameCipher } from '@/services/transport/FrameCipher';
import { FrameStream } from '@/services/transport/FrameStream';

const CAMERA_KEY = new Uint8Array(32).fill(1);
const MONITOR_KEY = new Uint8Array(32).fill(2);
const PEER = { deviceId: 'peer', name: 'Peer', platform: 'android' } as const;

export const FIXED_KEYS = {
  camera: { sendKey: CAMERA_KEY, receiveKey: MONITOR_KEY },
  monitor: { sendKey: MONITOR_KEY, receiveKey: CAMERA_KEY },
};

/** One end of a connection whose keys are `FIXED_KEYS` instead of the result of a handshake. */
export function createKeyedConnection(
  platform: Pick<ServicePlatform, 'clock' | 'cipher' | 'logError'>,
  role: keyof typeof FIXED_KEYS,
  byteStreams: Record<StreamName, ByteStream>,
  transport: Transport,
) {
  function createFrameStream(streamName: StreamName) {
    const frameStream = new FrameStream(byteStreams[streamName]);
    frameStream.startEncryption(new FrameCipher(platform.cipher, FIXED_KEYS[role]), streamName);
    return frameStream;
  }

  const streams = { control: createFrameStream('control'), video: createFrameStream('video') };
  return new EncryptedConnection(platform, streams, PEER, transport);
}
