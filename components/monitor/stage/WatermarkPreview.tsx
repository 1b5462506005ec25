import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { WatermarkLayout } from '@/hooks/monitor/useWatermarkLayout';
import { WATERMARK } from '@/services/billing/watermark';

export function WatermarkPreview({ layout }: { layout: WatermarkLayout }): ReactElement {
  const { t } = useTranslation();
  const { fontSize, lineHeight, side, sideOffset, bottomOffset } = layout;

  return (
    <View
      accessible
      aria-label={t('monitor.watermark')}
      style={[styles.watermark, { [side]: sideOffset, bottom: bottomOffset }]}
    >
      <AppText weight="bold" allowFontScaling={false} style={{ fontSize, lineHeight }}>
        {WATERMARK.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', opacity: WATERMARK.opacity, pointerEvents: 'none' },
});
