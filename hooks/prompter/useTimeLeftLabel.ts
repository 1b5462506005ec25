import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { usePrompterStore } from '@/hooks/useStores';
import { getRemainingSec } from '@/services/prompter/prompterStore';

export function useTimeLeftLabel(): string {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  return t('session.timeLeft', { time: formatClock(usePrompterStore(getRemainingSec)) });
}
