import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { MEDIA_KEY_CODES } from '@/services/platform/HardwareKeys';

/** A presentation remote holds one of these while it sends the key that matters. */
const MODIFIER_PATTERN = /^(?:Shift|Control|Alt|Meta)(?:Left|Right)$/;

/** Captures every key, volume and media keys included, while the calling screen is focused. */
export function useAnyKeyPress(onKeyPress: (keyCode: string) => void): void {
  const { hardwareKeys } = useRuntime().platform;
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent((keyCode: string) => {
    if (!MODIFIER_PATTERN.test(keyCode)) onKeyPress(keyCode);
  });

  useEffect(() => {
    if (isFocused) return hardwareKeys.onKeyPress((keyCode) => handleKey(keyCode), MEDIA_KEY_CODES);
  }, [hardwareKeys, isFocused]);
}
