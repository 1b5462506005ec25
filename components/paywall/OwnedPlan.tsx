import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { LifetimeUpgrade } from '@/components/paywall/LifetimeUpgrade';
import { PRODUCT_NAME_KEYS } from '@/components/paywall/storeLabels';
import { StoreOutcomeBanner } from '@/components/paywall/StoreOutcomeBanner';
import { StoreWaitingBanner } from '@/components/paywall/StoreWaitingBanner';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { PurchaseRequest } from '@/hooks/paywall/usePurchaseRequest';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { useEntitlementStore } from '@/hooks/useStores';
import { radius, spacing } from '@/styles/designTokens';

export function OwnedPlan({ request }: { request: PurchaseRequest }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const goBack = useGoBack();
  const { deviceInfo } = useRuntime().platform;
  const { product: productId, ownsBothProducts } = useEntitlementStore((entitlement) => entitlement);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  useAnnouncement(t('paywall.owned'));

  function openSubscriptionManagement(): void {
    setHasOpenFailed(false);
    Linking.openURL(deviceInfo.subscriptionManagementUrl).catch(() => setHasOpenFailed(true));
  }

  return (
    <>
      <View accessible style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
        <Icon name="workspace-premium" size={36} color={colors.caution} />
        <View style={styles.texts}>
          <AppText variant="subtitle" color="onPrimaryContainer">
            {t('paywall.owned')}
          </AppText>
          {productId !== null && (
            <AppText variant="bodySmall" color="onPrimaryContainer">
              {t(PRODUCT_NAME_KEYS[productId])}
            </AppText>
          )}
        </View>
        <Icon name="check-circle" color={colors.onPrimaryContainer} />
      </View>
      <StoreOutcomeBanner request={request} />
      {hasOpenFailed && <Banner icon="error" tone="error" message={t('paywall.manageFailed')} />}
      {productId === 'yearly' && <LifetimeUpgrade request={request} />}
      {ownsBothProducts && <Banner tone="caution" icon="event-repeat" message={t('paywall.cancelPlan')} />}
      {(productId === 'yearly' || ownsBothProducts) && (
        <Button
          variant="outlined"
          icon="open-in-new"
          label={t('paywall.manage')}
          onPress={openSubscriptionManagement}
        />
      )}
      {request.isWaiting ? (
        <StoreWaitingBanner onCancel={request.cancelWaiting} />
      ) : (
        <Button label={t('common.done')} onPress={goBack} />
      )}
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('paywall.coversBoth')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  texts: { flex: 1 },
});
