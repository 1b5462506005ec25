import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TakeThumbnail } from '@/components/takes/TakeThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useTakeText } from '@/hooks/takes/useTakeText';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useReplayStore, useTakesStore } from '@/hooks/useStores';
import { canReplay } from '@/services/replay/ReplayPlayer';
import { findLatestTakeId } from '@/services/replay/replayStore';
import { findTake } from '@/services/takes/takesStore';
import { darkColors, liveColors, radius, spacing } from '@/styles/designTokens';

const TILE_SIZE = 44;

function TakesButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();

  return (
    <PressableSurface aria-label={t('takes.title')} onPress={() => onPress()} style={styles.button}>
      <View style={styles.tile}>
        <Icon name="video-library" size={18} />
        <AppText variant="caption" numberOfLines={1}>
          {t('takes.title')}
        </AppText>
      </View>
    </PressableSurface>
  );
}

/** Replays the latest take. A long press, or a tap when there is no replay, lists the takes. */
export function LatestTakeButton({ onOpenTakes }: { onOpenTakes(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const { describeProblems } = useTakeText();
  const isBetweenTakes = useCameraStore(canReplay);
  const cachedTakeId = useReplayStore(findLatestTakeId);
  const take = useTakesStore((log) => findTake(log, cachedTakeId) ?? log.takes.at(-1));
  if (!isBetweenTakes || take === undefined) return null;
  if (take.id !== cachedTakeId) return <TakesButton onPress={onOpenTakes} />;

  const [problem] = describeProblems(take);
  return (
    <PressableSurface
      aria-label={t('takes.replayLatest')}
      onPress={() => monitorController.openReplay(take.id)}
      accessibilityHint={problem}
      onLongPress={() => onOpenTakes()}
      style={styles.button}
    >
      <TakeThumbnail takeId={take.id} style={styles.thumbnail} />
      {(take.isStarred || problem) && (
        <View style={[styles.badge, !take.isStarred && styles.problemBadge]}>
          <Icon name={take.isStarred ? 'star' : 'priority-high'} size={14} color={darkColors.surface} />
        </View>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { padding: 2, borderRadius: radius.control },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: liveColors.control,
  },
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderWidth: 2, borderColor: liveColors.onBackground },
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: radius.full,
    backgroundColor: darkColors.primary,
  },
  problemBadge: { backgroundColor: liveColors.amber },
});
