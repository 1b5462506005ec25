import {
  computeTranscriptHash,
  createAuth,
  createPrivateKey,
  deriveStreamKeys,
  isAuthValid,
  type StreamKeys,
} from '@/services/pairing/handshakeCrypto';
import { createHelloBody, decodePayload, encodeHandshakeMessage } from '@/services/pairing/handshakeMessages';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import { PeerInfoExchange } from '@/services/pairing/PeerInfoExchange';
import type { QrSecret } from '@/services/pairing/QrSecret';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import {
  authSchema,
  helloIdentitySchema,
  monitorHelloSchema,
  type AuthErrorReason,
  type PeerInfo,
} from '@/services/protocol/handshakeSchemas';
import { PROTOCOL_VERSION } from '@/services/protocol/pairingSchemas';
import type { StreamName, Transport } from '@/services/protocol/transports';
import { FrameCipher } from '@/services/transport/FrameCipher';
import type { FrameStream } from '@/services/transport/FrameStream';
import { StreamClosedError } from '@/services/transport/StreamClosedError';

/** What the camera phone's user is told about monitors that reach it. */
export type PairingEvent = { kind: 'paired' | 'pairedAgain'; name: string } | { kind: 'otherVersion' };

interface CameraHandshakeDependencies {
  pairedDevices: PairedDeviceRepository;
  qrSecret: QrSecret;
  isBusyFor(monitorDeviceId: string): boolean;
  getSelectedTransport(): Transport | null;
  onPairingEvent(event: PairingEvent): void;
}

/** A stream on which both phones have sent `hello`. */
interface GreetedStream {
  frames: FrameStream;
  streamName: StreamName;
  deviceId: string;
  isPairing: boolean;
  transcriptHash: Uint8Array;
}

interface AuthenticatedStream extends GreetedStream, StreamKeys {
  provenSecret: Uint8Array;
}

/** The camera's side of the handshake. It keeps no state. A refusal rejects with `StreamClosedError`. */
export class CameraHandshake {
  private readonly peerInfoExchange: PeerInfoExchange;

  constructor(
    private readonly context: ServiceContext<{ prefs: PrefsState }>,
    private readonly dependencies: CameraHandshakeDependencies,
  ) {
    this.peerInfoExchange = new PeerInfoExchange(context, dependencies.pairedDevices);
  }

  async exchangeHellos(frames: FrameStream): Promise<GreetedStream> {
    const monitorBody = await frames.readFrame();
    const { v: version } = decodePayload(monitorBody, 'hello', helloIdentitySchema);
    // Sent before any refusal, so that a monitor that is looking for another camera can tell.
    const cameraBody = createHelloBody(this.context);
    frames.writeFrame(cameraBody);
    const hello = version === PROTOCOL_VERSION ? decodePayload(monitorBody, 'hello', monitorHelloSchema) : null;
    if (!hello?.stream) {
      this.dependencies.onPairingEvent({ kind: 'otherVersion' });
      refuseStream(frames, 'version');
    }
    const { stream: streamName, deviceId, isPairing } = hello;
    return { frames, streamName, deviceId, isPairing, transcriptHash: computeTranscriptHash(monitorBody, cameraBody) };
  }

  /** Resolves once the stream is encrypted. It stores nothing, so a monitor that stops here has changed nothing. */
  async authenticateStream(stream: GreetedStream, videoSecret: Uint8Array | null): Promise<AuthenticatedStream> {
    const { cipher, random } = this.context.platform;
    const { frames, streamName, deviceId, transcriptHash } = stream;
    const auth = decodePayload(await frames.readFrame(), 'auth', authSchema);
    const privateKey = createPrivateKey(random, streamName);
    const keyMaterial = (await this.listSecrets(stream, videoSecret))
      .map((secret) => ({ secret, transcriptHash, privateKey }))
      .find((candidate) => isAuthValid(candidate, 'monitor', auth));
    if (!keyMaterial) refuseStream(frames, 'invalid');
    if (this.dependencies.isBusyFor(deviceId)) refuseStream(frames, 'busy');

    // Sent before the keys are derived, so that both phones derive them at the same time.
    frames.writeFrame(encodeHandshakeMessage('auth', createAuth(keyMaterial, 'camera')));
    const keys = deriveStreamKeys(keyMaterial, 'camera', auth);
    frames.startEncryption(new FrameCipher(cipher, keys.frameKeys), streamName);
    return { ...stream, ...keys, provenSecret: keyMaterial.secret };
  }

  /** The monitor's `device.info` confirms a pairing. The pair is stored before the camera's own confirms it back. */
  async exchangePeerInfo(control: AuthenticatedStream): Promise<PeerInfo> {
    const { pairedDevices, qrSecret, getSelectedTransport, onPairingEvent } = this.dependencies;
    const { frames, deviceId, isPairing } = control;
    const info = await this.peerInfoExchange.readPeerInfo(frames);
    const wasPaired = pairedDevices.getPair(deviceId) !== undefined;
    const isAdmitted = isPairing ? qrSecret.getSecret() === control.provenSecret : wasPaired;
    if (!isAdmitted) throw new StreamClosedError(`deviceId ${deviceId} is no longer admitted`);

    if (isPairing) {
      qrSecret.renewSecret();
      await pairedDevices.keychain.setSharedSecret(deviceId, control.sharedSecret);
    } else {
      await pairedDevices.keychain.confirmSecret(deviceId, control.provenSecret);
    }
    await this.peerInfoExchange.savePeer({ deviceId, role: 'monitor', info, address: null, transport: info.transport });
    if (isPairing) onPairingEvent({ kind: wasPaired ? 'pairedAgain' : 'paired', name: info.name });
    await this.peerInfoExchange.sendOwnInfo(frames, info.transport, getSelectedTransport());
    return info;
  }

  private async listSecrets(stream: GreetedStream, videoSecret: Uint8Array | null): Promise<Uint8Array[]> {
    const { pairedDevices, qrSecret } = this.dependencies;
    const { deviceId, isPairing, streamName } = stream;
    // The keychain files this phone's own direct Wi-Fi credentials under its id.
    if (deviceId === this.context.stores.prefs.getState().device.id) return [];
    const visibleSecret = qrSecret.getSecret();
    if (isPairing) return streamName === 'control' && visibleSecret ? [visibleSecret] : [];
    if (!pairedDevices.getPair(deviceId)) return [];
    if (streamName === 'control') return pairedDevices.keychain.listSecrets(deviceId);
    // Not a refusal, which would be final: the control stream may merely have timed out.
    if (videoSecret === null) throw new StreamClosedError(`deviceId ${deviceId} has no control stream`);
    return [videoSecret];
  }
}

function refuseStream(frames: FrameStream, reason: AuthErrorReason): never {
  frames.writeFrame(encodeHandshakeMessage('auth.error', { reason }));
  throw new StreamClosedError(`the handshake was refused with reason "${reason}"`);
}
