import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useEntitlementStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const ownsPro = useEntitlementStore((entitlement) => entitlement.pro);
  const isLargeText = useIsLargeText();
  const proAction = {
    label: ownsPro ? t('common.pro') : t('common.getPro'),
    onPress: () => router.navigate('/paywall'),
  };

  return (
    <ScreenHeader
      title={t('common.appName')}
      leading={<Image aria-hidden source={require('@/assets/logo.png')} style={styles.logo} />}
    >
      {isLargeText ? (
        <IconButton {...proAction} icon="workspace-premium" />
      ) : (
        <Button
          {...proAction}
          isCompact
          variant={ownsPro ? 'tonal' : 'outlined'}
          icon={ownsPro ? 'workspace-premium' : undefined}
          style={styles.proButton}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  logo: { width: 34, height: 34, marginEnd: 10, borderRadius: 9 },
  proButton: { maxWidth: '42%', marginEnd: spacing.md },
});
