import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRuntime } from '@/hooks/useRuntime';

export function UnexpectedErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { logError } = useRuntime().platform;

  useEffect(() => {
    logError('render', error);
  }, [error, logError]);

  return (
    <Screen isScrollable>
      <EmptyState
        icon="error-outline"
        title={t('common.unexpectedError.title')}
        message={t('common.unexpectedError.message')}
        primaryAction={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
