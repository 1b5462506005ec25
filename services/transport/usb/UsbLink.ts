import { createView } from '@noble/hashes/utils.js';

import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel, type Unsubscribe } from '@/services/events/EventChannel';
import {
  CLOSE_LINGER_MS,
  type ByteStream,
  type ConnectOptions,
  type Endpoint,
  type Link,
  type LinkListener,
} from '@/services/platform/Link';
import { getPlatformErrorCode, PlatformError } from '@/services/platform/PlatformError';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { StreamName } from '@/services/protocol/transports';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { UsbChunk } from '@/services/transport/usb/usbChunk';
import { UsbChunkReader } from '@/services/transport/usb/UsbChunkReader';
import { UsbChunkWriter } from '@/services/transport/usb/UsbChunkWriter';

const EMPTY_PAYLOAD = new Uint8Array();

type UsbPlatform = Pick<ServicePlatform, 'clock' | 'logError' | 'random' | 'usbPort'>;

interface StreamEvents {
  opened: EventChannel;
  data: EventChannel<Uint8Array>;
  closed: EventChannel;
}

/**
 * Multiplexes streams over the single USB pipe. The port is open while a listener, stream or caller retains it.
 * A pipe has one reader and one writer, so both roles share one instance.
 */
export class UsbLink implements Link {
  private readonly reader = new UsbChunkReader();
  private readonly writer: UsbChunkWriter;
  private readonly eventsByConnectionId = new Map<number, StreamEvents>();
  private readonly portCleanups = new CleanupList();
  private readonly portRetainers = new Set<object>();
  private readonly closeTimer: RestartableTimer;
  private isPortOpen = false;
  private acceptedStreams: EventChannel<ByteStream> | null = null;

  constructor(private readonly platform: UsbPlatform) {
    this.closeTimer = new RestartableTimer(platform.clock);
    this.writer = new UsbChunkWriter(platform.usbPort, (error) => {
      if (getPlatformErrorCode(error) !== 'ERR_USB_DETACHED') platform.logError('usbPort.write', error);
      this.failStreams();
    });
  }

  /** Keeps the port open until the returned function is called. */
  retainPort(): Unsubscribe {
    const retainer = {};
    this.portRetainers.add(retainer);
    this.closeTimer.cancel();
    if (!this.isPortOpen && this.platform.usbPort.isSupported) this.openPort();
    return () => {
      if (!this.portRetainers.delete(retainer) || this.portRetainers.size > 0 || !this.isPortOpen) return;
      if (!this.platform.usbPort.isAttached()) this.closePort();
      else this.closeTimer.restart(CLOSE_LINGER_MS, () => this.closePort());
    };
  }

  async listen(): Promise<LinkListener> {
    const acceptedStreams = new EventChannel<ByteStream>();
    this.acceptedStreams = acceptedStreams;
    const releasePort = this.retainPort();
    return {
      port: 0,
      close: () => {
        if (this.acceptedStreams === acceptedStreams) this.acceptedStreams = null;
        releasePort();
      },
      onStream: acceptedStreams.subscribe,
      onFailure: new EventChannel().subscribe,
    };
  }

  /** Retain the port first: the pipe is negotiated some time after the port opens. */
  connect(_endpoint: Endpoint, { streamName, timeoutMs }: ConnectOptions): Promise<ByteStream> {
    const { clock, random, usbPort } = this.platform;
    return new Promise((resolve, reject) => {
      if (!usbPort.isAttached()) throw new PlatformError('ERR_NETWORK_UNREACHABLE', 'usbPort is not attached');

      const connectionId = createView(random.createBytes(4)).getUint32(0);
      const { stream, events } = this.openStream(connectionId, streamName);
      const cancelTimeout = clock.startTimeout(timeoutMs, () => {
        reject(new PlatformError('ERR_CONNECT_TIMEOUT', `the peer did not answer within timeoutMs ${timeoutMs}`));
        events.closed.emit();
      });
      events.opened.subscribe(() => {
        cancelTimeout();
        resolve(stream);
      });
      events.closed.subscribe(() => {
        cancelTimeout();
        reject(new PlatformError('ERR_CONNECTION_REFUSED', `the peer closed connectionId ${connectionId}`));
      });
    });
  }

  private openPort(): void {
    const { usbPort } = this.platform;
    this.isPortOpen = true;
    this.portCleanups.add(
      usbPort.onData((bytes) => this.reader.readChunks(bytes).forEach((chunk) => this.receiveChunk(chunk))),
      usbPort.onAttachChange((isAttached) => {
        if (!isAttached) this.failStreams();
      }),
    );
    usbPort.open();
  }

  private closePort(): void {
    this.isPortOpen = false;
    this.portCleanups.runAll();
    this.failStreams();
    this.platform.usbPort.close();
  }

  private failStreams(): void {
    this.reader.reset();
    this.writer.clear();
    for (const events of this.eventsByConnectionId.values()) events.closed.emit();
  }

  private receiveChunk({ connectionId, kind, streamName, payload }: UsbChunk): void {
    const events = this.eventsByConnectionId.get(connectionId);
    if (kind === 'data') events?.data.emit(payload);
    else if (kind === 'close') events?.closed.emit();
    else if (events) events.opened.emit();
    else if (this.acceptedStreams) this.acceptedStreams.emit(this.openStream(connectionId, streamName).stream);
    else this.writer.enqueueChunk({ connectionId, kind: 'close', streamName, payload: EMPTY_PAYLOAD });
  }

  /** Sends `open`, which is both the request of the connecting phone and the answer of the listening one. */
  private openStream(connectionId: number, streamName: StreamName): { stream: ByteStream; events: StreamEvents } {
    const events: StreamEvents = { opened: new EventChannel(), data: new EventChannel(), closed: new EventChannel() };
    const releasePort = this.retainPort();
    const sendChunk = (kind: UsbChunk['kind'], payload: Uint8Array = EMPTY_PAYLOAD): void => {
      if (this.eventsByConnectionId.has(connectionId)) {
        this.writer.enqueueChunk({ connectionId, kind, streamName, payload });
      }
    };
    const removeStream = (): void => {
      this.eventsByConnectionId.delete(connectionId);
      releasePort();
    };

    this.eventsByConnectionId.set(connectionId, events);
    events.closed.subscribe(() => {
      this.writer.discardConnection(connectionId);
      removeStream();
    });
    sendChunk('open');

    const stream: ByteStream = {
      write: (bytes) => sendChunk('data', bytes),
      close: () => {
        sendChunk('close');
        removeStream();
      },
      onData: events.data.subscribe,
      onClose: events.closed.subscribe,
    };
    return { stream, events };
  }
}
