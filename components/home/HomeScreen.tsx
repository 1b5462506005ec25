import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraIllustration } from '@/components/home/CameraIllustration';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeNotices } from '@/components/home/HomeNotices';
import { HowItWorks } from '@/components/home/HowItWorks';
import { LastUsedPair } from '@/components/home/LastUsedPair';
import { MonitorIllustration } from '@/components/home/MonitorIllustration';
import { RoleCard } from '@/components/home/RoleCard';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { usePairedDevicesStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { cameraController } = useRuntime();
  const lastUsedDevice = usePairedDevicesStore(({ devices }) => devices.at(0));
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  // Below the two cards, a short screen would hide it.
  const isReconnectFirst = lastUsedDevice !== undefined && isShortScreen;

  return (
    <Screen isScrollable edges={['top']} header={<HomeHeader />} contentStyle={styles.content}>
      <HomeNotices />
      {isReconnectFirst && <LastUsedPair device={lastUsedDevice} />}
      {!isLargeText && !isReconnectFirst && (
        <AppText variant={isShortScreen ? 'title' : 'headline'} weight="bold" style={styles.headline}>
          {t('home.headline')}
        </AppText>
      )}
      <RoleCard
        isEmphasized
        icon="photo-camera"
        title={t('home.camera.title')}
        description={t('home.camera.description')}
        illustration={<CameraIllustration />}
        onPress={() => void cameraController.openSetup('camera')}
      />
      <RoleCard
        icon="qr-code-scanner"
        title={t('home.monitor.title')}
        description={t('home.monitor.description')}
        illustration={<MonitorIllustration />}
        onPress={() => router.navigate('/monitor/scan')}
      />
      {lastUsedDevice ? !isReconnectFirst && <LastUsedPair device={lastUsedDevice} /> : <HowItWorks />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  headline: { marginBottom: spacing.xs },
});
