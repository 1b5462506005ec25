import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/services/platform/Haptics';
import type { LogError } from '@/services/platform/ServicePlatform';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  record: () => impactAsync(ImpactFeedbackStyle.Heavy),
  photo: () => impactAsync(ImpactFeedbackStyle.Light),
  drag: () => impactAsync(ImpactFeedbackStyle.Medium),
  step: () => selectionAsync(),
};

export function createHaptics(logError: LogError): Haptics {
  return {
    playEffect(effect) {
      EFFECT_PLAYERS[effect]().catch((error: unknown) => logError(`haptics.playEffect ${effect}`, error));
    },
  };
}
