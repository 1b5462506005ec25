import { useTranslation } from 'react-i18next';

import { useScriptSpeed } from '@/hooks/prompter/useScriptSpeed';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrompterStore } from '@/hooks/useStores';

/** "140 wpm", for the script that is shown. */
export function useSpeedLabel(): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const speedWpm = useScriptSpeed(usePrompterStore((state) => state.script?.id));
  return `${formatNumber(speedWpm)} ${t('prompter.speedUnit')}`;
}
