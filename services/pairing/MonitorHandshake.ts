import { fromBase64 } from '@exodus/bytes/base64.js';

import type { CameraTarget, Candidate } from '@/services/pairing/cameraTarget';
import { ConnectError, WrongTransportError } from '@/services/pairing/ConnectError';
import {
  computeTranscriptHash,
  createAuth,
  createPrivateKey,
  deriveStreamKeys,
  isAuthValid,
  type StreamKeys,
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

export interface PairCredential {
  /** True for the QR secret. */
  isPairing: boolean;
  secret: Uint8Array;
}

interface ControlResult {
  info: PeerInfo;
  videoSecret: Uint8Array;
}

/** The monitor's side of the handshake. */
export class MonitorHandshake {
  private readonly peerInfoExchange: PeerInfoExchange;
  /** The QR secret that the last stored secret came from. The camera may have invalidated it since. */
  private redeemedQrSecret: string | null = null;

  constructor(
    private readonly context: ServiceContext<{ prefs: PrefsState }>,
    private readonly pairedDevices: PairedDeviceRepository,
  ) {
    this.peerInfoExchange = new PeerInfoExchange(context, pairedDevices);
  }

  /** The secrets that the camera may accept, likeliest first. */
  async listCredentials({ deviceId, qrSecret }: CameraTarget): Promise<PairCredential[]> {
    const credentials: PairCredential[] = qrSecret === null ? [] : [{ isPairing: true, secret: fromBase64(qrSecret) }];
    if (qrSecret !== null && qrSecret !== this.redeemedQrSecret) return credentials;

    const storedSecrets = await this.pairedDevices.keychain.listSecrets(deviceId).catch(throwSaveFailure);
    return [...credentials, ...storedSecrets.map((secret) => ({ isPairing: false, secret }))];
  }

  /** Authenticates the control stream, exchanges `device.info` and stores the pair. */
  async openControl(
    control: FrameStream,
    target: CameraTarget,
    { endpoint, transport }: Candidate,
    { isPairing, secret }: PairCredential,
  ): Promise<ControlResult> {
    const { keychain } = this.pairedDevices;
    const { deviceId } = target;
    const keys = await this.authenticateStream(control, target, secret, {
      stream: 'control',
      isPairing,
    });
    // The camera switches secrets on receiving `device.info`. Its answer can be lost, so this phone holds both.
    if (isPairing) {
      await keychain.addUnconfirmedSecret(deviceId, keys.sharedSecret).catch(throwSaveFailure);
      this.redeemedQrSecret = target.qrSecret;
    }
    await this.peerInfoExchange.sendOwnInfo(control, transport, null);
    const info = await this.peerInfoExchange.readPeerInfo(control);
    await keychain.confirmSecret(deviceId, isPairing ? keys.sharedSecret : secret).catch(throwSaveFailure);

    const sessionTransport = target.routes === 'any' ? transport : (info.selectedTransport ?? transport);
    const address = endpoint.kind === 'address' ? { host: endpoint.host, port: endpoint.port } : null;
    await this.peerInfoExchange
      .savePeer({ deviceId, role: 'camera', info, address, transport: sessionTransport })
      .catch(throwSaveFailure);
    if (sessionTransport !== transport) throw new WrongTransportError(sessionTransport);
    return { info, videoSecret: keys.videoSecret };
  }

  async openVideo(video: FrameStream, target: CameraTarget, videoSecret: Uint8Array): Promise<void> {
    await this.authenticateStream(video, target, videoSecret, { stream: 'video', isPairing: false });
  }

  private async authenticateStream(
    frames: FrameStream,
    target: CameraTarget,
    secret: Uint8Array,
    request: StreamRequest,
  ): Promise<StreamKeys> {
    const { cipher, random } = this.context.platform;
    const transcriptHash = await this.exchangeHellos(frames, target, request);
    const keyMaterial = { secret, transcriptHash, privateKey: createPrivateKey(random, request.stream) };
    frames.writeFrame(encodeHandshakeMessage('auth', createAuth(keyMaterial, 'monitor')));
    const auth = decodePayload(await readAnswer(frames), 'auth', authSchema);
    if (!isAuthValid(keyMaterial, 'camera', auth)) {
      throw new ConnectError('invalid', `deviceId ${target.deviceId} sent a wrong proof`);
    }

    const keys = deriveStreamKeys(keyMaterial, 'monitor', auth);
    frames.startEncryption(new FrameCipher(cipher, keys.frameKeys), request.stream);
    return keys;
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
