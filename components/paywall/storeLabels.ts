import type { ParseKeys } from 'i18next';

import type { BannerTone } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import type { StoreOutcome } from '@/hooks/paywall/usePurchaseRequest';
import type { ProductId } from '@/services/platform/Billing';

export const PRODUCT_NAME_KEYS = {
  yearly: 'paywall.yearly',
  lifetime: 'paywall.lifetime',
} as const satisfies Record<ProductId, ParseKeys>;

export const OUTCOME_MESSAGES = {
  pending: {
    icon: 'hourglass-top',
    tone: 'neutral',
    titleKey: 'paywall.pending.title',
    messageKey: 'paywall.pending.message',
  },
  restored: { icon: 'check-circle', tone: 'success', titleKey: 'paywall.owned', messageKey: 'paywall.restored' },
  nothingToRestore: {
    icon: 'info',
    tone: 'neutral',
    titleKey: 'paywall.nothingToRestore.title',
    messageKey: 'paywall.nothingToRestore.message',
  },
  unreachable: {
    icon: 'cloud-off',
    tone: 'error',
    titleKey: 'paywall.unreachable.title',
    messageKey: 'paywall.unreachable.message',
  },
  refused: { icon: 'error', tone: 'error', titleKey: 'paywall.refused.title', messageKey: 'paywall.refused.message' },
} as const satisfies Record<
  StoreOutcome,
  { icon: IconName; tone: BannerTone; titleKey: ParseKeys; messageKey: ParseKeys }
>;
