import { Buffer } from 'node:buffer';
import {
  createHash,
  createHmac,
  createPublicKey,
  diffieHellman,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';

import type { ByteStream } from '@/services/platform/Link';
import { nodeCipher } from '@/test/network/nodeCipher';

/** Empty on the video stream, which exchanges no keys. */
function createKeyExchange(streamName: string) {
  if (streamName === 'video') return { publicKey: null, computeSecret: () => Buffer.alloc(0) };
  const { privateKey, publicKey } = generateKeyPairSync('x25519');
  const encodedKey = publicKey.export({ type: 'spki', format: 'der' });
  return {
    publicKey: encodedKey.subarray(-32).toString('base64'),
    computeSecret(peerPublicKey: string) {
      const key = Buffer.concat([encodedKey.subarray(0, -32), Buffer.from(peerPublicKey, 'base64')]);
      return diffieHellman({ privateKey, publicKey: createPublicKey({ key, type: 'spki', format: 'der' }) });
    },
  };
}

/** One stream of a monitor as docs/protocol.md specifies it. It shares no code with services/. */
export class ReferenceClient {
  isClosed = false;
  sharedSecret: Buffer | null = null;
  videoSecret: Buffer | null = null;
  private buffer = Buffer.alloc(0);
  private readonly frames: Buffer[] = [];
  private directions: Record<'send' | 'receive', { key: Buffer; counter: bigint }> | null = null;

  constructor(
    readonly stream: ByteStream,
    private readonly waitUntil: (predicate: () => boolean) => Promise<void>,
  ) {
    stream.onData((chunk) => (this.buffer = Buffer.concat([this.buffer, chunk])));
    stream.onClose(() => (this.isClosed = true));
  }

  sendMessage(type, payload, seq = 0) {
    const plaintext = Buffer.from(JSON.stringify({ type, seq, payload }));
    const body = this.directions ? nodeCipher.encrypt(...this.takeKeyAndNonce('send'), plaintext) : plaintext;
    const frame = Buffer.concat([Buffer.alloc(4), body]);
    frame.writeUInt32BE(body.length);
    this.frames.push(frame);
    this.stream.write(frame);
  }

  /** Resolves with null when the stream closes first. */
  async readMessage() {
    const hasFrame = () => this.buffer.length >= 4 && this.buffer.length >= 4 + this.buffer.readUInt32BE();
    await this.waitUntil(() => hasFrame() || this.isClosed);
    if (!hasFrame()) return null;

    const frame = this.buffer.subarray(0, 4 + this.buffer.readUInt32BE());
    this.buffer = this.buffer.subarray(frame.length);
    this.frames.push(frame);
    const body = frame.subarray(4);
    const plaintext = this.directions ? nodeCipher.decrypt(...this.takeKeyAndNonce('receive'), body) : body;
    return JSON.parse(Buffer.from(plaintext).toString());
  }

  async readUntilClosed() {
    const messages = [];
    for (let message = await this.readMessage(); message; message = await this.readMessage()) messages.push(message);
    return messages;
  }

  sendHello(fields = {}) {
    const nonce = randomBytes(32).toString('base64');
    this.sendMessage('hello', { v: 2, deviceId: randomUUID(), nonce, stream: 'control', isPairing: false, ...fields });
  }

  sendDeviceInfo(fields = {}) {
    const hints = { transport: 'wifi', selectedTransport: null, host: null, wifiCredentials: null };
    this.sendMessage('device.info', {
      name: 'Client',
      platform: 'ios',
      appVersion: '0',
      features: [],
      ...hints,
      ...fields,
    });
  }

  /** Throws unless the camera answers with its proof. Encrypts from then on. */
  async authenticateStream(secret: Uint8Array, helloFields) {
    this.sendHello(helloFields);
    await this.readMessage();
    const transcriptHash = createHash('sha256').update(Buffer.concat(this.frames)).digest();
    const computeProof = (role, publicKey) =>
      createHmac('sha256', secret)
        .update(role)
        .update(transcriptHash)
        .update(publicKey ?? '', 'base64')
        .digest('base64');
    const { publicKey, computeSecret } = createKeyExchange(helloFields.stream);

    this.sendMessage('auth', { proof: computeProof('monitor', publicKey), publicKey });
    const answer = (await this.readMessage())?.payload;
    if (answer?.proof !== computeProof('camera', answer?.publicKey))
      throw new Error(`the answer is ${JSON.stringify(answer)}`);

    const inputKey = Buffer.concat([secret, computeSecret(answer.publicKey)]);
    const deriveKey = (info) => Buffer.from(hkdfSync('sha256', inputKey, transcriptHash, info, 32));
    this.sharedSecret = deriveKey('pairing');
    this.videoSecret = deriveKey('video');
    this.directions = {
      send: { key: deriveKey('monitor-to-camera'), counter: 0n },
      receive: { key: deriveKey('camera-to-monitor'), counter: 0n },
    };
  }

  private takeKeyAndNonce(directionName: 'send' | 'receive'): [Buffer, Buffer] {
    const direction = this.directions![directionName];
    const nonce = Buffer.alloc(12);
    nonce.writeBigUInt64BE(direction.counter++, 4);
    return [direction.key, nonce];
  }
}
