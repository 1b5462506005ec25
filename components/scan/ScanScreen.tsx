import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectFailure } from '@/components/scan/ConnectFailure';
import { ConnectProgress } from '@/components/scan/ConnectProgress';
import { PairedCameraList } from '@/components/scan/PairedCameraList';
import { ScannerPermissionDenied } from '@/components/scan/ScannerPermissionDenied';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { LiveTheme } from '@/components/ui/LiveTheme';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectionStore, useConnectStore } from '@/hooks/useStores';
import { liveColors, MAX_CONTENT_WIDTH, radius, spacing } from '@/styles/designTokens';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const { monitorController, prompterController, platform } = useRuntime();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const isConnecting = useConnectionStore((connection) => connection.role === 'monitor');
  // The viewfinder reports an unrelated code by itself, while scanning goes on.
  const failureReason = useConnectStore((connect) =>
    connect.failureReason === 'unrelatedCode' ? null : connect.failureReason,
  );
  const isIdle = !isConnecting && failureReason === null;
  const permissionStatus = useCameraPermission(isIdle);

  // The user leaves through the header, Android's Back or the iOS gesture. A session that goes live emits no event.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        monitorController.cancelConnecting();
        prompterController.cancelPendingScript();
      }),
    [navigation, monitorController, prompterController],
  );
  useEffect(() => monitorController.watchReadyCameras(), [monitorController]);

  return (
    <LiveTheme>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        {isFocused && permissionStatus === 'granted' && (
          <platform.QrScanner
            onCodeScanned={(text) => void monitorController.connectByCode(text)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.column, styles.header]}>
          <ScreenHeader title={t('scan.title')} onBack={goBack} />
        </View>
        {permissionStatus === 'denied' && isIdle ? <ScannerPermissionDenied /> : <Viewfinder isActive={isIdle} />}
        <View style={[styles.column, styles.panel, isIdle && styles.listPanel]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {isIdle && <PairedCameraList />}
            {isConnecting && <ConnectProgress />}
            {!isConnecting && failureReason !== null && <ConnectFailure reason={failureReason} />}
          </ScrollView>
        </View>
      </View>
    </LiveTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: liveColors.background, overflow: 'hidden' },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: { zIndex: 1 },
  panel: {
    flexShrink: 1,
    marginTop: 'auto',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: liveColors.sheet,
  },
  listPanel: { maxHeight: '38%' },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
