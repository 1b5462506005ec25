import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';

/** The recording format. It renders nothing while mirroring. */
export function FormatChip({
  isCompact = false,
  onPress,
}: {
  isCompact?: boolean;
  onPress(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, joinDetails } = useFormatters();
  const isConnected = useIsConnected();
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const resolution = useCameraStore((camera) => camera.settings.resolution);
  const fps = useCameraStore((camera) => camera.settings.fps);
  if (isMirroring) return null;

  return (
    <Chip
      label={isCompact ? resolution : joinDetails([resolution, formatNumber(fps)])}
      accessibilityLabel={t('monitor.format.current', { format: joinDetails([resolution, t('format.fps', { fps })]) })}
      onPress={isConnected ? onPress : undefined}
    />
  );
}
