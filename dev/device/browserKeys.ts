import { isKeyDelivered, type HardwareKeys } from '@/services/platform/HardwareKeys';
import type { PhonePlatform } from '@/services/protocol/deviceIdentity';

/** The computer's keyboard is the Bluetooth remote of the phone that has the focus. */
export function createBrowserKeys(platform: PhonePlatform): HardwareKeys {
  return {
    onKeyPress(listener) {
      function captureKey(event: KeyboardEvent): void {
        if (event.code === 'Tab' || event.ctrlKey || event.metaKey || event.altKey) return;
        // Otherwise Space would also press the focused button, and F5 would reload the page.
        event.preventDefault();
        event.stopPropagation();
        if (isKeyDelivered(event.code, platform)) listener(event.code);
      }
      window.addEventListener('keydown', captureKey, { capture: true });
      return () => window.removeEventListener('keydown', captureKey, { capture: true });
    },
  };
}
