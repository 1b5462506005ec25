import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TakeThumbnail } from '@/components/takes/TakeThumbnail';
import { TakeTitle } from '@/components/takes/TakeTitle';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useCoverageText, useTakeText } from '@/hooks/takes/useTakeText';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useReplayStore } from '@/hooks/useStores';
import { canReplay } from '@/services/replay/ReplayPlayer';
import type { Take } from '@/services/takes/Take';
import { darkColors, liveColors, MIN_TOUCH_SIZE, radius, spacing, type ColorRole } from '@/styles/designTokens';

interface TakeRowProps {
  take: Take;
  showsDetails: boolean;
  onReplay(): void;
}

function TakeSummary({ take, color }: { take: Take; color: ColorRole }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getDuration, describeProblems } = useTakeText();
  const coverageText = useCoverageText(take);
  const [problem] = describeProblems(take);
  const note = take.isReplaced ? t('takes.retaken') : !problem && coverageText;
  const facts = take.status === 'recording' ? [t('takes.resultUnknown')] : [getDuration(take), ...(note ? [note] : [])];

  return (
    <AppText variant="caption" color={color} isTabular numberOfLines={2}>
      {joinDetails(problem ? [...facts, ''] : facts)}
      {problem && (
        <AppText variant="caption" color="caution">
          {problem}
        </AppText>
      )}
    </AppText>
  );
}

function TakeDetails({ take, isCached }: { take: Take; isCached: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatNumber, joinDetails } = useFormatters();
  const { describeProblems } = useTakeText();
  const { cameraName, resolution, fps, startedAt, status } = take;

  return (
    <View style={styles.details}>
      <AppText variant="caption" selectable style={styles.fileName}>
        {take.fileName}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {joinDetails([cameraName, resolution, formatNumber(fps), formatRelativeDay(startedAt)])}
      </AppText>
      {describeProblems(take, Infinity).map((problem) => (
        <AppText key={problem} variant="caption" color="caution">
          {problem}
        </AppText>
      ))}
      {!isCached && status === 'saved' && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('takes.noReplay', { name: cameraName })}
        </AppText>
      )}
    </View>
  );
}

/** A tap replays the take. Where it cannot, the tap shows the take's details. */
export function TakeRow({ take, showsDetails, onReplay }: TakeRowProps): ReactElement {
  const { t } = useTranslation();
  const { takeLog } = useRuntime();
  const title = useTakeText().getTitle(take);
  const isCached = useReplayStore(({ mediaByTakeId }) => take.id in mediaByTakeId);
  const isBetweenTakes = useCameraStore(canReplay);
  const [isExpanded, setIsExpanded] = useState(false);
  const isDimmed = take.isReplaced && !take.isStarred;

  return (
    <View testID="take-row">
      <View style={styles.row}>
        <PressableSurface
          onPress={() => (isCached && isBetweenTakes ? onReplay() : setIsExpanded(!isExpanded))}
          style={styles.content}
        >
          <TakeThumbnail takeId={take.id} style={isDimmed && styles.dimmed} />
          <View style={styles.texts}>
            <TakeTitle take={take} color={isDimmed ? 'onSurfaceMuted' : 'onSurface'} />
            <TakeSummary take={take} color={isDimmed ? 'onSurfaceMuted' : 'onSurfaceVariant'} />
          </View>
        </PressableSurface>
        <PressableSurface
          aria-label={t('takes.keepTake', { title })}
          aria-selected={take.isStarred}
          isRepeatable={false}
          onPress={() => takeLog.toggleStar(take.id)}
          style={styles.star}
        >
          <Icon
            name={take.isStarred ? 'star' : 'star-border'}
            color={take.isStarred ? darkColors.primary : darkColors.onSurfaceVariant}
          />
        </PressableSurface>
      </View>
      {(showsDetails || isExpanded) && <TakeDetails take={take} isCached={isCached} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
  fileName: { writingDirection: 'ltr' },
  dimmed: { opacity: 0.5 },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginEnd: -spacing.xs,
    borderRadius: radius.full,
  },
  details: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: liveColors.control,
  },
});
