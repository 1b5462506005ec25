import type { Subscribe } from '@/services/events/EventChannel';
import type { ControlMessage } from '@/services/protocol/controlMessages';
import type { MessageMismatch } from '@/services/protocol/decodeControlMessage';
import type { AudioChunk } from '@/services/protocol/packets';
import type { Transport } from '@/services/protocol/transports';

export interface Peer {
  deviceId: string;
  name: string;
  /** The peer's `PROTOCOL_FEATURES`. */
  features: readonly string[];
  /** What the user chose on a camera. Null for a monitor. */
  selectedTransport: Transport | null;
}

/** A validated message with the `seq` that its sender gave it. */
export type ReceivedMessage = ControlMessage & { seq: number };

export interface VideoDelivery {
  /** Every body up to this sequence number has arrived. */
  deliveredSeq: number;
  /** In the peer's link time. */
  deliveredAtMs: number;
  /**
   * The body arrived in small steps, as on a slow link. After a stall, most of it arrives at once.
   * Null on the stream, whose reports cannot tell the two apart.
   */
  isGradual: boolean | null;
}

/** The authenticated, encrypted link to one peer. It answers pings and detects silence itself. */
export interface PeerConnection {
  readonly peer: Peer;
  readonly transport: Transport;
  /** Starts emitting events, first those that arrived since authentication. Subscribe before calling it. */
  startReceiving(): void;
  /** Returns the message's `seq`. Does nothing after the connection has closed. */
  sendMessage(message: ControlMessage): number;
  /** Every body arrives once and in order. Returns its sequence number. */
  sendVideoBody(body: Uint8Array): number;
  /** Chunks arrive in order, and never delay a control message on its stream. */
  sendAudioChunk(chunk: AudioChunk): void;
  /** Converts this phone's `Clock` time to the connection-relative time that travels on the link. */
  toLinkTimeMs(monotonicMs: number): number;
  /** Converts the peer's link time to this phone's `Clock` time. Null before the first pong. */
  fromPeerLinkTimeMs(peerLinkTimeMs: number): number | null;
  /** The fastest of the last five ping round trips. Null before the first pong. */
  getMinRoundTripMs(): number | null;
  /** Sends what is queued, closes both streams and emits `onClose`. */
  close(): void;
  onMessage: Subscribe<ReceivedMessage>;
  /** Emitted before `onMessage`, or instead of it for a skipped message. */
  onMismatch: Subscribe<MessageMismatch>;
  onVideoBody: Subscribe<Uint8Array>;
  onVideoDelivery: Subscribe<VideoDelivery>;
  /** Video that an outage or heavy loss dropped has just been sent again. */
  onVideoRetransmit: Subscribe;
  onAudioChunk: Subscribe<AudioChunk>;
  /** Emitted exactly once, whichever side or fault closed the connection. */
  onClose: Subscribe;
}
