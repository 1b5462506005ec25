import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useColors } from '@/hooks/useColors';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import type { VideoEditor } from '@/services/preferences/preferenceSchemas';
import type { CutSummary } from '@/services/roughCut/summarizeCut';
import { spacing } from '@/styles/designTokens';

const EDITOR_OPTIONS: { value: VideoEditor; label: string }[] = [
  { value: 'resolve', label: 'Resolve' },
  { value: 'premiere', label: 'Premiere' },
  { value: 'finalCut', label: 'Final Cut' },
];

/** The video editor that the timeline is written for, and what the export holds. */
export function EditorChoice({ summary }: { summary: CutSummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { preferences } = useRuntime();
  const editor = usePrefsStore((prefs) => prefs.app.videoEditor);

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="labelLarge" color="primary" style={styles.heading}>
        {t('roughCut.editor')}
      </AppText>
      <SegmentedControl
        label={t('roughCut.editor')}
        options={EDITOR_OPTIONS}
        value={editor}
        onChange={(videoEditor) => void preferences.updateSection('app', { videoEditor })}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('roughCut.description', { name: summary.cameraNames.join(', ') })}
      </AppText>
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
  heading: { paddingHorizontal: spacing.xs },
  note: { flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
});
