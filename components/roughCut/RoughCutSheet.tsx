import { useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CutProgress } from '@/components/roughCut/CutProgress';
import { CutSectionList } from '@/components/roughCut/CutSectionList';
import { ExportButtons } from '@/components/roughCut/ExportButtons';
import { ExportNotes } from '@/components/roughCut/ExportNotes';
import { AppModal } from '@/components/ui/AppModal';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { SheetSurface } from '@/components/ui/SheetSurface';
import { useFilmScript } from '@/hooks/takes/useFilmScript';
import { useScriptTakes } from '@/hooks/takes/useScriptTakes';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { createCut } from '@/services/roughCut/createCut';
import { summarizeCut } from '@/services/roughCut/summarizeCut';
import type { Script } from '@/services/scripts/Script';
import { getScriptIndex } from '@/services/takes/ScriptIndex';
import { spacing } from '@/styles/designTokens';

interface RoughCutSheetProps {
  script: Script;
  /** Called when the user leaves the sheet for the teleprompter. */
  onStartFilming?(): void;
  onClose(): void;
}

/** What is filmed of a script, which takes its rough cut uses, and the export. */
export function RoughCutSheet({ script, onStartFilming, onClose }: RoughCutSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const filmScript = useFilmScript(script.id);
  const takes = useScriptTakes(script.id);
  const index = getScriptIndex(script);
  const summary = useMemo(() => summarizeCut(index, takes, createCut(index, takes)), [index, takes]);

  function startFilming(): void {
    onClose();
    onStartFilming?.();
    filmScript();
  }

  // A modal covers every route, so the sheet waits while the Paywall is open.
  if (!isFocused) return null;
  if (takes.length === 0) {
    return (
      <BottomSheet isOpen onClose={onClose}>
        <EmptyState
          icon="movie"
          title={t('takes.empty.title')}
          message={t('roughCut.emptyMessage')}
          primaryAction={{ label: t('roughCut.filmScript'), icon: 'videocam', onPress: startFilming }}
          isCompact
          style={styles.emptyState}
        />
      </BottomSheet>
    );
  }

  const areNotesPinned = !isShortScreen && !isLargeText;
  const hasCut = summary.durationMs > 0;
  const hasUnfilmedSentences = summary.sections.some((section) => section.unfilmedIndices.length > 0);
  const notes = hasCut && <ExportNotes summary={summary} />;
  return (
    <AppModal label={t('roughCut.title')} placement="bottom" onClose={onClose}>
      <SheetSurface onClose={onClose} style={{ paddingBottom: insets.bottom }}>
        <SheetScrollView contentContainerStyle={styles.content}>
          <CutProgress summary={summary} takes={takes} />
          {hasUnfilmedSentences && (
            <Button
              variant="tonal"
              icon="videocam"
              isCompact
              label={t('roughCut.filmRemainder')}
              onPress={startFilming}
            />
          )}
          <CutSectionList index={index} sections={summary.sections} />
          {!areNotesPinned && notes}
        </SheetScrollView>
        <View style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>
          {areNotesPinned && notes}
          <ExportButtons index={index} takes={takes} hasCut={hasCut} />
        </View>
      </SheetSurface>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.lg, borderTopWidth: StyleSheet.hairlineWidth },
  emptyState: { padding: spacing.lg },
});
