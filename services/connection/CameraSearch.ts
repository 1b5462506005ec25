import { AbortError, subscribeToAbort } from '@/services/connection/abortSignals';
import type { CameraDialer } from '@/services/connection/CameraDialer';
import { diagnoseFailure, FINAL_REASONS } from '@/services/connection/diagnoseFailure';
import { listCandidates, listFixedPortCandidates, type NetworkSnapshot } from '@/services/connection/listCandidates';
import { CleanupList } from '@/services/events/CleanupList';
import type { CameraTarget, Candidate } from '@/services/pairing/cameraTarget';
import { ConnectError, WrongTransportError, type ConnectFailureReason } from '@/services/pairing/ConnectError';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { Clock } from '@/services/time/Clock';
import type { PeerConnection } from '@/services/transport/PeerConnection';

/** The user gets advice within 10 s. */
const SEARCH_TIMEOUT_MS = 9000;
/** Time for mDNS to answer and for the USB pipe to be negotiated, before a clear failure is reported. */
const MIN_SEARCH_MS = 3000;
const PASS_INTERVAL_MS = 500;
/** iOS reports a denial for as long as its local network prompt is unanswered. */
const TRANSIENT_REASONS: readonly ConnectFailureReason[] = ['timeout', 'localNetworkDenied'];

/** True when the camera has answered, so that dialing the same routes again cannot help. */
export function isFinalFailure(error: ConnectError): boolean {
  return error instanceof WrongTransportError || FINAL_REASONS.includes(error.reason);
}

/** One search for one camera: it dials the candidates one at a time, and keeps the best explanation of a failure. */
export class CameraSearch {
  private failure: ConnectError | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly dialer: CameraDialer,
    private readonly target: CameraTarget,
    private readonly getNetwork: () => Promise<NetworkSnapshot>,
  ) {}

  /** Why the last pass found no connection. */
  getFailure(): ConnectError {
    return this.failure ?? new ConnectError('timeout', `no candidate of deviceId ${this.target.deviceId} was tried`);
  }

  /** Tries each candidate once, including those that appear meanwhile. Resolves with null when none connects. */
  async runPass(signal: AbortSignal): Promise<PeerConnection | null> {
    const errorsByEndpoint = new Map<string, ConnectError>();
    const otherPortCandidates: Candidate[] = [];
    let network = await this.getNetwork();
    while (!signal.aborted) {
      const candidates = [...listCandidates(this.target, network), ...otherPortCandidates];
      const candidate = candidates.find(({ endpoint }) => !errorsByEndpoint.has(JSON.stringify(endpoint)));
      if (!candidate) break;
      try {
        return await this.dialer.dialCandidate(this.target, candidate, signal);
      } catch (error) {
        if (error instanceof AbortError) break;
        if (!(error instanceof ConnectError)) throw error;
        // A refusal is unauthenticated, so even a final one does not rule out the remaining candidates.
        errorsByEndpoint.set(JSON.stringify(candidate.endpoint), error);
        const isPortClosed = getPlatformErrorCode(error.cause) === 'ERR_CONNECTION_REFUSED';
        if (isPortClosed) otherPortCandidates.push(...listFixedPortCandidates(candidate));
      }
      network = await this.getNetwork();
    }

    const errors = [...errorsByEndpoint.values()];
    const candidateReasons = errors.map((error) => error.reason);
    const reason = diagnoseFailure(this.target, network, candidateReasons);
    // An interrupted pass knows less than the complete one before it.
    if (!signal.aborted || !this.failure) {
      this.failure =
        errors.find((error) => error instanceof WrongTransportError) ??
        errors.find((error) => error.reason === reason) ??
        new ConnectError(reason, `deviceId ${this.target.deviceId} is unreachable with reason "${reason}"`);
    }
    return null;
  }

  /** Repeats the pass until it connects. Rejects when its failure is conclusive, or the search times out. */
  async repeatPasses(signal: AbortSignal): Promise<PeerConnection> {
    const startedAtMs = this.clock.getMonotonicMs();
    const search = new AbortController();
    const cancelTimeout = this.clock.startTimeout(SEARCH_TIMEOUT_MS, () => search.abort());
    const unsubscribe = subscribeToAbort(signal, () => search.abort());
    try {
      while (!search.signal.aborted) {
        const connection = await this.runPass(search.signal);
        if (connection) return connection;
        if (this.isFailureConclusive(this.clock.getMonotonicMs() - startedAtMs)) break;
        await this.waitForNextPass(search.signal);
      }
      throw this.getFailure();
    } finally {
      cancelTimeout();
      unsubscribe();
    }
  }

  private isFailureConclusive(elapsedMs: number): boolean {
    return (
      isFinalFailure(this.getFailure()) ||
      (elapsedMs >= MIN_SEARCH_MS && !TRANSIENT_REASONS.includes(this.getFailure().reason))
    );
  }

  async waitForNextPass(signal: AbortSignal): Promise<void> {
    const cleanups = new CleanupList();
    await new Promise<void>((resolve) => {
      cleanups.add(
        this.clock.startTimeout(PASS_INTERVAL_MS, resolve),
        subscribeToAbort(signal, () => resolve()),
      );
    });
    cleanups.runAll();
  }
}
