import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_MESSAGES } from '@/components/paywall/storeLabels';
import { Banner } from '@/components/ui/Banner';
import type { PurchaseRequest } from '@/hooks/paywall/usePurchaseRequest';

export function StoreOutcomeBanner({ request }: { request: PurchaseRequest }): ReactElement | null {
  const { t } = useTranslation();
  if (request.outcome === null) return null;

  const { icon, tone, messageKey } = OUTCOME_MESSAGES[request.outcome];
  return <Banner icon={icon} tone={tone} message={t(messageKey)} onDismiss={request.dismissOutcome} />;
}
