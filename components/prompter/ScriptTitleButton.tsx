import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ScriptTitle } from '@/components/ui/ScriptTitle';
import { useTimeLeftLabel } from '@/hooks/prompter/useTimeLeftLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrompterStore } from '@/hooks/useStores';
import { radius, spacing } from '@/styles/designTokens';

/** The script's title and time left. It names the free limit, so that the limit is known before a recording. */
export function ScriptTitleButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const title = usePrompterStore((state) => state.script?.title ?? '');
  const isTruncated = usePrompterStore((state) => state.script?.isTruncated);
  const timeLeft = useTimeLeftLabel();
  const wordCount = usePrompterStore((state) => state.script?.wordCount);
  const limitLabel = t('prompter.limit.label', { wordCount });

  return (
    <PressableSurface
      aria-label={t('prompter.chooseScript', { title })}
      accessibilityHint={isTruncated ? joinDetails([timeLeft, limitLabel]) : timeLeft}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.titleRow}>
        <ScriptTitle title={title} variant="labelLarge" />
        <Icon name="expand-more" size={20} />
      </View>
      <View style={styles.details}>
        <AppText variant="caption" color="onSurfaceVariant" isTabular>
          {timeLeft}
        </AppText>
        {isTruncated && (
          <AppText variant="caption" color="caution" style={styles.limitLabel}>
            {limitLabel}
          </AppText>
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingStart: spacing.sm,
    borderRadius: radius.control,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  limitLabel: { flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
