import type { TFunction } from 'i18next';

import type { Product } from '@/services/platform/Billing';

interface PlanDescription {
  summary: string;
  purchaseLabel: string;
  paymentTerms: string;
}

export function describePlan(t: TFunction, { id, localizedPrice: price, trialDays }: Product): PlanDescription {
  if (id === 'lifetime') {
    return {
      summary: t('paywall.payOnce'),
      purchaseLabel: t('paywall.buy', { price }),
      paymentTerms: t('paywall.lifetimeTerms'),
    };
  }
  if (trialDays === null) {
    return {
      summary: t('paywall.cancelAnytime'),
      purchaseLabel: t('paywall.subscribe'),
      paymentTerms: t('paywall.yearlyTerms', { price }),
    };
  }
  return {
    summary: t('paywall.trial', { count: trialDays }),
    purchaseLabel: t('paywall.startTrial', { count: trialDays }),
    paymentTerms: t('paywall.trialTerms', { price }),
  };
}
