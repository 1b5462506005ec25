import { PacketChannel, type PacketBody } from '@/dev/network/PacketChannel';
import { getInterfaces } from '@/dev/network/topology';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel } from '@/services/events/EventChannel';
import { encodeHandshakeMessage } from '@/services/pairing/handshakeMessages';
import type { ByteStream, ConnectOptions, Endpoint, Link, LinkListener, ListenOptions } from '@/services/platform/Link';
import { PlatformError } from '@/services/platform/PlatformError';
import type { Transport } from '@/services/protocol/transports';
import { encodeFrame } from '@/services/transport/FrameStream';

interface Route {
  transport: Transport;
  port: number;
}

/** The preview has no third phone to occupy the camera. */
function refuseHelloAsBusy(stream: ByteStream): void {
  stream.onData(() => {
    stream.write(encodeFrame(encodeHandshakeMessage('auth.error', { reason: 'busy' })));
    stream.close();
  });
}

/** TCP between the two iframes. */
export class PreviewLink implements Link {
  private readonly channels: Record<Transport, PacketChannel>;
  private listener: { port: number; streams: EventChannel<ByteStream> } | null = null;

  constructor(private readonly environment: PhoneEnvironment) {
    this.channels = {
      wifi: new PacketChannel(environment, 'wifi'),
      direct: new PacketChannel(environment, 'direct'),
      usb: new PacketChannel(environment, 'usb'),
    };
    for (const channel of Object.values(this.channels)) {
      channel.onPacket((packet) => {
        if (packet.type === 'connect') this.answerConnect(channel, packet);
      });
    }
  }

  async listen({ preferredPort }: ListenOptions): Promise<LinkListener> {
    const { environment } = this;
    environment.throwOnFault('listenerFails', 'ERR_LISTEN_FAILED');
    const listener = { port: preferredPort, streams: new EventChannel<ByteStream>() };
    const onFaultChange = environment.watchValue(() => environment.conditions.fault === 'listenerFails');
    this.listener = listener;
    return {
      port: preferredPort,
      close: () => {
        if (this.listener === listener) this.listener = null;
      },
      onStream: listener.streams.subscribe,
      onFailure: (callback) => onFaultChange(() => callback()),
    };
  }

  async connect(endpoint: Endpoint, { timeoutMs }: ConnectOptions): Promise<ByteStream> {
    const { environment } = this;
    if (environment.conditions.deniedPermission === 'localNetwork') {
      throw new PlatformError('ERR_LOCAL_NETWORK_DENIED', 'deniedPermission is localNetwork');
    }
    if (endpoint.kind === 'address' && getInterfaces(environment, environment.phone).length === 0) {
      throw new PlatformError('ERR_NETWORK_UNREACHABLE', `no interface reaches host ${endpoint.host}`);
    }
    const cleanups = new CleanupList();
    const route = this.findRoute(endpoint);
    return new Promise<ByteStream>((resolve, reject) => {
      cleanups.add(
        environment.clock.startTimeout(timeoutMs, () =>
          reject(new PlatformError('ERR_CONNECT_TIMEOUT', `no answer within timeoutMs ${timeoutMs}`)),
        ),
      );
      if (route === null || !this.channels[route.transport].isUp()) return;
      const channel = this.channels[route.transport];
      const streamId = crypto.randomUUID();
      cleanups.add(
        channel.onPacket((packet) => {
          if (!('streamId' in packet) || packet.streamId !== streamId) return;
          cleanups.runAll();
          if (packet.type === 'accept') resolve(this.createStream(channel, streamId));
          else reject(new PlatformError('ERR_CONNECTION_REFUSED', `port ${route.port} refused the connection`));
        }),
      );
      channel.sendPacket({ type: 'connect', streamId, port: route.port });
    }).finally(() => cleanups.runAll());
  }

  private findRoute(endpoint: Endpoint): Route | null {
    const { otherPhone } = this.environment;
    if (endpoint.kind === 'address') {
      const match = getInterfaces(this.environment, otherPhone).find(({ address }) => address === endpoint.host);
      return match ? { transport: match.transport, port: endpoint.port } : null;
    }
    const { advertisedService } = otherPhone.appProcess.getState();
    if (endpoint.kind !== 'service' || advertisedService?.deviceId !== endpoint.deviceId) return null;
    return { transport: endpoint.transport, port: advertisedService.port };
  }

  private answerConnect(channel: PacketChannel, { streamId, port }: Extract<PacketBody, { type: 'connect' }>): void {
    const radio = channel.transport === 'usb' ? 'up' : this.environment.linkConditions.radio;
    if (this.listener?.port !== port || radio === 'refused') {
      channel.sendPacket({ type: 'close', streamId });
      return;
    }
    channel.sendPacket({ type: 'accept', streamId });
    const stream = this.createStream(channel, streamId);
    if (radio === 'cameraBusy') refuseHelloAsBusy(stream);
    else this.listener.streams.emit(stream);
  }

  private createStream(channel: PacketChannel, streamId: string): ByteStream {
    const dataEvents = new EventChannel<Uint8Array>();
    const closeEvents = new EventChannel();
    const cleanups = new CleanupList();
    let isOpen = true;

    cleanups.add(
      () => (isOpen = false),
      channel.onPacket((packet) => {
        if (packet.type === 'data' && packet.streamId === streamId) dataEvents.emit(packet.bytes);
        if (packet.type === 'close' && packet.streamId === streamId) {
          cleanups.runAll();
          closeEvents.emit();
        }
      }),
      // The operating system closes the sockets of an app that exits.
      this.environment.releaseOnExit(() => {
        if (isOpen) channel.sendPacketImmediately({ type: 'close', streamId });
      }),
    );

    return {
      write(bytes) {
        if (isOpen) channel.sendPacket({ type: 'data', streamId, bytes: bytes.slice() });
      },
      close() {
        if (isOpen) channel.sendPacket({ type: 'close', streamId });
        cleanups.runAll();
      },
      onData: dataEvents.subscribe,
      onClose: closeEvents.subscribe,
    };
  }
}
