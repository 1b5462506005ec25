import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { useColors } from '@/hooks/useColors';
import { radius, spacing, type ColorRole } from '@/styles/designTokens';

const MIN_NAME_WIDTH = 92;

interface PhoneCardProps {
  name: string;
  details: string;
  detailsColor?: ColorRole;
  isMuted?: boolean;
  /** A button or status word. It wraps under the name when both do not fit on one line. */
  children: ReactNode;
}

/** The other phone of a pair. */
export function PhoneCard({
  name,
  details,
  detailsColor = 'onSurfaceVariant',
  isMuted,
  children,
}: PhoneCardProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
      <IconTile icon="smartphone" isMuted={isMuted} />
      <View style={styles.content}>
        <View accessible style={[styles.texts, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <AppText variant="subtitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color={detailsColor}>
            {details}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flexGrow: 1 },
});
