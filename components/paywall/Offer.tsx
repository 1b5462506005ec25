import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PurchaseForm } from '@/components/paywall/PurchaseForm';
import { PurchaseFormSkeleton } from '@/components/paywall/PurchaseFormSkeleton';
import { StoreOutcomeCard } from '@/components/paywall/StoreOutcomeCard';
import { useProducts } from '@/hooks/paywall/useProducts';
import type { PurchaseRequest } from '@/hooks/paywall/usePurchaseRequest';
import { useGoBack } from '@/hooks/useGoBack';
import type { Product } from '@/services/platform/Billing';

/** The store's plans. An outcome other than Pro replaces them until the user has answered it. */
export function Offer({ request }: { request: PurchaseRequest }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { query, retryQuery } = useProducts();
  const [selectedProduct, setSelectedProduct] = useState<Product | null>(null);

  function showPlans(): void {
    request.dismissOutcome();
    if (query.status === 'failed') retryQuery();
  }

  if (request.outcome === 'pending') {
    return <StoreOutcomeCard outcome="pending" action={{ label: t('common.done'), onPress: goBack }} />;
  }
  if (request.outcome !== null) {
    return (
      <StoreOutcomeCard outcome={request.outcome} action={{ label: t('paywall.showPlans'), onPress: showPlans }} />
    );
  }
  if (query.status === 'loaded') {
    return (
      <PurchaseForm
        products={query.products}
        selectedProduct={selectedProduct ?? query.products[0]}
        onSelect={setSelectedProduct}
        request={request}
      />
    );
  }
  if (request.isWaiting) return <PurchaseFormSkeleton onCancel={request.cancelWaiting} />;
  if (query.status === 'loading') return <PurchaseFormSkeleton onCancel={goBack} />;
  return (
    <StoreOutcomeCard
      outcome={query.failure}
      title={t('paywall.noPrices')}
      action={{ label: t('common.retry'), onPress: retryQuery }}
    />
  );
}
