import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { Pacing } from '@/services/preferences/prompterPrefs';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import { hasProAccess } from '@/services/session/tierStore';

export interface PacingConditions {
  isPro: boolean;
  isRehearsing: boolean;
  isMirroring: boolean;
}

export function isPacingLocked(pacing: Pacing, { isPro, isRehearsing }: PacingConditions): boolean {
  const isFree = pacing === 'steady' || (pacing === 'followVoice' && isRehearsing);
  return !isFree && isFeatureLocked('voicePacing', isPro);
}

/** `pauseWithVoice` listens through the camera phone, which Rehearse lacks and mirroring leaves to the other app. */
export function hasCameraMicrophone({ isRehearsing, isMirroring }: PacingConditions): boolean {
  return !isRehearsing && !isMirroring;
}

export function canPauseWithVoice(conditions: PacingConditions): boolean {
  return hasCameraMicrophone(conditions) && !isPacingLocked('pauseWithVoice', conditions);
}

export function getPacingConditions({
  entitlement,
  tier,
  prompter,
  camera,
}: PrompterContext['stores']): PacingConditions {
  return {
    isPro: hasProAccess(entitlement.getState(), tier.getState()),
    isRehearsing: prompter.getState().isRehearsing,
    isMirroring: camera.getState().mode !== 'camera',
  };
}
