import type { HardwareKeys } from '@/services/platform/HardwareKeys';

/** The computer's keyboard is the Bluetooth remote of the phone that has the focus. */
export const browserKeys: HardwareKeys = {
  onKeyPress(listener) {
    function captureKey(event: KeyboardEvent): void {
      if (event.code === 'Tab' || event.ctrlKey || event.metaKey || event.altKey) return;
      // Otherwise Space would also press the focused button, and F5 would reload the page.
      event.preventDefault();
      event.stopPropagation();
      listener(event.code);
    }
    window.addEventListener('keydown', captureKey, { capture: true });
    return () => window.removeEventListener('keydown', captureKey, { capture: true });
  },
};
