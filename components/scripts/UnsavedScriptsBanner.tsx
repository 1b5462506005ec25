import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';

export function UnsavedScriptsBanner(props: Pick<BannerProps, 'isFullBleed' | 'style'>): ReactElement {
  const { t } = useTranslation();
  const { scriptLibrary } = useRuntime();

  return (
    <Banner
      {...props}
      icon="error"
      tone="error"
      message={t('scripts.saveFailed')}
      action={{ label: t('common.retry'), onPress: () => void scriptLibrary.saveChanges() }}
    />
  );
}
