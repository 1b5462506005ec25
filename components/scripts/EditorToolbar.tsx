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
  /** Makes the bar shorter, with Done in place of Rehearse, to leave room for the text above the keyboard. */
  isTyping: boolean;
  onDone(): void;
  onRehearse(): void;
}

export function EditorToolbar({ body, isTyping, onDone, onRehearse }: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const stats = useScriptStats(body);

  return (
    <View style={{ backgroundColor: colors.surfaceContainer, paddingBottom: insets.bottom }}>
      <View style={[styles.row, isTyping && styles.typingRow]}>
        <View accessible style={styles.stats}>
          {stats && (
            <>
              <AppText variant={isTyping ? 'labelLarge' : 'subtitle'} isTabular>
                {t('scripts.wordCount', { count: stats.wordCount })}
              </AppText>
              <AppText variant="caption" color="onSurfaceVariant" isTabular>
                {t('editor.readingTime', { time: stats.readingTime, speedWpm: stats.speedWpm })}
              </AppText>
            </>
          )}
          {body.length >= NEAR_LIMIT_LENGTH && (
            <AppText variant="caption" color="caution" isTabular>
              {t('editor.characterCount', { length: body.length, maxLength: MAX_BODY_LENGTH })}
            </AppText>
          )}
        </View>
        {isTyping ? (
          <Button variant="text" label={t('common.done')} onPress={onDone} />
        ) : (
          <Button icon="play-arrow" label={t('editor.rehearse')} isDisabled={body.trim() === ''} onPress={onRehearse} />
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
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingStart: 20,
    paddingEnd: spacing.lg,
  },
  typingRow: { paddingVertical: 0, paddingEnd: spacing.sm },
  stats: { flexGrow: 1, flexBasis: 112 },
});
