import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Spinner } from '@/components/ui/Spinner';

export function StoreWaitingBanner({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      tone="neutral"
      leading={<Spinner size="small" />}
      message={t('paywall.waiting')}
      action={{ label: t('common.cancel'), onPress: onCancel }}
    />
  );
}
