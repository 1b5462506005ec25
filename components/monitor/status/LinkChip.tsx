import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useConnectionStore, useVideoStore } from '@/hooks/useStores';
import { darkColors, liveColors } from '@/styles/designTokens';

const QUALITY_INDICATORS = {
  good: { icon: 'wifi', color: darkColors.success, labelKey: 'monitor.link.good' },
  fair: { icon: 'network-wifi-2-bar', color: liveColors.onBackground, labelKey: 'monitor.link.fair' },
  poor: { icon: 'network-wifi-1-bar', color: liveColors.amber, labelKey: 'monitor.link.poor' },
  slow: { icon: 'warning', color: liveColors.amber, labelKey: 'monitor.link.slow' },
} as const;

function formatLatency(latencyMs: number, t: TFunction): string {
  if (latencyMs < 1000) return t('monitor.link.latency', { latencyMs });
  return t('format.seconds', { seconds: Math.round(latencyMs / 100) / 10 });
}

export function LinkChip({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const isConnected = useIsConnected();
  const isUsb = useConnectionStore((connection) => connection.transport === 'usb');
  const latencyMs = useVideoStore((video) => video.latencyMs);
  const quality = useVideoStore((video) => (video.isLatencyHigh ? 'slow' : video.linkQuality));
  const { icon, color, labelKey } = QUALITY_INDICATORS[quality];

  useAnnouncement(isConnected && quality === 'slow' ? t(labelKey) : null);

  if (!isConnected) {
    return (
      <Chip
        icon={isUsb ? 'usb-off' : 'wifi-off'}
        iconColor={liveColors.amber}
        label={isCompact ? undefined : t('monitor.link.none')}
        accessibilityLabel={t('monitor.link.none')}
        style={styles.chip}
      />
    );
  }

  const latency = latencyMs === null ? undefined : formatLatency(latencyMs, t);
  return (
    <Chip
      icon={isUsb && quality !== 'slow' ? 'usb' : icon}
      iconColor={color}
      label={latency}
      accessibilityLabel={latency === undefined ? t(labelKey) : joinDetails([t(labelKey), latency])}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
