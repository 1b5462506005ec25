import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

/** These open above a live screen, whose phone may be mounted in landscape. */
const ROTATION_INHERITING_ROUTE_PATTERN = /^(paywall|about)/;

/** Lets the phone rotate while the calling screen is on top, or covered only by the Paywall or an About page. */
export function useRotation(): void {
  const { display, logError } = useRuntime().platform;
  const { key } = useRoute();
  const controlsRotation = useNavigationState(
    ({ routes }) => routes.findLast(({ name }) => !ROTATION_INHERITING_ROUTE_PATTERN.test(name))?.key === key,
  );

  useEffect(() => {
    if (!controlsRotation) return;
    function setRotationAllowed(isAllowed: boolean): void {
      display.setRotationAllowed(isAllowed).catch((error: unknown) => logError('display.setRotationAllowed', error));
    }
    setRotationAllowed(true);
    return () => setRotationAllowed(false);
  }, [controlsRotation, display, logError]);
}
