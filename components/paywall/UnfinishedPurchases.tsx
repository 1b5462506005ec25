import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRODUCT_NAME_KEYS } from '@/components/paywall/storeLabels';
import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { usePurchasesStore } from '@/hooks/useStores';
import type { ProductId } from '@/services/platform/Billing';

/** A banner for each purchase that may still be charged, except the one that the screen already shows. */
export function UnfinishedPurchases({ shownProductId }: { shownProductId: ProductId | null }): ReactElement {
  const { t } = useTranslation();
  const { purchases } = useRuntime().entitlements;
  const { openProductIds, pendingPurchases } = usePurchasesStore((state) => state);
  const productIds = new Set([...openProductIds, ...pendingPurchases.map(({ productId }) => productId)]);

  return (
    <>
      {[...productIds]
        .filter((productId) => productId !== shownProductId)
        .map((productId) => {
          const plan = t(PRODUCT_NAME_KEYS[productId]);
          const isOpen = openProductIds.includes(productId);
          return (
            <Banner
              key={productId}
              tone="caution"
              icon="hourglass-top"
              message={isOpen ? t('paywall.openPurchase', { plan }) : t('paywall.pendingPurchase', { plan })}
              onDismiss={isOpen ? undefined : () => purchases.removePendingPurchase(productId)}
            />
          );
        })}
    </>
  );
}
