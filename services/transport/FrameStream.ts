import { createView } from '@noble/hashes/utils.js';

import { CleanupList } from '@/services/events/CleanupList';
import type { ByteStream } from '@/services/platform/Link';
import type { LogError } from '@/services/platform/ServicePlatform';
import { ProtocolError } from '@/services/protocol/ProtocolError';
import type { StreamName } from '@/services/protocol/transports';
import { ByteQueue } from '@/services/transport/ByteQueue';
import { DatagramPath } from '@/services/transport/datagram/DatagramPath';
import type { FrameCipher } from '@/services/transport/FrameCipher';
import { StreamClosedError } from '@/services/transport/StreamClosedError';

const LENGTH_BYTES = 4;
const MAX_HANDSHAKE_FRAME_BYTES = 4 * 1024;
const MAX_FRAME_BYTES: Record<StreamName, number> = { control: 256 * 1024, video: 4 * 1024 * 1024 };
// Larger than a handshake frame, because the peer's first encrypted frames can arrive together with its proof.
const MAX_HANDSHAKE_BUFFER_BYTES = 256 * 1024;

interface FrameReceiver {
  onFrame(body: Uint8Array): void;
  /** Called once, after every complete frame that arrived before the peer closed. */
  onEnd(reason: unknown): void;
}

export function encodeFrame(body: Uint8Array): Uint8Array {
  const frame = new Uint8Array(LENGTH_BYTES + body.length);
  createView(frame).setUint32(0, body.length);
  frame.set(body, LENGTH_BYTES);
  return frame;
}

/** Length-prefixed frames on a `ByteStream`. Frames wait in a buffer while there is no receiver. */
export class FrameStream {
  private readonly buffer = new ByteQueue();
  private readonly cleanups = new CleanupList();
  private maxFrameBytes = MAX_HANDSHAKE_FRAME_BYTES;
  /** The length of the frame whose prefix has been consumed. */
  private frameLength: number | null = null;
  private cipher: FrameCipher | null = null;
  private receiver: FrameReceiver | null = null;
  private endReason: unknown = null;

  constructor(private readonly stream: ByteStream) {
    this.cleanups.add(
      stream.onData((chunk) => this.receiveChunk(chunk)),
      stream.onClose(() => this.endStream(new StreamClosedError('the peer or the transport closed the stream'))),
    );
  }

  get isOpen(): boolean {
    return this.endReason === null;
  }

  /** Applies to every frame not yet written or delivered, and raises the length limit to that of `streamName`. */
  startEncryption(cipher: FrameCipher, streamName: StreamName): void {
    this.cipher = cipher;
    this.maxFrameBytes = MAX_FRAME_BYTES[streamName];
  }

  /** Returns null unless this is an encrypted TCP stream. Call it at most once, because each path counts from 1. */
  openDatagramPath(logError: LogError): DatagramPath | null {
    if (!this.cipher || !this.stream.openDatagramSocket) return null;
    return new DatagramPath(this.stream.openDatagramSocket(), this.cipher.deriveDatagramCipher(), logError);
  }

  writeFrame(body: Uint8Array): void {
    if (this.isOpen) this.stream.write(encodeFrame(this.cipher ? this.cipher.encryptBody(body) : body));
  }

  /** Resolves with the next body, or rejects with the reason that the stream ended. */
  readFrame(): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      this.setReceiver({
        onFrame: (body) => {
          this.receiver = null;
          resolve(body);
        },
        onEnd: reject,
      });
    });
  }

  setReceiver(receiver: FrameReceiver): void {
    this.receiver = receiver;
    this.deliverFrames();
  }

  /** Sends the frames already written, and discards those not yet delivered. */
  close(reason: unknown = new StreamClosedError('this phone closed the stream')): void {
    this.buffer.clear();
    this.frameLength = null;
    if (this.isOpen) this.stream.close();
    this.endStream(reason);
  }

  private endStream(reason: unknown): void {
    this.endReason ??= reason;
    this.cleanups.runAll();
    this.deliverFrames();
  }

  private receiveChunk(chunk: Uint8Array): void {
    const { byteCount } = this.buffer;
    if (this.cipher === null && byteCount > MAX_HANDSHAKE_BUFFER_BYTES) {
      this.close(
        new ProtocolError(`byteCount ${byteCount} exceeds ${MAX_HANDSHAKE_BUFFER_BYTES} before authentication`),
      );
      return;
    }
    this.buffer.pushBytes(chunk);
    this.deliverFrames();
  }

  private deliverFrames(): void {
    while (this.receiver) {
      let body: Uint8Array | null;
      try {
        body = this.takeBody();
      } catch (error) {
        this.close(error);
        return;
      }
      if (body === null) break;
      this.receiver.onFrame(body);
    }
    if (this.isOpen) return;

    const { receiver } = this;
    this.receiver = null;
    receiver?.onEnd(this.endReason);
  }

  private takeBody(): Uint8Array | null {
    if (this.frameLength === null) {
      if (this.buffer.byteCount < LENGTH_BYTES) return null;
      this.frameLength = createView(this.buffer.takeBytes(LENGTH_BYTES)).getUint32(0);
    }
    if (this.frameLength > this.maxFrameBytes) {
      throw new ProtocolError(`frameLength ${this.frameLength} exceeds maxFrameBytes ${this.maxFrameBytes}`);
    }
    if (this.buffer.byteCount < this.frameLength) return null;

    const body = this.buffer.takeBytes(this.frameLength);
    this.frameLength = null;
    return this.cipher ? this.cipher.decryptBody(body) : body;
  }
}
