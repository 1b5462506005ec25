import { AbortError, rejectOnAbort } from '@/services/connection/abortSignals';
import { CleanupList } from '@/services/events/CleanupList';
import type { CameraTarget, Candidate } from '@/services/pairing/cameraTarget';
import { ConnectError, type ConnectFailureReason } from '@/services/pairing/ConnectError';
import { HANDSHAKE_TIMEOUT_MS } from '@/services/pairing/handshakeMessages';
import type { MonitorHandshake, PairCredential } from '@/services/pairing/MonitorHandshake';
import { createPeer } from '@/services/pairing/PeerInfoExchange';
import type { Endpoint } from '@/services/platform/Link';
import { getPlatformErrorCode, type PlatformErrorCode } from '@/services/platform/PlatformError';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { StreamName } from '@/services/protocol/transports';
import { EncryptedConnection } from '@/services/transport/EncryptedConnection';
import { FrameStream } from '@/services/transport/FrameStream';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { StreamClosedError } from '@/services/transport/StreamClosedError';
import type { UsbLink } from '@/services/transport/usb/UsbLink';

/** An address allows for one lost SYN. A service must also be resolved, and may need the peer-to-peer radio started. */
const CONNECT_TIMEOUTS_MS: Record<Endpoint['kind'], number> = { address: 1800, service: 5000, usb: 1000 };

const REASONS_BY_ERROR_CODE: Partial<Record<PlatformErrorCode, ConnectFailureReason>> = {
  ERR_CONNECT_TIMEOUT: 'timeout',
  ERR_NETWORK_UNREACHABLE: 'timeout',
  ERR_CONNECTION_REFUSED: 'refused',
  ERR_LOCAL_NETWORK_DENIED: 'localNetworkDenied',
};

/** Opens and authenticates both streams to one candidate. */
export class CameraDialer {
  private deniedEndpoint: Endpoint | null = null;

  constructor(
    private readonly platform: ServicePlatform,
    private readonly usbLink: UsbLink,
    private readonly handshake: MonitorHandshake,
  ) {}

  /** Rejects with `ConnectError` or `AbortError`, and then leaves no stream open. */
  async dialCandidate(target: CameraTarget, candidate: Candidate, signal: AbortSignal): Promise<PeerConnection> {
    let failure = new ConnectError('invalid', `deviceId ${target.deviceId} has no shared secret`);
    for (const credential of await this.handshake.listCredentials(target)) {
      try {
        return await this.openConnection(target, candidate, credential, signal);
      } catch (error) {
        if (!(error instanceof ConnectError) || error.reason !== 'invalid') throw error;
        failure = error;
      }
    }
    throw failure;
  }

  /** iOS has no call that reports this permission, so this connects to the endpoint that was denied. */
  async isLocalNetworkDenied(): Promise<boolean> {
    if (!this.deniedEndpoint) return false;
    try {
      const options = { streamName: 'control', timeoutMs: CONNECT_TIMEOUTS_MS.address } as const;
      const stream = await this.platform.link.connect(this.deniedEndpoint, options);
      stream.close();
      return false;
    } catch (error) {
      return getPlatformErrorCode(error) === 'ERR_LOCAL_NETWORK_DENIED';
    }
  }

  private async openConnection(
    target: CameraTarget,
    candidate: Candidate,
    credential: PairCredential,
    signal: AbortSignal,
  ): Promise<PeerConnection> {
    const failureCleanups = new CleanupList();
    const openStream = (streamName: StreamName): Promise<FrameStream> =>
      rejectOnAbort(this.openStream(candidate.endpoint, streamName, signal), signal);
    try {
      const control = await openStream('control');
      failureCleanups.add(() => control.close());
      const controlHandshake = this.handshake.openControl(control, target, candidate, credential);
      const { info, videoSecret } = await this.limitHandshake(control, controlHandshake, signal);

      const video = await openStream('video');
      failureCleanups.add(() => video.close());
      await this.limitHandshake(video, this.handshake.openVideo(video, target, videoSecret), signal);

      const peer = createPeer(target.deviceId, info);
      return new EncryptedConnection(this.platform, { control, video }, peer, candidate.transport);
    } catch (error) {
      failureCleanups.runAll();
      if (getPlatformErrorCode(error) === 'ERR_LOCAL_NETWORK_DENIED') this.deniedEndpoint = candidate.endpoint;
      throw error instanceof AbortError ? error : this.convertError(error);
    }
  }

  private async openStream(endpoint: Endpoint, streamName: StreamName, signal: AbortSignal): Promise<FrameStream> {
    const link = endpoint.kind === 'usb' ? this.usbLink : this.platform.link;
    const timeoutMs = CONNECT_TIMEOUTS_MS[endpoint.kind];
    const frames = new FrameStream(await link.connect(endpoint, { streamName, timeoutMs }));
    // `connect` cannot be cancelled, so it can succeed after the caller has stopped waiting.
    if (signal.aborted) frames.close();
    return frames;
  }

  private limitHandshake<Result>(
    frames: FrameStream,
    handshake: Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const cancelTimeout = this.platform.clock.startTimeout(HANDSHAKE_TIMEOUT_MS, () =>
      frames.close(new ConnectError('timeout', `the handshake exceeded ${HANDSHAKE_TIMEOUT_MS} ms`)),
    );
    return rejectOnAbort(handshake, signal).finally(cancelTimeout);
  }

  private convertError(error: unknown): ConnectError {
    if (error instanceof ConnectError) return error;
    const reason = error instanceof StreamClosedError ? 'refused' : REASONS_BY_ERROR_CODE[getPlatformErrorCode(error)];
    if (!reason) this.platform.logError('dialer.dialCandidate', error);
    return new ConnectError(reason ?? 'refused', 'the candidate did not complete the handshake', { cause: error });
  }
}
