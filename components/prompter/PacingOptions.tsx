import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VoiceSetupPanel } from '@/components/prompter/VoiceSetupPanel';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { OptionCard } from '@/components/ui/OptionCard';
import { ProBadge } from '@/components/ui/ProBadge';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { usePacingConditions } from '@/hooks/prompter/usePacingConditions';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import type { Pacing } from '@/services/preferences/prompterPrefs';
import { hasCameraMicrophone, isPacingLocked } from '@/services/prompter/pacingRules';
import { spacing } from '@/styles/designTokens';

const TEXT_KEYS = {
  steady: { title: 'prompter.pacing.steady.title', hint: 'prompter.pacing.steady.hint' },
  pauseWithVoice: { title: 'prompter.pacing.pauseWithVoice.title', hint: 'prompter.pacing.pauseWithVoice.hint' },
  followVoice: { title: 'prompter.pacing.followVoice.title', hint: 'prompter.pacing.followVoice.hint' },
} as const;

interface PacingCardProps {
  pacing: Pacing;
  selectedPacing: Pacing;
  isDisabled?: boolean;
}

function PacingCard({ pacing, selectedPacing, isDisabled = false }: PacingCardProps): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const openPaywall = useOpenPaywall();
  const conditions = usePacingConditions();
  const isLocked = !isDisabled && isPacingLocked(pacing, conditions);

  return (
    <OptionCard
      title={t(TEXT_KEYS[pacing].title)}
      description={t(TEXT_KEYS[pacing].hint)}
      trailing={isLocked && <ProBadge />}
      isSelected={pacing === selectedPacing}
      isDisabled={isDisabled}
      onPress={isLocked ? openPaywall : () => prompterController.choosePacing(pacing)}
    />
  );
}

/** The one choice of how the script moves. A stored choice that does not apply here shows as Steady, and is kept. */
export function PacingOptions(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useRuntime();
  const conditions = usePacingConditions();
  const storedPacing = usePrefsStore((prefs) => prefs.prompter.pacing);
  const isAvailable: Record<Pacing, boolean> = {
    steady: true,
    pauseWithVoice: hasCameraMicrophone(conditions),
    followVoice: platform.speechRecognizer.isSupported(),
  };
  const isStoredPacingUsable = isAvailable[storedPacing] && !isPacingLocked(storedPacing, conditions);
  const selectedPacing = isStoredPacingUsable ? storedPacing : 'steady';

  return (
    <>
      <AppText variant="label" color="onSurfaceVariant">
        {t('prompter.pacing.title')}
      </AppText>
      <View role="radiogroup" aria-label={t('prompter.pacing.title')} style={styles.cards}>
        <PacingCard pacing="followVoice" selectedPacing={selectedPacing} isDisabled={!isAvailable.followVoice} />
        {selectedPacing === 'followVoice' && <VoiceSetupPanel />}
        {!isAvailable.followVoice && (
          <Banner tone="neutral" icon="system-update" message={t('prompter.pacing.needsNewerPhone')} />
        )}
        {isAvailable.pauseWithVoice && <PacingCard pacing="pauseWithVoice" selectedPacing={selectedPacing} />}
        <PacingCard pacing="steady" selectedPacing={selectedPacing} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, marginBottom: spacing.sm },
});
