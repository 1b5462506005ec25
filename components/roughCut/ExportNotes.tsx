import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import type { CutSummary } from '@/services/roughCut/summarizeCut';
import { spacing } from '@/styles/designTokens';

/** What the export holds, and whether its times are estimates. */
export function ExportNotes({ summary }: { summary: CutSummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.container}>
      <View style={styles.description}>
        <AppText role="heading" variant="labelLarge" color="primary">
          {t('roughCut.editors')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('roughCut.description', { name: summary.cameraNames.join(', ') })}
        </AppText>
      </View>
      {summary.hasEstimates && (
        <View style={styles.note}>
          <Icon name="info-outline" size={16} color={colors.caution} />
          <AppText variant="caption" color="caution" style={styles.noteText}>
            {t('roughCut.estimates')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm },
  description: { gap: 2 },
  note: { flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
});
