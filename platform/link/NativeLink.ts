import type { LinkModule, ServiceInterfaceType } from '@/modules/link';
import { packBatch, unpackBatch } from '@/platform/link/batchCodec';
import { mapNativeError, toUnsubscribe } from '@/platform/native/nativeCalls';
import { EventChannel } from '@/services/events/EventChannel';
import type { DatagramSocket } from '@/services/platform/DatagramSocket';
import type { ByteStream, ConnectOptions, Endpoint, Link, LinkListener, ListenOptions } from '@/services/platform/Link';
import { PlatformError } from '@/services/platform/PlatformError';
import type { Transport } from '@/services/protocol/transports';

export const SERVICE_TYPE = '_viewpair._tcp';

export const INTERFACE_TYPES: Record<Transport, ServiceInterfaceType> = {
  wifi: 'wifi',
  direct: 'peerToPeer',
  usb: 'wired',
};

interface SocketEvents {
  data: EventChannel<Uint8Array>;
  close: EventChannel;
}

/** TCP and UDP through the link module, which identifies each socket by a number. */
export class NativeLink implements Link {
  private readonly sockets = new Map<number, SocketEvents>();
  private readonly datagramSockets = new Map<number, EventChannel<Uint8Array[]>>();
  private acceptedStreams: EventChannel<ByteStream> | null = null;
  private lastSocketId = 0;

  constructor(private readonly module: LinkModule) {
    module.addListener('onSocketAccepted', ({ socketId }) => {
      if (this.acceptedStreams?.listenerCount) this.acceptedStreams.emit(this.createStream(socketId));
      else module.closeSocket(socketId);
    });
    module.addListener('onSocketData', ({ socketId, bytes }) => this.sockets.get(socketId)?.data.emit(bytes));
    module.addListener('onDatagrams', ({ socketId, batch }) => {
      this.datagramSockets.get(socketId)?.emit(unpackBatch(batch));
    });
    module.addListener('onSocketClosed', ({ socketId }) => {
      const events = this.sockets.get(socketId);
      this.sockets.delete(socketId);
      events?.close.emit();
    });
  }

  async listen({ preferredPort, includesPeerToPeer }: ListenOptions): Promise<LinkListener> {
    const port = await mapNativeError(
      this.module.startListener(preferredPort, includesPeerToPeer),
      'ERR_LISTEN_FAILED',
    );
    const acceptedStreams = new EventChannel<ByteStream>();
    this.acceptedStreams = acceptedStreams;
    return {
      port,
      onStream: acceptedStreams.subscribe,
      onFailure: (listener) => toUnsubscribe(this.module.addListener('onListenerFailed', () => listener())),
      close: () => {
        if (this.acceptedStreams !== acceptedStreams) return;
        this.acceptedStreams = null;
        this.module.stopListener();
      },
    };
  }

  async connect(endpoint: Endpoint, { timeoutMs }: ConnectOptions): Promise<ByteStream> {
    const socketId = ++this.lastSocketId;
    const stream = this.createStream(socketId);
    try {
      await mapNativeError(this.connectSocket(socketId, endpoint, timeoutMs), 'ERR_NETWORK_UNREACHABLE');
    } catch (error) {
      this.sockets.delete(socketId);
      throw error;
    }
    // The close event came before the caller could subscribe to it.
    if (!this.sockets.has(socketId)) throw new PlatformError('ERR_CONNECTION_REFUSED', `socket ${socketId} was closed`);
    return stream;
  }

  private connectSocket(socketId: number, endpoint: Endpoint, timeoutMs: number): Promise<void> {
    switch (endpoint.kind) {
      case 'address':
        return this.module.connectToAddress(socketId, endpoint.host, endpoint.port, timeoutMs);
      case 'service': {
        const interfaceType = INTERFACE_TYPES[endpoint.transport];
        return this.module.connectToService(socketId, SERVICE_TYPE, endpoint.deviceId, interfaceType, timeoutMs);
      }
      case 'usb':
        throw new PlatformError('ERR_UNSUPPORTED', 'endpoint kind "usb" needs the USB multiplexer, not TCP');
    }
  }

  private createStream(socketId: number): ByteStream {
    const events: SocketEvents = { data: new EventChannel<Uint8Array>(), close: new EventChannel() };
    this.sockets.set(socketId, events);
    return {
      onData: events.data.subscribe,
      onClose: events.close.subscribe,
      write: (bytes) => {
        if (this.sockets.has(socketId)) this.module.writeSocket(socketId, bytes);
      },
      close: () => {
        if (this.sockets.delete(socketId)) this.module.closeSocket(socketId);
      },
      openDatagramSocket: () => this.openDatagramSocket(socketId),
    };
  }

  /** The module releases the native socket with its TCP socket. */
  private openDatagramSocket(socketId: number): DatagramSocket {
    const arrivals = new EventChannel<Uint8Array[]>();
    this.datagramSockets.set(socketId, arrivals);
    this.module.openDatagramSocket(socketId);
    return {
      onDatagrams: arrivals.subscribe,
      send: (datagrams) => {
        if (this.datagramSockets.has(socketId)) this.module.sendDatagrams(socketId, packBatch(datagrams));
      },
      close: () => {
        this.datagramSockets.delete(socketId);
      },
    };
  }
}
