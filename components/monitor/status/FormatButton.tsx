import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusItem } from '@/components/monitor/status/StatusItem';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';
import { MIN_TOUCH_SIZE, radius } from '@/styles/designTokens';

interface FormatButtonProps {
  isPrimary?: boolean;
  /** Shows the resolution alone. */
  isCompact?: boolean;
  onPress(): void;
  /** Shown in place of the format. */
  children?: ReactNode;
}

/** The recording format, which opens its picker. It renders nothing while mirroring. */
export function FormatButton({ isPrimary, isCompact, onPress, children }: FormatButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, joinDetails } = useFormatters();
  const isConnected = useIsConnected();
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const resolution = useCameraStore((camera) => camera.settings.resolution);
  const fps = useCameraStore((camera) => camera.settings.fps);
  if (isMirroring) return null;

  return (
    <PressableSurface
      aria-label={t('monitor.format.current', { format: joinDetails([resolution, t('format.fps', { fps })]) })}
      disabled={!isConnected}
      onPress={() => onPress()}
      style={styles.button}
    >
      {children ?? (
        <StatusItem
          value={isCompact ? resolution : joinDetails([resolution, formatNumber(fps)])}
          isPrimary={isPrimary}
        />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
  },
});
