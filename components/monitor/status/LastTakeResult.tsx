import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPlate } from '@/components/monitor/status/StatusPlate';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTakeText } from '@/hooks/takes/useTakeText';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore, useTakesStore } from '@/hooks/useStores';
import { findTake } from '@/services/takes/takesStore';
import { darkColors, spacing } from '@/styles/designTokens';

/** "Take 3 · 0:48" and the take's worst problem, large enough to read from the chair. */
export function LastTakeResult(): ReactElement | null {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getDuration, describeProblems } = useTakeText();
  const takeId = useCameraStore((camera) => camera.lastRecording?.id ?? null);
  const take = useTakesStore((log) => findTake(log, takeId));
  if (take === null) return null;

  const [problem] = describeProblems(take);
  return (
    <StatusPlate>
      <Icon name={problem ? 'warning' : 'check-circle'} color={problem ? darkColors.caution : darkColors.success} />
      <View style={styles.texts}>
        <AppText variant="title" isTabular numberOfLines={1}>
          {joinDetails([t('session.take', { takeNumber: take.takeNumber }), getDuration(take)])}
        </AppText>
        {problem && (
          <AppText variant="subtitle" color="caution" isTabular numberOfLines={1}>
            {problem}
          </AppText>
        )}
      </View>
      {take.isStarred && <Icon name="star" color={darkColors.primary} />}
    </StatusPlate>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1, paddingVertical: spacing.sm },
});
