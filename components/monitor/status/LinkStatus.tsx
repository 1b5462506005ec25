import type { ParseKeys, TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusItem } from '@/components/monitor/status/StatusItem';
import type { IconName } from '@/components/ui/Icon';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore, useConnectionStore, useVideoStore } from '@/hooks/useStores';
import type { VideoState } from '@/services/video/videoStore';
import { darkColors } from '@/styles/designTokens';

interface QualityIndicator {
  icon: IconName;
  iconColor?: string;
  labelKey: ParseKeys;
  alertKey?: ParseKeys;
}

const QUALITY_INDICATORS: Record<VideoState['linkQuality'] | 'slow', QualityIndicator> = {
  good: { icon: 'wifi', iconColor: darkColors.success, labelKey: 'monitor.link.good' },
  fair: { icon: 'network-wifi-2-bar', labelKey: 'monitor.link.fair' },
  poor: { icon: 'network-wifi-1-bar', labelKey: 'monitor.link.poor', alertKey: 'monitor.alerts.weak' },
  slow: { icon: 'warning', labelKey: 'monitor.link.slow', alertKey: 'monitor.alerts.delayed' },
};

function formatLatency(latencyMs: number, t: TFunction): string {
  if (latencyMs < 1000) return t('monitor.link.latency', { latencyMs });
  return t('format.seconds', { seconds: Math.round(latencyMs / 100) / 10 });
}

/** With `isCompact`, a word of warning, here or about the camera's heat, takes the room of the latency's unit. */
export function LinkStatus({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, joinDetails } = useFormatters();
  const isConnected = useIsConnected();
  const isUsb = useConnectionStore((connection) => connection.transport === 'usb');
  const isCameraWarm = useCameraStore((camera) => (camera.cameraStatus?.thermalLevel ?? 0) > 0);
  const latencyMs = useVideoStore((video) => video.latencyMs);
  const quality = useVideoStore((video) => (video.isLatencyHigh ? 'slow' : video.linkQuality));
  const { icon, iconColor, labelKey, alertKey } = QUALITY_INDICATORS[quality];

  useAnnouncement(isConnected && quality === 'slow' ? t(labelKey) : null);

  if (!isConnected) {
    const label = t('monitor.link.none');
    return <StatusItem icon={isUsb ? 'usb-off' : 'wifi-off'} alert={label} accessibilityLabel={label} />;
  }

  const latency = latencyMs === null ? undefined : formatLatency(latencyMs, t);
  const omitsUnit = isCompact && (alertKey !== undefined || isCameraWarm);
  return (
    <StatusItem
      icon={isUsb && quality !== 'slow' ? 'usb' : icon}
      iconColor={iconColor}
      value={omitsUnit && latencyMs !== null && latencyMs < 1000 ? formatNumber(latencyMs) : latency}
      alert={alertKey && t(alertKey)}
      accessibilityLabel={latency === undefined ? t(labelKey) : joinDetails([t(labelKey), latency])}
    />
  );
}
