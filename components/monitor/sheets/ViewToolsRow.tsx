import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewTools } from '@/components/monitor/controls/ViewTools';
import { AppText } from '@/components/ui/AppText';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { useCameraStore } from '@/hooks/useStores';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { spacing } from '@/styles/designTokens';

/** The view tools, whose row on the top line an open script takes. While mirroring, the capture bar has them. */
export function ViewToolsRow(props: ComponentProps<typeof ViewTools>): ReactElement | null {
  const { t } = useTranslation();
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const status = usePictureStatus();
  if (!hasCamera || !hasPicture(status)) return null;

  return (
    <View style={styles.row}>
      <AppText variant="label" color="onSurfaceVariant" style={styles.label}>
        {t('monitor.tools.picture')}
      </AppText>
      <ViewTools {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps a Pro badge inside the sheet's scroll view.
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  label: { flex: 1 },
});
