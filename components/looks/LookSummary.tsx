import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReferencePicture } from '@/components/looks/ReferencePicture';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLookText } from '@/hooks/looks/useLookText';
import { useFormatters } from '@/hooks/useFormatters';
import type { Look } from '@/services/looks/Look';
import { liveColors, radius, spacing } from '@/styles/designTokens';

const THUMBNAIL_SIZE = 64;
/** A 16:9 picture that is fitted to a square of this size covers the thumbnail. */
const COVER_SIZE = Math.ceil((THUMBNAIL_SIZE * 16) / 9);

export function LookSummary({ look }: { look: Look }): ReactElement {
  const { formatRelativeDay, joinDetails } = useFormatters();
  const { summarizeSettings } = useLookText();

  return (
    <View accessible style={styles.row}>
      <View style={styles.thumbnail}>
        {look.reference ? (
          <ReferencePicture reference={look.reference} bounds={{ width: COVER_SIZE, height: COVER_SIZE }} />
        ) : (
          <Icon name="bookmark-border" />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodySmall">{summarizeSettings(look.settings)}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinDetails([look.cameraName, formatRelativeDay(look.savedAt)])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: liveColors.control,
  },
  texts: { flex: 1, gap: 2 },
});
