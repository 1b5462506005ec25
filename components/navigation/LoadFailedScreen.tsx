import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function LoadFailedScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isScrollable>
      <EmptyState
        icon="sync-problem"
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
        primaryAction={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
