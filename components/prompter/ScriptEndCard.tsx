import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { usePrompterStore } from '@/hooks/useStores';
import { FREE_LIMITS } from '@/services/billing/proFeatures';
import { darkColors, radius, spacing } from '@/styles/designTokens';

const MIN_WIDTH_FOR_ICON_DP = 320;

/** Follows the last line: the Pro prompt where the free limit cut the script, and otherwise its end. */
export function ScriptEndCard(): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const isTruncated = usePrompterStore((state) => state.script?.isTruncated);
  const { lineHeightDp, columnWidthDp } = usePrompterStore((state) => state.layout);

  // Not a Banner: it is mounted several lines early, and a screen reader would announce it over the recording.
  if (isTruncated) {
    return (
      <View style={[styles.row, { minHeight: lineHeightDp }]}>
        <View style={[styles.row, styles.prompt]}>
          {columnWidthDp >= MIN_WIDTH_FOR_ICON_DP && <Icon name="lock" size={20} color={darkColors.onCautionSurface} />}
          <AppText variant="bodySmall" color="onCautionSurface" style={styles.message}>
            {t('prompter.limit.message', { wordCount: FREE_LIMITS.prompterWordCount })}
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
    <View style={[styles.row, { minHeight: lineHeightDp }]}>
      <View style={styles.rule} />
      <AppText variant="title" color="primary" isCentered style={styles.title}>
        {t('prompter.end')}
      </AppText>
      <View style={styles.rule} />
    </View>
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
  rule: { flex: 1, height: 1, backgroundColor: darkColors.outline },
  title: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
