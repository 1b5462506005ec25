import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionPill } from '@/components/ui/ActionPill';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore, useScriptsStore } from '@/hooks/useStores';
import { FREE_LIMITS } from '@/services/billing/proFeatures';
import { findNextScript } from '@/services/scripts/scriptsStore';
import { NOTE_WORD_LIMIT } from '@/services/scriptText/wordCount';
import { darkColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

/** Follows the last line: the Pro prompt where the free limit cut the script, or else its end and the next script. */
export function ScriptEndCard(): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { prompterController } = useRuntime();
  const script = usePrompterStore((state) => state.script);
  const nextScript = useScriptsStore((state) => findNextScript(state, script?.id));
  const lineHeightDp = usePrompterStore((state) => state.layout.lineHeightDp);

  // Not a Banner: it is mounted several lines early, and a screen reader would announce it over the recording.
  if (script?.isTruncated) {
    const message = script.isTruncatedInNote
      ? t('prompter.limit.notesMessage', { wordCount: NOTE_WORD_LIMIT })
      : t('prompter.limit.message', { wordCount: FREE_LIMITS.prompterWordCount });
    return (
      <View style={[styles.row, { minHeight: lineHeightDp }]}>
        <PressableSurface
          aria-label={t('common.getPro')}
          accessibilityHint={message}
          onPress={openPaywall}
          style={styles.prompt}
        >
          <AppText variant="bodySmall" color="onCautionSurface" style={styles.message}>
            {message}
          </AppText>
          <View style={styles.action}>
            <Icon name="lock" size={16} color={darkColors.caution} />
            <AppText variant="labelLarge" color="caution">
              {t('common.getPro')}
            </AppText>
          </View>
        </PressableSurface>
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
  // In a narrow column the action wraps, and the message gets the whole width.
  prompt: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: darkColors.cautionSurface,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nextScript: { flexDirection: 'row', justifyContent: 'center' },
  rule: { flex: 1, height: 1, backgroundColor: darkColors.outline },
  title: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
