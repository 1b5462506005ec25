import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen isScrollable>
      <EmptyState
        icon="explore-off"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        primaryAction={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}
