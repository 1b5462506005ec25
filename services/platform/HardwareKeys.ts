import type { Subscribe } from '@/services/events/EventChannel';

/** Bluetooth remotes and keyboards. Keys are captured only while there is a listener. */
export interface HardwareKeys {
  /** Emits a W3C `KeyboardEvent.code`, such as "PageDown", "Space" or "KeyR". */
  onKeyPress: Subscribe<string>;
}
