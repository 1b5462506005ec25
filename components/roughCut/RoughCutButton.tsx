import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoughCutSheet } from '@/components/roughCut/RoughCutSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useConnectionStore } from '@/hooks/useStores';
import type { Script } from '@/services/scripts/Script';

export function RoughCutButton({ script }: { script: Script }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isCamera = useConnectionStore(({ role }) => role === 'camera');
  if (isCamera) return null;

  return (
    <>
      <IconButton icon="movie" label={t('roughCut.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <RoughCutSheet script={script} onClose={() => setIsOpen(false)} />}
    </>
  );
}
