import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useFormatters } from '@/hooks/useFormatters';
import { useRemainingSec } from '@/hooks/useRemainingSec';
import { useTierStore } from '@/hooks/useStores';
import { liveColors } from '@/styles/designTokens';

/** The time left in a free session. It renders nothing with Pro. */
export function FreeTimeChip({ isCompact = false }: { isCompact?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const freeEndsAtMs = useTierStore((tier) => tier.freeEndsAtMs);
  const time = formatClock(useRemainingSec(freeEndsAtMs));
  if (freeEndsAtMs === null) return null;

  const timeLeft = t('session.timeLeft', { time });
  return (
    <Chip
      icon="hourglass-top"
      iconColor={liveColors.amber}
      label={isCompact ? time : timeLeft}
      accessibilityLabel={timeLeft}
    />
  );
}
