import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import {
  computeProof,
  computeTranscriptHash,
  deriveFrameKeys,
  deriveSharedSecret,
  isProofValid,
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
  type MonitorHello,
  type PeerInfo,
} from '@/services/protocol/handshakeSchemas';
import { PROTOCOL_VERSION } from '@/services/protocol/pairingSchemas';
import { FrameCipher } from '@/services/transport/FrameCipher';
import type { FrameStream } from '@/services/transport/FrameStream';
import { StreamClosedError } from '@/services/transport/StreamClosedError';

/** The camera's side of the handshake. It keeps no state, so one instance serves every stream. */
export class CameraHandshake {
  private readonly peerInfoExchange: PeerInfoExchange;

  constructor(
    private readonly context: ServiceContext<{ prefs: PrefsState }>,
    private readonly pairedDevices: PairedDeviceRepository,
    private readonly qrSecret: QrSecret,
    private readonly isBusyFor: (monitorDeviceId: string) => boolean,
  ) {
    this.peerInfoExchange = new PeerInfoExchange(context, pairedDevices);
  }

  /** Resolves once `frames` is encrypted. Rejects with `StreamClosedError` after a refusal. */
  async authenticateStream(frames: FrameStream): Promise<MonitorHello> {
    const { hello, transcriptHash } = await this.exchangeHellos(frames);
    const { deviceId, isPairing, stream } = hello;
    const proof = fromBase64(decodePayload(await frames.readFrame(), 'auth', authSchema).proof);

    const secret = isPairing ? this.qrSecret.getSecret() : await this.getSharedSecret(deviceId);
    if (secret === null || (isPairing && stream !== 'control')) refuseStream(frames, 'invalid');
    const keyMaterial = { secret, transcriptHash };
    if (!isProofValid(keyMaterial, 'monitor', proof)) refuseStream(frames, 'invalid');
    if (this.isBusyFor(deviceId)) refuseStream(frames, 'busy');

    if (isPairing) {
      this.qrSecret.claimSecret(deviceId);
      await this.pairedDevices.keychain.setSharedSecret(deviceId, deriveSharedSecret(keyMaterial));
    } else {
      this.qrSecret.confirmClaim(deviceId);
    }
    frames.writeFrame(encodeHandshakeMessage('auth', { proof: toBase64(computeProof(keyMaterial, 'camera')) }));
    frames.startEncryption(
      new FrameCipher(this.context.platform.cipher, deriveFrameKeys(keyMaterial, 'camera')),
      stream,
    );
    return hello;
  }

  /** Stores the pair before answering, so a monitor never lists a camera that does not list it. */
  async exchangePeerInfo(control: FrameStream, deviceId: string): Promise<PeerInfo> {
    const info = await this.peerInfoExchange.readPeerInfo(control);
    if (!this.isAdmitted(deviceId)) throw new StreamClosedError(`deviceId ${deviceId} is no longer admitted`);
    this.qrSecret.confirmClaim(deviceId);
    await this.peerInfoExchange.savePeer({ deviceId, role: 'monitor', info, address: null });
    await this.peerInfoExchange.sendOwnInfo(control, info.transport);
    return info;
  }

  private async exchangeHellos(frames: FrameStream): Promise<{ hello: MonitorHello; transcriptHash: Uint8Array }> {
    const monitorBody = await frames.readFrame();
    const { v: version } = decodePayload(monitorBody, 'hello', helloIdentitySchema);
    // Sent before any refusal, so that a monitor that is looking for another camera can tell.
    const cameraBody = createHelloBody(this.context);
    frames.writeFrame(cameraBody);
    if (version !== PROTOCOL_VERSION) refuseStream(frames, 'version');
    return {
      hello: decodePayload(monitorBody, 'hello', monitorHelloSchema),
      transcriptHash: computeTranscriptHash(monitorBody, cameraBody),
    };
  }

  private async getSharedSecret(deviceId: string): Promise<Uint8Array | null> {
    const secret = await this.pairedDevices.keychain.getSharedSecret(deviceId);
    return this.isAdmitted(deviceId) ? secret : null;
  }

  // An abandoned pairing leaves a secret that the user cannot see or forget, so a secret alone admits no monitor.
  private isAdmitted(deviceId: string): boolean {
    return this.pairedDevices.getPair(deviceId) !== undefined || this.qrSecret.isClaimedBy(deviceId);
  }
}

function refuseStream(frames: FrameStream, reason: AuthErrorReason): never {
  frames.writeFrame(encodeHandshakeMessage('auth.error', { reason }));
  throw new StreamClosedError(`the handshake was refused with reason "${reason}"`);
}
