import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useProducts } from '@/hooks/paywall/useProducts';
import type { PurchaseRequest } from '@/hooks/paywall/usePurchaseRequest';

/** Offers Lifetime to a subscriber. Neither store ends a subscription for a one-time purchase. */
export function LifetimeUpgrade({ request }: { request: PurchaseRequest }): ReactElement | null {
  const { t } = useTranslation();
  const { query, retryQuery } = useProducts();
  if (query.status === 'failed') {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off"
        message={t('paywall.noPrices')}
        action={{ label: t('common.retry'), onPress: retryQuery }}
      />
    );
  }
  const product = query.status === 'loaded' ? query.products.find(({ id }) => id === 'lifetime') : null;
  if (product === undefined) return null;

  return (
    <>
      <Button
        variant="tonal"
        label={product ? t('paywall.upgrade', { price: product.localizedPrice }) : t('paywall.lifetime')}
        isBusy={product === null}
        isDisabled={request.isWaiting}
        onPress={() => request.purchaseProduct('lifetime')}
      />
      <AppText variant="caption" isCentered>
        {t('paywall.upgradeTerms')}
      </AppText>
    </>
  );
}
