import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePacingConditions } from '@/hooks/prompter/usePacingConditions';
import { useConnectionStore, usePrompterStore } from '@/hooks/useStores';
import { canPauseWithVoice } from '@/services/prompter/pacingRules';
import { isLinkLive } from '@/services/session/connectionStore';

const REASON_KEYS = {
  failed: 'prompter.voice.fallbackReason.failed',
  unavailable: 'prompter.voice.fallbackReason.unavailable',
  locked: 'prompter.voice.fallbackReason.locked',
} as const;

interface VoiceFallbackMessage {
  message: string;
  icon: 'mic-off';
  tone: 'caution';
  onDismiss(): void;
}

/** Says why a playing script is not following the voice, and how it moves instead. Null once dismissed. */
export function useVoiceFallbackMessage(): VoiceFallbackMessage | null {
  const { t } = useTranslation();
  const reason = usePrompterStore((state) => state.voiceFallbackReason);
  const isConnected = useConnectionStore(isLinkLive);
  const pausesWithVoice = canPauseWithVoice(usePacingConditions()) && isConnected;
  const messageKey = pausesWithVoice ? 'prompter.voice.fallback.pauseWithVoice' : 'prompter.voice.fallback.steady';
  const [isDismissed, setIsDismissed] = useState(false);
  if (reason === null && isDismissed) setIsDismissed(false);
  if (reason === null || isDismissed) return null;

  return {
    message: t(messageKey, { reason: t(REASON_KEYS[reason]) }),
    icon: 'mic-off',
    tone: 'caution',
    onDismiss: () => setIsDismissed(true),
  };
}
