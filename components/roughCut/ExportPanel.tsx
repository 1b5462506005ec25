import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProBadge } from '@/components/ui/ProBadge';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useRoughCutExport } from '@/hooks/takes/useRoughCutExport';
import { useColors } from '@/hooks/useColors';
import { useIsPro } from '@/hooks/useIsPro';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { VideoEditor } from '@/services/preferences/preferenceSchemas';
import type { CutSummary } from '@/services/roughCut/summarizeCut';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';
import { spacing } from '@/styles/designTokens';

const EDITOR_OPTIONS: { value: VideoEditor; label: string }[] = [
  { value: 'resolve', label: 'Resolve' },
  { value: 'premiere', label: 'Premiere' },
  { value: 'finalCut', label: 'Final Cut' },
];

interface ExportPanelProps {
  index: ScriptIndex;
  takes: Take[];
  summary: CutSummary;
}

function EditorChoice({ summary }: { summary: CutSummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { preferences } = useRuntime();
  const editor = usePrefsStore((prefs) => prefs.app.videoEditor);

  return (
    <>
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
    </>
  );
}

/** The rough cut needs Pro, and the take list alone is free. */
export function ExportPanel({ index, takes, summary }: ExportPanelProps): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const isLocked = isFeatureLocked('roughCut', useIsPro());
  const { pendingKind, hasFailed, startExport } = useRoughCutExport(index, takes);
  const hasCut = summary.durationMs > 0;

  return (
    <View style={styles.panel}>
      {hasCut ? (
        <EditorChoice summary={summary} />
      ) : (
        <Banner tone="neutral" icon="info-outline" message={t('roughCut.noReadings')} />
      )}
      {hasFailed && <Banner tone="error" icon="error" message={t('scripts.shareFailed')} />}
      <View style={styles.actions}>
        {hasCut && (
          <Button
            icon="ios-share"
            label={t('roughCut.send')}
            accessibilityLabel={isLocked ? t('common.proFeature', { label: t('roughCut.send') }) : undefined}
            isBusy={pendingKind === 'roughCut'}
            onPress={isLocked ? openPaywall : () => startExport('roughCut')}
          />
        )}
        {hasCut && isLocked && <ProBadge style={styles.badge} />}
        <Button
          variant="text"
          isCompact
          label={t('roughCut.shareTakeList')}
          isBusy={pendingKind === 'takeList'}
          onPress={() => startExport('takeList')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingTop: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
  note: { flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
  actions: { marginTop: spacing.xs },
  badge: { position: 'absolute', top: -6, end: spacing.md },
});
