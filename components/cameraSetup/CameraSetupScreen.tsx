import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ModePicker } from '@/components/cameraSetup/ModePicker';
import { PairingCard } from '@/components/cameraSetup/PairingCard';
import { PrivacyNote } from '@/components/cameraSetup/PrivacyNote';
import { TransportPicker } from '@/components/cameraSetup/TransportPicker';
import { WifiBandSwitch } from '@/components/cameraSetup/WifiBandSwitch';
import { PairingBanners } from '@/components/session/PairingBanners';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/styles/designTokens';

export function CameraSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const leaveSetup = (): void => void cameraController.disconnect();
  useBackHandler(leaveSetup);

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('cameraSetup.title')} onBack={leaveSetup} />}
      contentStyle={styles.content}
    >
      <PairingBanners />
      <ModePicker />
      <TransportPicker />
      <PairingCard />
      <WifiBandSwitch />
      <PrivacyNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
