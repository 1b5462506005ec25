import type { Subscribe } from '@/services/events/EventChannel';

/** The single Android Open Accessory pipe to another Android phone, in either USB role. */
export interface UsbPort {
  /** False on iOS, where USB is TCP over a wired interface. */
  readonly isSupported: boolean;
  /** Watches for a cable and negotiates the pipe. The system may ask the user for access. */
  open(): void;
  /** Stops watching and delivering data. */
  close(): void;
  /** True while the port is open and the pipe is ready for `write`. */
  isAttached(): boolean;
  /** Resolves when the transfer completes. At most 16,383 bytes. Rejects with ERR_USB_DETACHED. */
  write(bytes: Uint8Array): Promise<void>;
  onData: Subscribe<Uint8Array>;
  onAttachChange: Subscribe<boolean>;
}
