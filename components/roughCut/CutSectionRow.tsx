import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ScriptTitle } from '@/components/ui/ScriptTitle';
import { useTakeText } from '@/hooks/takes/useTakeText';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { SectionSummary } from '@/services/roughCut/summarizeCut';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import { spacing } from '@/styles/designTokens';

const UNFILMED_REASON_KEYS = {
  unsaved: 'roughCut.unfilmedReason.unsaved',
  recording: 'roughCut.unfilmedReason.recording',
  reworded: 'roughCut.unfilmedReason.reworded',
  incomplete: 'roughCut.unfilmedReason.incomplete',
} as const;

interface CutSectionRowProps {
  index: ScriptIndex;
  section: SectionSummary;
  title: string;
  isExpanded: boolean;
  onPress(): void;
}

function getStatusIcon({ sentenceCount, unfilmedIndices, usedTakes }: SectionSummary): IconName {
  if (unfilmedIndices.length === sentenceCount) return 'radio-button-unchecked';
  if (unfilmedIndices.length > 0) return 'timelapse';
  return usedTakes.every(({ isStarred }) => isStarred) ? 'star' : 'check-circle';
}

/** "Key light", and "Take 3 · 0:44" or "Not filmed". Below them, what is missing or wrong. */
export function CutSectionRow({ index, section, title, isExpanded, onPress }: CutSectionRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { joinDetails } = useFormatters();
  const { describeFaults, getDuration, getTitle } = useTakeText();
  const { sectionIndex, sentenceCount, unfilmedIndices, unfilmedReason, usedTakes } = section;
  const filmedCount = sentenceCount - unfilmedIndices.length;
  const isPartlyFilmed = filmedCount > 0 && filmedCount < sentenceCount;
  const notes = [
    ...(isPartlyFilmed ? [t('roughCut.sentenceShare', { filmedCount, totalCount: sentenceCount })] : []),
    ...(unfilmedReason ? [t(UNFILMED_REASON_KEYS[unfilmedReason])] : []),
    ...describeFaults(section),
  ];

  function describeUsedTakes(): string {
    const [first, second] = usedTakes.map(({ takeNumber }) => takeNumber);
    const areNumberedHere = usedTakes.every((take) => index.isNumberedInSection(take, sectionIndex));
    if (usedTakes.length === 1)
      return areNumberedHere ? t('session.take', { takeNumber: first }) : getTitle(usedTakes[0]);
    if (usedTakes.length === 2 && areNumberedHere) return t('roughCut.twoTakes', { first, second });
    return t('takes.count', { count: usedTakes.length });
  }

  return (
    <PressableSurface aria-expanded={isExpanded} isRepeatable={false} onPress={() => onPress()} style={styles.row}>
      <Icon name={getStatusIcon(section)} color={colors.primary} />
      <View style={styles.texts}>
        <View style={styles.titles}>
          <ScriptTitle title={title} variant="body" />
        </View>
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.value}>
          {filmedCount === 0 ? t('roughCut.notFilmed') : joinDetails([describeUsedTakes(), getDuration(section)])}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="caption" color="caution" style={styles.notes}>
            {joinDetails(notes)}
          </AppText>
        )}
      </View>
      <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color={colors.outline} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingStart: spacing.lg, paddingEnd: spacing.md },
  // The value wraps under the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  notes: { width: '100%' },
});
