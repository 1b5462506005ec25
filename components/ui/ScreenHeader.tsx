import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/styles/designTokens';

/** The header does not scroll, so a larger title would leave little room for the content. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title?: string;
  onBack?(): void;
  /** Shown before the title. */
  leading?: ReactNode;
  /** The actions at the end of the bar. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, leading, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      {leading}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  headerWithBack: { paddingStart: spacing.xs },
  title: { flex: 1, paddingEnd: spacing.sm },
});
