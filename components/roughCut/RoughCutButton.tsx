import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoughCutSheet } from '@/components/roughCut/RoughCutSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useConnectionStore } from '@/hooks/useStores';
import type { Script } from '@/services/scripts/Script';

interface RoughCutButtonProps {
  script: Script;
  hasLabel?: boolean;
  onStartFilming?(): void;
}

export function RoughCutButton({ hasLabel, ...sheetProps }: RoughCutButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isCamera = useConnectionStore(({ role }) => role === 'camera');
  if (isCamera) return null;

  const openSheet = (): void => setIsOpen(true);
  return (
    <>
      {hasLabel ? (
        <Button variant="text" icon="movie" isCompact label={t('roughCut.shortTitle')} onPress={openSheet} />
      ) : (
        <IconButton icon="movie" label={t('roughCut.title')} onPress={openSheet} />
      )}
      {isOpen && <RoughCutSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
