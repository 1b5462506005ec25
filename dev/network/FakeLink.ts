import type { FakeMedium, WireWrite } from '@/dev/network/FakeMedium';
import { FakeStream } from '@/dev/network/FakeStream';
import { FakeTransmitter } from '@/dev/network/FakeTransmitter';
import { EventChannel } from '@/services/events/EventChannel';
import type { ByteStream, ConnectOptions, Endpoint, Link, LinkListener, ListenOptions } from '@/services/platform/Link';
import { PlatformError } from '@/services/platform/PlatformError';

const EPHEMERAL_PORT = 50_000;

/** `timeout`: packets leave and nothing answers. `unreachable`: the phone has no route. */
export type Route = { link: FakeLink; networkName: string } | 'timeout' | 'unreachable';

interface FakeListener {
  port: number;
  includesPeerToPeer: boolean;
  streams: EventChannel<ByteStream>;
  failure: EventChannel;
}

/** One phone's in-memory `Link`. Its `FakeMedium` has the delay, bandwidth, drop and refusal controls. */
export class FakeLink implements Link {
  failsListen = false;
  isPreferredPortInUse = false;
  portsInUse: number[] = [];
  isLocalNetworkDenied = false;
  listener: FakeListener | null = null;
  private readonly transmitter: FakeTransmitter;

  constructor(
    private readonly medium: FakeMedium,
    private readonly findRoute: (endpoint: Endpoint) => Route,
  ) {
    this.transmitter = new FakeTransmitter(medium.clock, medium);
  }

  async listen({ preferredPort, includesPeerToPeer }: ListenOptions): Promise<LinkListener> {
    if (this.failsListen) throw new PlatformError('ERR_LISTEN_FAILED', 'failsListen is true');
    const listener = {
      port: this.isPreferredPortInUse || this.portsInUse.includes(preferredPort) ? EPHEMERAL_PORT : preferredPort,
      includesPeerToPeer,
      streams: new EventChannel<ByteStream>(),
      failure: new EventChannel(),
    };
    this.listener = listener;
    return {
      port: listener.port,
      close: () => {
        if (this.listener === listener) this.listener = null;
      },
      onStream: listener.streams.subscribe,
      onFailure: listener.failure.subscribe,
    };
  }

  async connect(endpoint: Endpoint, { streamName, timeoutMs }: ConnectOptions): Promise<ByteStream> {
    const message = `connect failed for endpoint ${JSON.stringify(endpoint)}`;
    if (this.isLocalNetworkDenied) throw new PlatformError('ERR_LOCAL_NETWORK_DENIED', message);
    if (this.findRoute(endpoint) === 'unreachable') throw new PlatformError('ERR_NETWORK_UNREACHABLE', message);

    const roundTripMs = Math.min(2 * this.medium.delayMs, timeoutMs);
    await this.waitForDuration(roundTripMs);
    const route = this.findRoute(endpoint);
    if (typeof route === 'string' || roundTripMs === timeoutMs) {
      await this.waitForDuration(timeoutMs - roundTripMs);
      throw new PlatformError('ERR_CONNECT_TIMEOUT', message);
    }

    const { listener } = route.link;
    const isListening = listener && (endpoint.kind !== 'address' || endpoint.port === listener.port);
    if (!isListening || this.medium.refusesConnections) throw new PlatformError('ERR_CONNECTION_REFUSED', message);

    const stream = this.createStream(route.networkName, { streamName, sender: 'monitor' });
    stream.peer = route.link.createStream(route.networkName, { streamName, sender: 'camera' });
    stream.peer.peer = stream;
    if (this.medium.interceptStream) this.medium.interceptStream(stream.peer);
    else listener.streams.emit(stream.peer);
    return stream;
  }

  /** Closes the listener as iOS does to a suspended app. */
  failListener(): void {
    const { listener } = this;
    this.listener = null;
    listener?.failure.emit();
  }

  getOpenStreams(): FakeStream[] {
    return [...this.medium.openStreams].filter((stream) => stream.transmitter === this.transmitter);
  }

  private createStream(networkName: string, origin: Omit<WireWrite, 'bytes'>): FakeStream {
    return new FakeStream(this.medium, this.transmitter, networkName, origin);
  }

  private waitForDuration(durationMs: number): Promise<void> {
    return new Promise<void>((resolve) => this.medium.clock.startTimeout(durationMs, resolve));
  }
}
