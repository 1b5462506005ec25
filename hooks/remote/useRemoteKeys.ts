import { useIsFocused } from 'expo-router';
import { useContext, useEffect } from 'react';

import { HasOpenModalContext } from '@/hooks/HasOpenModalContext';
import { useRuntime } from '@/hooks/useRuntime';
import type { AppPlatform } from '@/platform/AppPlatform';

const BACK_AFTER_ESCAPE_MS = 700;

/** Android follows a remote's Escape with Back. The newest handler runs first, so this one precedes the screen's. */
function suppressBack({ backHandler, clock }: AppPlatform): void {
  const subscription = backHandler.addEventListener('hardwareBackPress', () => true);
  clock.startTimeout(BACK_AFTER_ESCAPE_MS, () => subscription.remove());
}

/** Lets a Bluetooth remote or keyboard control the script and the recording while the calling screen is focused. */
export function useRemoteKeys(): void {
  const { remoteControl, platform } = useRuntime();
  const hasOpenModal = useContext(HasOpenModalContext);
  // `useFocusEffect` sets state when it mounts, which would render the whole screen a second time.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) return remoteControl.captureKeys(hasOpenModal);
  }, [remoteControl, hasOpenModal, isFocused]);

  useEffect(() => {
    if (!isFocused) return;
    return platform.hardwareKeys.onKeyPress((keyCode) => {
      if (keyCode === 'Escape') suppressBack(platform);
    });
  }, [platform, isFocused]);
}
