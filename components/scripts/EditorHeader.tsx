import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoughCutButton } from '@/components/roughCut/RoughCutButton';
import { SaveStatus } from '@/components/scripts/SaveStatus';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PinnedBarTheme } from '@/components/ui/PinnedBarTheme';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';
import type { Script } from '@/services/scripts/Script';

interface EditorHeaderProps {
  /** Undefined until the first edit of a new script. */
  script: Script | undefined;
  isTyping: boolean;
  onStopTyping(): void;
  onShare(script: Script): void;
}

export function EditorHeader({ script, isTyping, onStopTyping, onShare }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <PinnedBarTheme>
      <ScreenHeader onBack={goBack}>
        {script && <SaveStatus />}
        {script && script.body !== '' && !isTyping && <RoughCutButton script={script} />}
        {isTyping ? (
          <Button variant="text" label={t('common.done')} onPress={onStopTyping} />
        ) : (
          <IconButton
            icon="share"
            label={t('scripts.share')}
            isDisabled={!script?.body}
            onPress={() => script && onShare(script)}
          />
        )}
      </ScreenHeader>
    </PinnedBarTheme>
  );
}
