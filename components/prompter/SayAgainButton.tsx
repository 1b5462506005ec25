import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionPill } from '@/components/ui/ActionPill';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore } from '@/hooks/useStores';
import { hasScriptText } from '@/services/prompter/prompterStore';

/** It shows while there is a reading to repeat: during a take, and while the script plays. */
export function SayAgainButton({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const isReading = usePrompterStore((state) => hasScriptText(state) && (state.isPlaying || state.isTakeInProgress));
  if (!isReading) return null;

  return (
    <ActionPill
      icon="fast-rewind"
      label={t('prompter.sayAgain')}
      isCompact={isCompact}
      onPress={() => prompterController.sayAgain()}
    />
  );
}
