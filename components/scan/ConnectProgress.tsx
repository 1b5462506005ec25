import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

export function ConnectProgress(): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const cameraName = useConnectStore((connect) => connect.camera?.name ?? '');
  const isJoiningDirectWifi = useConnectStore((connect) => connect.isJoiningDirectWifi);
  const title = isJoiningDirectWifi ? t('scan.joining.title') : t('scan.connecting.title', { name: cameraName });
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <Spinner />
      <View style={styles.texts}>
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
          {isJoiningDirectWifi ? t('scan.joining.message') : t('scan.connecting.message')}
        </AppText>
      </View>
      <Button variant="outlined" label={t('common.cancel')} onPress={() => monitorController.cancelConnecting()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, padding: spacing.sm, paddingTop: spacing.lg },
  texts: { gap: spacing.sm },
});
