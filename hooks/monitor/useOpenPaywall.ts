import { useRouter } from 'expo-router';

/** The Paywall opens above the live screen, which stays mounted and connected. */
export function useOpenPaywall(): () => void {
  const router = useRouter();
  // Unlike `push`, `navigate` opens one Paywall for a double tap.
  return () => router.navigate('/paywall');
}
