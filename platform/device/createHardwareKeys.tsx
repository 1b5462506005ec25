import { useKeyEventListener } from 'expo-key-event';
import type { ComponentType, ReactElement } from 'react';
import { create } from 'zustand';

import { EventChannel } from '@/services/events/EventChannel';
import type { HardwareKeys } from '@/services/platform/HardwareKeys';

export interface PhoneHardwareKeys extends HardwareKeys {
  /** expo-key-event offers only hooks, so the entry point mounts this beside the app. It draws nothing. */
  KeyCapture: ComponentType;
}

export function createHardwareKeys(): PhoneHardwareKeys {
  const keyPresses = new EventChannel<string>();
  const useHasListener = create(() => false);

  function KeyListener(): null {
    useKeyEventListener(
      ({ key, repeat }) => {
        if (!repeat) keyPresses.emit(key);
      },
      // `repeat` is reported only with the modifiers.
      { captureModifiers: true, preventReload: true },
    );
    return null;
  }

  // The native listener takes the keyboard focus, so it must not exist while the user edits text.
  function KeyCapture(): ReactElement | null {
    return useHasListener() ? <KeyListener /> : null;
  }

  return {
    KeyCapture,
    onKeyPress(listener) {
      const unsubscribe = keyPresses.subscribe(listener);
      useHasListener.setState(true);
      return () => {
        unsubscribe();
        useHasListener.setState(keyPresses.listenerCount > 0);
      };
    },
  };
}
