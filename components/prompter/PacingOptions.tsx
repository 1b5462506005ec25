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

/** The one choice of how the script moves. A stored choice that does not apply here shows as Steady, and is kept. */
export function PacingOptions(): ReactElement {
  const { t } = useTranslation();
  const { prompterController, platform } = useRuntime();
  const openPaywall = useOpenPaywall();
  const conditions = usePacingConditions();
  const storedPacing = usePrefsStore((prefs) => prefs.prompter.pacing);
  const isAvailable: Record<Pacing, boolean> = {
    steady: true,
    pauseWithVoice: hasCameraMicrophone(conditions),
    followVoice: platform.speechRecognizer.isSupported(),
  };
  const isStoredPacingUsable = isAvailable[storedPacing] && !isPacingLocked(storedPacing, conditions);
  const selectedPacing = isStoredPacingUsable ? storedPacing : 'steady';

  function renderCard(pacing: Pacing): ReactElement {
    const isLocked = isAvailable[pacing] && isPacingLocked(pacing, conditions);
    return (
      <OptionCard
        title={t(TEXT_KEYS[pacing].title)}
        description={t(TEXT_KEYS[pacing].hint)}
        trailing={isLocked && <ProBadge />}
        isSelected={pacing === selectedPacing}
        isDisabled={!isAvailable[pacing]}
        onPress={isLocked ? openPaywall : () => prompterController.choosePacing(pacing)}
      />
    );
  }
  const followVoiceCard = renderCard('followVoice');
  const pauseWithVoiceCard = renderCard('pauseWithVoice');
  const steadyCard = renderCard('steady');

  return (
    <>
      <AppText variant="label" color="onSurfaceVariant">
        {t('prompter.pacing.title')}
      </AppText>
      <View role="radiogroup" aria-label={t('prompter.pacing.title')} style={styles.cards}>
        {followVoiceCard}
        {selectedPacing === 'followVoice' && <VoiceSetupPanel />}
        {!isAvailable.followVoice && (
          <Banner tone="neutral" icon="system-update" message={t('prompter.pacing.needsNewerPhone')} />
        )}
        {isAvailable.pauseWithVoice && pauseWithVoiceCard}
        {steadyCard}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, marginBottom: spacing.sm },
});
