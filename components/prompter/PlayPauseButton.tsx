import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore } from '@/hooks/useStores';

export function PlayPauseButton({ variant }: { variant: 'plain' | 'tonal' | 'filled' }): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const isPlaying = usePrompterStore((state) => state.isPlaying);

  return (
    <IconButton
      variant={variant}
      icon={isPlaying ? 'pause' : 'play-arrow'}
      label={isPlaying ? t('prompter.pause') : t('prompter.play')}
      onPress={() => prompterController.togglePlayback()}
    />
  );
}
