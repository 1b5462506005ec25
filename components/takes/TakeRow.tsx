import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TakeDetails } from '@/components/takes/TakeDetails';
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
import { darkColors, MIN_TOUCH_SIZE, radius, spacing, type ColorRole } from '@/styles/designTokens';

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

  function getFacts(): string[] {
    if (take.status === 'recording') return [t('takes.resultUnknown')];
    const duration = getDuration(take);
    if (take.isReplaced) return [duration, t('takes.retaken')];
    return problem || coverageText === null ? [duration] : [duration, coverageText];
  }

  return (
    <AppText variant="caption" color={color} isTabular numberOfLines={2}>
      {/* The empty part puts a separator before the problem, which has its own color. */}
      {joinDetails(problem ? [...getFacts(), ''] : getFacts())}
      {problem && (
        <AppText variant="caption" color="caution">
          {problem}
        </AppText>
      )}
    </AppText>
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
  dimmed: { opacity: 0.5 },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginEnd: -spacing.xs,
    borderRadius: radius.full,
  },
});
