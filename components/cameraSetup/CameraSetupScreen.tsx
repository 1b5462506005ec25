import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ModePicker } from '@/components/cameraSetup/ModePicker';
import { PairingCard } from '@/components/cameraSetup/PairingCard';
import { PrivacyNote } from '@/components/cameraSetup/PrivacyNote';
import { PERMISSION_BLOCKERS } from '@/components/cameraSetup/setupBlockers';
import { StorageConsent } from '@/components/cameraSetup/StorageConsent';
import { TransportPicker } from '@/components/cameraSetup/TransportPicker';
import { WifiBandSwitch } from '@/components/cameraSetup/WifiBandSwitch';
import { PairingBanners } from '@/components/session/PairingBanners';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useOpenSettingsAction } from '@/hooks/useOpenSettingsAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraRoleStore } from '@/hooks/useStores';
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
      <SetupContent />
    </Screen>
  );
}

function SetupContent(): ReactElement {
  const { t } = useTranslation();
  const preparation = useCameraRoleStore((cameraRole) => cameraRole.preparation);
  const openSettingsAction = useOpenSettingsAction();
  // "Not now" leads to the mode picker, because mirroring needs none of the camera's permissions.
  const [isPermissionPostponed, setIsPermissionPostponed] = useState(false);

  if (preparation.status === 'storageConsentRequired') return <StorageConsent />;
  if (preparation.status === 'permissionDenied' && !isPermissionPostponed) {
    const { icon, titleKey, messageKey } = PERMISSION_BLOCKERS[preparation.permission];
    return (
      <EmptyState
        icon={icon}
        title={t(titleKey)}
        message={t(messageKey)}
        primaryAction={openSettingsAction}
        secondaryAction={{ label: t('common.notNow'), onPress: () => setIsPermissionPostponed(true) }}
      />
    );
  }
  return (
    <>
      <PairingBanners />
      <ModePicker />
      <TransportPicker />
      <PairingCard />
      <WifiBandSwitch />
      <PrivacyNote />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
