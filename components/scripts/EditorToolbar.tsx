import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useScriptStats } from '@/hooks/scripts/useScriptStats';
import { useColors } from '@/hooks/useColors';
import { MAX_BODY_LENGTH } from '@/services/scripts/Script';
import { spacing } from '@/styles/designTokens';

/** The character count appears from this length, so that the limit is no surprise. */
const NEAR_LIMIT_LENGTH = 0.9 * MAX_BODY_LENGTH;

interface EditorToolbarProps {
  body: string;
  /** Leaves more room for the text, above the keyboard or on a small phone. */
  isCompact: boolean;
  onRehearse(): void;
}

export function EditorToolbar({ body, isCompact, onRehearse }: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const stats = useScriptStats(body);

  return (
    <View style={{ backgroundColor: colors.surfaceContainer, paddingBottom: insets.bottom }}>
      <View style={[styles.row, isCompact && styles.compactRow]}>
        <View accessible style={styles.stats}>
          {stats && (
            <>
              <AppText variant={isCompact ? 'labelLarge' : 'subtitle'} isTabular>
                {t('scripts.wordCount', { count: stats.wordCount })}
              </AppText>
              <AppText variant="caption" color="onSurfaceVariant" isTabular>
                {t('editor.readingTime', { time: stats.readingTime, speedWpm: stats.speedWpm })}
              </AppText>
            </>
          )}
        </View>
        <Button
          icon="play-arrow"
          label={t('editor.rehearse')}
          isCompact={isCompact}
          isDisabled={body.trim() === ''}
          onPress={onRehearse}
        />
        {body.length >= NEAR_LIMIT_LENGTH && (
          <AppText variant="caption" color="caution" isTabular style={styles.characterCount}>
            {t('editor.characterCount', { length: body.length, maxLength: MAX_BODY_LENGTH })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
    paddingStart: 20,
    paddingEnd: spacing.lg,
  },
  compactRow: { paddingVertical: spacing.xs },
  stats: { flexGrow: 1, flexBasis: 112 },
  characterCount: { width: '100%', paddingBottom: spacing.xs },
});
