import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { EventChannel } from '@/services/events/EventChannel';
import type { ByteStream, ConnectOptions, Endpoint, Link, LinkListener } from '@/services/platform/Link';
import type { LocalNetwork } from '@/services/platform/LocalNetwork';
import { PlatformError } from '@/services/platform/PlatformError';
import { openNodeDatagramSocket } from '@/test/network/openNodeDatagramSocket';

const LOOPBACK_HOST = '127.0.0.1';

/** Reports loopback as the Wi-Fi address, so that the QR code carries it. */
export const loopbackNetwork: LocalNetwork = {
  getAddresses: async () => [{ address: LOOPBACK_HOST, prefixLength: 8, kind: 'wifi' }],
  isWifiEnabled: async () => true,
  onChange: () => () => {},
};

/** Real TCP and UDP on loopback only. It ignores `preferredPort`, so that parallel tests never share a port. */
export class NodeTcpLink implements Link {
  private readonly sockets = new Set<Socket>();

  get openSocketCount() {
    return this.sockets.size;
  }

  async listen(): Promise<LinkListener> {
    const streams = new EventChannel<ByteStream>();
    const failure = new EventChannel();
    const server = createServer((socket) => streams.emit(this.createStream(socket)));
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    server.on('error', () => failure.emit());
    return {
      port: (server.address() as AddressInfo).port,
      close: () => void server.close(),
      onStream: streams.subscribe,
      onFailure: failure.subscribe,
    };
  }

  async connect(endpoint: Endpoint, { timeoutMs }: ConnectOptions): Promise<ByteStream> {
    if (endpoint.kind !== 'address' || endpoint.host !== LOOPBACK_HOST) {
      throw new PlatformError('ERR_NETWORK_UNREACHABLE', `endpoint ${JSON.stringify(endpoint)} is not loopback`);
    }
    const socket = connect(endpoint.port, endpoint.host);
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      await once(socket, 'connect', { signal });
    } catch (error) {
      socket.destroy();
      const code = signal.aborted ? 'ERR_CONNECT_TIMEOUT' : 'ERR_CONNECTION_REFUSED';
      throw new PlatformError(code, `connect failed for port ${endpoint.port}`, { cause: error });
    }
    return this.createStream(socket);
  }

  private createStream(socket: Socket): ByteStream {
    const data = new EventChannel<Uint8Array>();
    const closed = new EventChannel();
    let isClosedLocally = false;

    this.sockets.add(socket.setNoDelay(true));
    socket.on('data', (buffer) => {
      if (!isClosedLocally) data.emit(new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length));
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      this.sockets.delete(socket);
      if (!isClosedLocally) closed.emit();
    });

    return {
      write(bytes) {
        if (socket.writable) socket.write(bytes);
      },
      close() {
        isClosedLocally = true;
        socket.destroySoon();
      },
      openDatagramSocket: () => openNodeDatagramSocket(socket),
      onData: data.subscribe,
      onClose: closed.subscribe,
    };
  }
}
