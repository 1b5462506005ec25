import { useFocusEffect } from 'expo-router';
import { useCallback, useContext } from 'react';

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
  useFocusEffect(useCallback(() => remoteControl.captureKeys(hasOpenModal), [remoteControl, hasOpenModal]));
  useFocusEffect(
    useCallback(
      () =>
        platform.hardwareKeys.onKeyPress((keyCode) => {
          if (keyCode === 'Escape') suppressBack(platform);
        }),
      [platform],
    ),
  );
}
