import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MatchFindings } from '@/components/looks/MatchFindings';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useSelectedLook } from '@/hooks/looks/useSelectedLook';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import { useRuntime } from '@/hooks/useRuntime';
import { useLookFlowStore } from '@/hooks/useStores';
import { liveColors, radius, spacing } from '@/styles/designTokens';

/** Explains the second picture while the settings are closed. */
export function MatchLabel(): ReactElement | null {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { monitorController } = useRuntime();
  const isSmallPhone = useIsSmallPhone();
  const look = useSelectedLook();
  const isMatching = useLookFlowStore((flow) => flow.isMatching);
  if (!isMatching || look === null) return null;

  return (
    <View style={styles.label}>
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={1}>
          {joinDetails([t('looks.match.title'), look.name])}
        </AppText>
        <MatchFindings look={look} variant={isSmallPhone ? 'caption' : 'labelLarge'} />
      </View>
      <IconButton
        icon="close"
        label={t('looks.match.end')}
        diameter={36}
        onPress={() => monitorController.setMatching(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    marginVertical: spacing.xs,
    paddingStart: spacing.md,
    borderRadius: radius.control,
    backgroundColor: liveColors.control,
  },
  texts: { flexShrink: 1, paddingVertical: spacing.sm },
});
