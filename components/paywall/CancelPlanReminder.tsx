import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { useEntitlementStore, usePurchasesStore } from '@/hooks/useStores';

/** Reaches the user whose second purchase completed after they had left the Paywall. */
export function CancelPlanReminder(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { purchases } = useRuntime().entitlements;
  const ownsBothProducts = useEntitlementStore((entitlement) => entitlement.ownsBothProducts);
  const isDismissed = usePurchasesStore((state) => state.isPlanReminderDismissed);
  if (!ownsBothProducts || isDismissed) return null;

  return (
    <Banner
      tone="caution"
      icon="event-repeat"
      message={t('paywall.cancelPlan')}
      action={{ label: t('paywall.manage'), onPress: () => router.navigate('/paywall') }}
      onDismiss={() => purchases.dismissPlanReminder()}
    />
  );
}
