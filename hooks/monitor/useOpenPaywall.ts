import { useRouter } from 'expo-router';

/** The Paywall opens above the live screen, which stays mounted and connected. */
export function useOpenPaywall(): () => void {
  const router = useRouter();
  return () => router.push('/paywall');
}
