import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusItem } from '@/components/monitor/status/StatusItem';
import { useFormatters } from '@/hooks/useFormatters';
import { useRemainingSec } from '@/hooks/useRemainingSec';
import { useTierStore } from '@/hooks/useStores';
import { liveColors } from '@/styles/designTokens';

interface FreeTimeProps {
  isPrimary?: boolean;
  /** Shows the time without a word. */
  isCompact?: boolean;
}

/** The time left in a free session. It renders nothing with Pro. */
export function FreeTime({ isPrimary, isCompact }: FreeTimeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const freeEndsAtMs = useTierStore((tier) => tier.freeEndsAtMs);
  const time = formatClock(useRemainingSec(freeEndsAtMs));
  if (freeEndsAtMs === null) return null;

  const timeLeft = t('session.timeLeft', { time });
  return (
    <StatusItem
      icon="hourglass-top"
      iconColor={liveColors.amber}
      isPrimary={isPrimary}
      value={isCompact ? time : timeLeft}
      accessibilityLabel={timeLeft}
    />
  );
}
