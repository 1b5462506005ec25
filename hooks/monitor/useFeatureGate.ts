import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useIsPro } from '@/hooks/useIsPro';
import { isFeatureLocked, type Feature } from '@/services/billing/proFeatures';

interface GatedButtonProps {
  hasProBadge: boolean;
  onPress(): void;
}

/** The props of a button for `feature`. While that is locked, it has a Pro badge and opens the Paywall instead. */
export function useFeatureGate(feature: Feature, onPress: () => void): GatedButtonProps {
  const isLocked = isFeatureLocked(feature, useIsPro());
  const openPaywall = useOpenPaywall();
  return { hasProBadge: isLocked, onPress: isLocked ? openPaywall : onPress };
}
