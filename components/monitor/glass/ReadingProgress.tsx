import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScriptProgress } from '@/components/prompter/ScriptProgress';
import { AppText } from '@/components/ui/AppText';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { useSpeedLabel } from '@/hooks/prompter/useSpeedLabel';
import { useTimeLeftLabel } from '@/hooks/prompter/useTimeLeftLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/styles/designTokens';

/** The line below the script: its time left and speed, or how to reconnect once the retries have ended. */
export function ReadingProgress(): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const timeLeft = useTimeLeftLabel();
  const speed = useSpeedLabel();
  const status = usePictureStatus();

  if (status === 'ended' || status === 'restarting') {
    return (
      <AppText variant="labelLarge" color="caution" isCentered>
        {status === 'ended' ? t('remote.hints.reconnect') : t('session.reconnecting')}
      </AppText>
    );
  }
  return (
    <View style={styles.line}>
      <AppText variant="labelLarge" color="onSurfaceVariant" isTabular>
        {joinDetails([timeLeft, speed])}
      </AppText>
      <ScriptProgress style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
