import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTakeText } from '@/hooks/takes/useTakeText';
import { useFormatters } from '@/hooks/useFormatters';
import type { Take } from '@/services/takes/Take';
import { liveColors, radius, spacing } from '@/styles/designTokens';

/** The take's file and format, and every one of its problems. */
export function TakeDetails({ take, isCached }: { take: Take; isCached: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, joinDetails } = useFormatters();
  const { describeProblems } = useTakeText();
  const { cameraName, resolution, fps, startedAt, status } = take;

  return (
    <View style={styles.details}>
      <AppText variant="caption" selectable style={styles.fileName}>
        {take.fileName}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {joinDetails([cameraName, resolution, t('format.fps', { fps }), formatRelativeDay(startedAt)])}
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

const styles = StyleSheet.create({
  details: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: liveColors.control,
  },
  fileName: { writingDirection: 'ltr' },
});
