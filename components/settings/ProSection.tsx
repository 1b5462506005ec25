import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PRODUCT_NAME_KEYS } from '@/components/paywall/storeLabels';
import { StoreOutcomeBanner } from '@/components/paywall/StoreOutcomeBanner';
import { StoreWaitingBanner } from '@/components/paywall/StoreWaitingBanner';
import { UnfinishedPurchases } from '@/components/paywall/UnfinishedPurchases';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { usePurchaseRequest } from '@/hooks/paywall/usePurchaseRequest';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useEntitlementStore } from '@/hooks/useStores';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

const STATUS_ICON_SIZE = 30;

export function ProSection(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const request = usePurchaseRequest();
  const productId = useEntitlementStore((entitlement) => entitlement.product);

  return (
    <View style={styles.section}>
      <View style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
        <PressableSurface onPress={() => router.navigate('/paywall')} style={[styles.row, styles.statusRow]}>
          <Icon name="workspace-premium" size={STATUS_ICON_SIZE} color={colors.onPrimaryContainer} />
          <View style={styles.texts}>
            <AppText variant="subtitle" color="onPrimaryContainer">
              {productId === null ? t('settings.getPro') : t('paywall.title')}
            </AppText>
            <AppText variant="bodySmall" color="onPrimaryContainer">
              {productId === null ? t('paywall.benefits.unlimited') : t(PRODUCT_NAME_KEYS[productId])}
            </AppText>
          </View>
          <Icon name="chevron-right" color={colors.onPrimaryContainer} />
        </PressableSurface>
        <View style={[styles.divider, { backgroundColor: colors.onPrimaryContainer }]} />
        <PressableSurface
          disabled={request.isWaiting}
          onPress={request.restorePurchase}
          style={[styles.row, request.isWaiting && styles.disabled]}
        >
          {!isLargeText && (
            <View style={styles.restoreIcon}>
              <Icon name="restore" size={22} color={colors.onPrimaryContainer} />
            </View>
          )}
          <AppText variant="labelLarge" weight="medium" color="onPrimaryContainer" style={styles.texts}>
            {t('settings.restore')}
          </AppText>
        </PressableSurface>
      </View>
      {request.isWaiting && <StoreWaitingBanner onCancel={request.cancelWaiting} />}
      <StoreOutcomeBanner request={request} />
      <UnfinishedPurchases shownProductId={null} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { borderRadius: radius.card, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  statusRow: { paddingVertical: spacing.lg },
  texts: { flex: 1 },
  restoreIcon: { width: STATUS_ICON_SIZE, alignItems: 'center' },
  divider: { height: 1, marginHorizontal: spacing.lg, opacity: 0.12 },
  disabled: { opacity: DISABLED_OPACITY },
});
