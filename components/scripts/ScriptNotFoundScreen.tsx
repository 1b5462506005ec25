import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';

export function ScriptNotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen header={<ScreenHeader onBack={goBack} />} isScrollable>
      <EmptyState
        icon="description"
        title={t('editor.notFound.title')}
        message={t('editor.notFound.message')}
        primaryAction={{ label: t('common.close'), onPress: goBack }}
      />
    </Screen>
  );
}
