import type { Subscribe } from '@/services/events/EventChannel';
import type { StreamName, Transport } from '@/services/protocol/transports';
import type { DatagramSocket } from '@/services/platform/DatagramSocket';

/** How long the last bytes of a closed stream may take to arrive, before their transport is shut down. */
export const CLOSE_LINGER_MS = 500;

export interface SocketAddress {
  host: string;
  port: number;
}

export type Endpoint =
  | ({ kind: 'address' } & SocketAddress)
  /** A Bonjour instance. iOS reaches peer-to-peer and wired peers only by name. */
  | { kind: 'service'; deviceId: string; transport: Transport }
  | { kind: 'usb' };

/** An ordered, reliable stream. Chunk boundaries are not preserved. */
export interface ByteStream {
  /** Queues `bytes` and never blocks. Does nothing after the stream has closed. */
  write(bytes: Uint8Array): void;
  /** Sends the queued bytes, then closes. */
  close(): void;
  /** Only a TCP stream has it. Call it at most once. The socket stops working when this stream closes. */
  openDatagramSocket?(): DatagramSocket;
  onData: Subscribe<Uint8Array>;
  /** Emitted once when the peer closes or the transport fails; not emitted by a local `close()`. */
  onClose: Subscribe;
}

export interface ListenOptions {
  /** The listener takes an ephemeral port when this one is in use. */
  preferredPort: number;
  /** Also accept connections over Apple's peer-to-peer Wi-Fi. */
  includesPeerToPeer: boolean;
}

export interface LinkListener {
  readonly port: number;
  /** Stops accepting. Accepted streams stay open. */
  close(): void;
  onStream: Subscribe<ByteStream>;
  /** The operating system closed the listener, as iOS does to a suspended app. */
  onFailure: Subscribe;
}

export interface ConnectOptions {
  streamName: StreamName;
  timeoutMs: number;
}

export interface Link {
  /** One listener at a time. Rejects with ERR_LISTEN_FAILED. */
  listen(options: ListenOptions): Promise<LinkListener>;
  /** Rejects with ERR_CONNECT_TIMEOUT, ERR_CONNECTION_REFUSED, ERR_NETWORK_UNREACHABLE or ERR_LOCAL_NETWORK_DENIED. */
  connect(endpoint: Endpoint, options: ConnectOptions): Promise<ByteStream>;
}
