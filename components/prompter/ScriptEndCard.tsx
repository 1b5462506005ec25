import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionPill } from '@/components/ui/ActionPill';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore, useScriptsStore } from '@/hooks/useStores';
import { FREE_LIMITS } from '@/services/billing/proFeatures';
import { findNextScript } from '@/services/scripts/scriptsStore';
import { NOTE_WORD_LIMIT } from '@/services/scriptText/wordCount';
import { darkColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

const MIN_WIDTH_FOR_ICON_DP = 320;

/** Follows the last line: the Pro prompt where the free limit cut the script, or else its end and the next script. */
export function ScriptEndCard(): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { prompterController } = useRuntime();
  const script = usePrompterStore((state) => state.script);
  const nextScript = useScriptsStore((state) => findNextScript(state, script?.id));
  const { lineHeightDp, columnWidthDp } = usePrompterStore((state) => state.layout);

  // Not a Banner: it is mounted several lines early, and a screen reader would announce it over the recording.
  if (script?.isTruncated) {
    return (
      <View style={[styles.row, { minHeight: lineHeightDp }]}>
        <View style={[styles.row, styles.prompt]}>
          {columnWidthDp >= MIN_WIDTH_FOR_ICON_DP && <Icon name="lock" size={20} color={darkColors.onCautionSurface} />}
          <AppText variant="bodySmall" color="onCautionSurface" style={styles.message}>
            {script.isTruncatedInNote
              ? t('prompter.limit.notesMessage', { wordCount: NOTE_WORD_LIMIT })
              : t('prompter.limit.message', { wordCount: FREE_LIMITS.prompterWordCount })}
          </AppText>
          <Button
            variant="text"
            color="caution"
            isCompact
            label={t('common.getPro')}
            onPress={openPaywall}
            style={styles.action}
          />
        </View>
      </View>
    );
  }
  return (
    <>
      <View style={[styles.row, { minHeight: Math.min(lineHeightDp, MIN_TOUCH_SIZE) }]}>
        <View style={styles.rule} />
        <AppText variant="title" color="primary" isCentered style={styles.title}>
          {t('prompter.end')}
        </AppText>
        <View style={styles.rule} />
      </View>
      {nextScript && (
        <View style={styles.nextScript}>
          <ActionPill
            icon="arrow-forward"
            label={t('prompter.nextScript', { title: nextScript.title })}
            onPress={() => prompterController.continueWithScript(nextScript.id)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  prompt: {
    flex: 1,
    paddingStart: spacing.md,
    paddingEnd: 0,
    borderRadius: radius.control,
    backgroundColor: darkColors.cautionSurface,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
  nextScript: { flexDirection: 'row', justifyContent: 'center' },
  rule: { flex: 1, height: 1, backgroundColor: darkColors.outline },
  title: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
