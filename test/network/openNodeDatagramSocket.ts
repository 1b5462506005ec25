import { createSocket } from 'node:dgram';
import type { Socket } from 'node:net';

import { EventChannel } from '@/services/events/EventChannel';
import type { DatagramSocket } from '@/services/platform/DatagramSocket';

/** Real UDP between the addresses and ports of a connected TCP socket. */
export function openNodeDatagramSocket({ localAddress, localPort, remoteAddress, remotePort }: Socket): DatagramSocket {
  const arrivals = new EventChannel<Uint8Array[]>();
  // Every accepted connection has the listener's port.
  const socket = createSocket({ type: 'udp4', reuseAddr: true }, (datagram) => arrivals.emit([datagram]));
  let state: 'connecting' | 'connected' | 'closed' = 'connecting';

  // As on a phone, a failure only loses datagrams.
  socket.on('error', () => {});
  socket.bind(localPort, localAddress, () => socket.connect(remotePort!, remoteAddress, () => (state = 'connected')));
  return {
    onDatagrams: arrivals.subscribe,
    send(datagrams) {
      if (state === 'connected') for (const datagram of datagrams) socket.send(datagram);
    },
    close() {
      if (state !== 'closed') socket.close();
      state = 'closed';
    },
  };
}
