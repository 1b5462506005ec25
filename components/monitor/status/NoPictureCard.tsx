import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureStatusCard } from '@/components/monitor/status/PictureStatusCard';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { spacing } from '@/styles/designTokens';

/** Centers the reason why there is no picture. It renders nothing while there is one. */
export function NoPictureCard({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const status = usePictureStatus();
  if (hasPicture(status)) return null;

  return (
    <View style={styles.area}>
      <PictureStatusCard status={status} isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
});
