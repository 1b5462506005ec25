import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Action } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLooksStore } from '@/hooks/useStores';

interface ScriptsHeaderProps {
  hasScripts: boolean;
  onSearch(): void;
  onBackUp(): void;
  onRestore(): void;
}

export function ScriptsHeader({ hasScripts, onSearch, onBackUp, onRestore }: ScriptsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasLooks = useLooksStore(({ looks }) => looks.length > 0);
  const backUpLabel = t(hasLooks ? 'looks.backUp' : 'scripts.backUp');
  const actions: Action[] = [
    { icon: 'save-alt', label: backUpLabel, onPress: onBackUp, isDisabled: !hasScripts && !hasLooks },
    { icon: 'settings-backup-restore', label: t('scripts.restore'), onPress: onRestore },
  ];

  return (
    <ScreenHeader title={t('common.tabs.scripts')}>
      {hasScripts && <IconButton icon="search" label={t('scripts.search.label')} onPress={onSearch} />}
      <IconButton icon="more-vert" label={t('scripts.moreOptions')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('common.tabs.scripts')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </ScreenHeader>
  );
}
