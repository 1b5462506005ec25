import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { CameraTarget, Candidate } from '@/services/pairing/cameraTarget';
import { ConnectError } from '@/services/pairing/ConnectError';
import {
  computeProof,
  computeTranscriptHash,
  deriveFrameKeys,
  deriveSharedSecret,
  isProofValid,
} from '@/services/pairing/handshakeCrypto';
import {
  assertNotRefusal,
  createHelloBody,
  decodePayload,
  encodeHandshakeMessage,
} from '@/services/pairing/handshakeMessages';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import { PeerInfoExchange } from '@/services/pairing/PeerInfoExchange';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import {
  authSchema,
  cameraHelloSchema,
  helloIdentitySchema,
  type PeerInfo,
  type StreamRequest,
} from '@/services/protocol/handshakeSchemas';
import { PROTOCOL_VERSION } from '@/services/protocol/pairingSchemas';
import { FrameCipher } from '@/services/transport/FrameCipher';
import type { FrameStream } from '@/services/transport/FrameStream';

/** The monitor's side of the handshake. */
export class MonitorHandshake {
  private readonly peerInfoExchange: PeerInfoExchange;
  /** The QR secret that the last stored shared secret came from. The camera may have invalidated it since. */
  private redeemedQrSecret: string | null = null;

  constructor(
    private readonly context: ServiceContext<{ prefs: PrefsState }>,
    private readonly pairedDevices: PairedDeviceRepository,
  ) {
    this.peerInfoExchange = new PeerInfoExchange(context, pairedDevices);
  }

  /** Authenticates the control stream, exchanges `device.info` and stores the pair. */
  async openControl(control: FrameStream, target: CameraTarget, { endpoint, transport }: Candidate): Promise<PeerInfo> {
    const qrSecret = target.qrSecret === this.redeemedQrSecret ? null : target.qrSecret;
    try {
      await this.authenticateStream(control, target, 'control', qrSecret);
    } catch (error) {
      // Another monitor may have taken over an unfinished pairing, so the next scan uses the QR secret again.
      if (error instanceof ConnectError && error.reason === 'invalid') this.redeemedQrSecret = null;
      throw error;
    }

    await this.peerInfoExchange.sendOwnInfo(control, transport);
    const info = await this.peerInfoExchange.readPeerInfo(control);
    const address = endpoint.kind === 'address' ? { host: endpoint.host, port: endpoint.port } : null;
    await this.peerInfoExchange
      .savePeer({ deviceId: target.deviceId, role: 'camera', info, address })
      .catch(throwSaveFailure);
    return info;
  }

  openVideo(video: FrameStream, target: CameraTarget): Promise<void> {
    return this.authenticateStream(video, target, 'video', null);
  }

  private async authenticateStream(
    frames: FrameStream,
    target: CameraTarget,
    stream: StreamRequest['stream'],
    qrSecret: string | null,
  ): Promise<void> {
    const { keychain } = this.pairedDevices;
    const { deviceId } = target;
    const isPairing = qrSecret !== null;
    const secret = isPairing ? fromBase64(qrSecret) : await keychain.getSharedSecret(deviceId).catch(throwSaveFailure);
    if (secret === null) throw new ConnectError('invalid', `deviceId ${deviceId} has no shared secret`);

    const keyMaterial = { secret, transcriptHash: await this.exchangeHellos(frames, target, { stream, isPairing }) };
    frames.writeFrame(encodeHandshakeMessage('auth', { proof: toBase64(computeProof(keyMaterial, 'monitor')) }));
    const { proof } = decodePayload(await readAnswer(frames), 'auth', authSchema);
    if (!isProofValid(keyMaterial, 'camera', fromBase64(proof))) {
      throw new ConnectError('invalid', `deviceId ${deviceId} sent a wrong proof`);
    }

    if (isPairing) {
      await keychain.setSharedSecret(deviceId, deriveSharedSecret(keyMaterial)).catch(throwSaveFailure);
      this.redeemedQrSecret = qrSecret;
    }
    frames.startEncryption(
      new FrameCipher(this.context.platform.cipher, deriveFrameKeys(keyMaterial, 'monitor')),
      stream,
    );
  }

  /** Resolves with the transcript hash. */
  private async exchangeHellos(frames: FrameStream, target: CameraTarget, request: StreamRequest): Promise<Uint8Array> {
    const monitorBody = createHelloBody(this.context, request);
    frames.writeFrame(monitorBody);
    const cameraBody = await readAnswer(frames);

    const { v: version, deviceId } = decodePayload(cameraBody, 'hello', helloIdentitySchema);
    if (deviceId !== target.deviceId) {
      // A stored address may have passed to another camera, but a scanned code must match the camera that shows it.
      const reason = target.qrSecret === null ? 'timeout' : 'invalid';
      throw new ConnectError(reason, `deviceId ${deviceId} answered instead of ${target.deviceId}`);
    }
    if (version !== PROTOCOL_VERSION) {
      throw new ConnectError('version', `v ${version} differs from the protocol version ${PROTOCOL_VERSION}`);
    }
    // Only the transcript uses the nonce, but it must be present.
    decodePayload(cameraBody, 'hello', cameraHelloSchema);
    return computeTranscriptHash(monitorBody, cameraBody);
  }
}

async function readAnswer(frames: FrameStream): Promise<Uint8Array> {
  const body = await frames.readFrame();
  assertNotRefusal(body);
  return body;
}

function throwSaveFailure(cause: unknown): never {
  throw new ConnectError('saveFailed', 'the storage of the pair failed', { cause });
}
