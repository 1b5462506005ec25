import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ModalTitle } from '@/components/ui/ModalTitle';
import { useTakeText } from '@/hooks/takes/useTakeText';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import type { CutSummary } from '@/services/roughCut/summarizeCut';
import type { Take } from '@/services/takes/Take';
import { radius, spacing } from '@/styles/designTokens';

/** With more sections, the segments would be dots. */
const MAX_SEGMENT_COUNT = 16;

interface Segment {
  filmedCount: number;
  count: number;
}

function ProgressBar({ segments }: { segments: Segment[] }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ filmedCount, count }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: count, backgroundColor: colors.surfaceContainerHighest }]}
        >
          <View style={[styles.fill, { width: `${(100 * filmedCount) / count}%`, backgroundColor: colors.primary }]} />
        </View>
      ))}
    </View>
  );
}

/** "4 of 5 sections filmed", the totals, and a bar with one segment for each section. */
export function CutProgress({ summary, takes }: { summary: CutSummary; takes: Take[] }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getDuration } = useTakeText();
  const isSmallPhone = useIsSmallPhone();
  const segments = summary.sections.map(({ sentenceCount, unfilmedIndices }) => ({
    filmedCount: sentenceCount - unfilmedIndices.length,
    count: sentenceCount,
  }));
  const total = segments.reduce(
    (sum, { filmedCount, count }) => ({ filmedCount: sum.filmedCount + filmedCount, count: sum.count + count }),
    { filmedCount: 0, count: 0 },
  );
  const filmedSectionCount = segments.filter(({ filmedCount, count }) => filmedCount === count).length;
  const footageMs = takes.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0);

  return (
    <View>
      <ModalTitle variant={isSmallPhone ? 'subtitle' : 'title'}>
        {segments.length > 1
          ? t('roughCut.sectionsFilmed', { filmedCount: filmedSectionCount, totalCount: segments.length })
          : t('roughCut.sentencesFilmed', { filmedCount: total.filmedCount, totalCount: total.count })}
      </ModalTitle>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {joinDetails([
          t('takes.count', { count: takes.length }),
          getDuration({ durationMs: footageMs }),
          ...(summary.durationMs > 0 ? [t('roughCut.duration', { time: getDuration(summary) })] : []),
        ])}
      </AppText>
      <ProgressBar segments={segments.length > MAX_SEGMENT_COUNT ? [total] : segments} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginTop: spacing.sm },
  segment: { flexBasis: 10, height: 10, overflow: 'hidden', borderRadius: radius.full },
  fill: { flex: 1 },
});
