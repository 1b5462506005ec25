import { useLookText } from '@/hooks/looks/useLookText';
import { useSelectedLook } from '@/hooks/looks/useSelectedLook';
import { useCameraStore } from '@/hooks/useStores';

/**
 * How the camera's values differ from the selected look, or null when they do not. While `isEnabled` is false it is
 * null too, so that the caller does not render for each step of a ruler.
 */
export function useLookDifferences(isEnabled = true): string | null {
  const { describeDifferences } = useLookText();
  const look = useSelectedLook();
  return useCameraStore(({ settings }) => (isEnabled && look ? describeDifferences(look, settings) : null));
}
