import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MarkButtons } from '@/components/scripts/MarkButtons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useScriptStats } from '@/hooks/scripts/useScriptStats';
import { useColors } from '@/hooks/useColors';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { MAX_BODY_LENGTH, type Script } from '@/services/scripts/Script';
import type { MarkKind } from '@/services/scriptText/markEdits';
import { spacing } from '@/styles/designTokens';

/** The character count appears from this length, so that the limit is no surprise. */
const NEAR_LIMIT_LENGTH = 0.9 * MAX_BODY_LENGTH;

interface EditorToolbarProps {
  script: Script | undefined;
  isTyping: boolean;
  onToggleMark(kind: MarkKind): void;
  onRehearse(): void;
}

/** On a short screen it is one row of icons, which leaves more room for the text above the keyboard. */
export function EditorToolbar({ script, isTyping, onToggleMark, onRehearse }: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isCompact = isTyping || isShortScreen;
  const body = script?.body ?? '';
  const stats = useScriptStats(script);
  const rehearseAction = {
    icon: 'play-arrow',
    label: t('editor.rehearse'),
    isDisabled: body.trim() === '',
    onPress: onRehearse,
  } as const;

  return (
    <View style={{ backgroundColor: colors.surfaceContainer, paddingBottom: insets.bottom }}>
      {!isShortScreen && <MarkButtons hasLabels onToggleMark={onToggleMark} />}
      <View style={[styles.row, isCompact && styles.compactRow, isShortScreen && styles.iconRow]}>
        <View accessible style={styles.stats}>
          {stats && (
            <>
              <AppText variant={isCompact ? 'labelLarge' : 'subtitle'} isTabular>
                {t('scripts.wordCount', { count: stats.wordCount })}
              </AppText>
              <AppText variant="caption" color="onSurfaceVariant" isTabular>
                {isShortScreen
                  ? stats.readingTime
                  : t('editor.readingTime', { time: stats.readingTime, speedWpm: stats.speedWpm })}
              </AppText>
            </>
          )}
        </View>
        {isShortScreen ? (
          <>
            <MarkButtons hasLabels={false} onToggleMark={onToggleMark} />
            <IconButton {...rehearseAction} variant="filled" diameter={40} />
          </>
        ) : (
          <Button {...rehearseAction} isCompact={isCompact} />
        )}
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
  iconRow: { columnGap: 0, paddingEnd: spacing.sm },
  stats: { flexGrow: 1, flexBasis: 96 },
  characterCount: { width: '100%', paddingBottom: spacing.xs },
});
