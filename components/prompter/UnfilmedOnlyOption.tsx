import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSwitch } from '@/components/prompter/OptionSwitch';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore, useTakesStore } from '@/hooks/useStores';
import { findHideableSentences } from '@/services/prompter/hideFilmedSentences';
import { hasHiddenSentences } from '@/services/prompter/prompterStore';

/** It renders nothing unless the script is partly filmed. */
export function UnfilmedOnlyOption(): ReactElement | null {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const script = usePrompterStore((state) => state.script);
  const isEnabled = usePrompterStore(hasHiddenSentences);
  const takes = useTakesStore((log) => log.takes);
  const isAvailable = useMemo(() => script !== null && findHideableSentences(script, takes).size > 0, [script, takes]);
  if (!isEnabled && !isAvailable) return null;

  return (
    <OptionSwitch
      label={t('prompter.options.unfilmedOnly')}
      hint={t('prompter.options.unfilmedOnlyHint')}
      value={isEnabled}
      onChange={(value) => prompterController.setUnfilmedOnly(value)}
    />
  );
}
