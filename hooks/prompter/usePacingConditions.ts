import { useIsPro } from '@/hooks/useIsPro';
import { useCameraStore, usePrompterStore } from '@/hooks/useStores';
import type { PacingConditions } from '@/services/prompter/pacingRules';

export function usePacingConditions(): PacingConditions {
  const isPro = useIsPro();
  const isRehearsing = usePrompterStore((state) => state.isRehearsing);
  const isMirroring = useCameraStore((camera) => camera.mode !== 'camera');
  return { isPro, isRehearsing, isMirroring };
}
