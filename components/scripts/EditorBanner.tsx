import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { UnsavedScriptsBanner } from '@/components/scripts/UnsavedScriptsBanner';
import { Banner } from '@/components/ui/Banner';
import type { ScriptDraft } from '@/hooks/scripts/useScriptDraft';
import { useScriptsStore } from '@/hooks/useStores';
import { FREE_LIMITS } from '@/services/billing/proFeatures';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/services/scripts/Script';
import { NOTE_WORD_LIMIT, type WordLimit } from '@/services/scriptText/wordCount';

interface EditorBannerProps {
  refusedField: ScriptDraft['refusedField'];
  /** The limit to explain. */
  wordLimit: WordLimit | null;
}

/** Only the most urgent message, since the keyboard leaves room for one. */
export function EditorBanner({ refusedField, wordLimit }: EditorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const hasSaveFailed = useScriptsStore((state) => state.saveState === 'failed');

  function openPaywall(): void {
    Keyboard.dismiss();
    router.navigate('/paywall');
  }

  if (refusedField !== null) {
    const message =
      refusedField === 'title'
        ? t('editor.titleTooLong', { maxLength: MAX_TITLE_LENGTH })
        : t('editor.bodyTooLong', { maxLength: MAX_BODY_LENGTH });
    return <Banner isFullBleed icon="error" tone="error" message={message} />;
  }
  if (hasSaveFailed) return <UnsavedScriptsBanner isFullBleed />;
  if (wordLimit === null) return null;
  return (
    <Banner
      isFullBleed
      icon="lock"
      message={
        wordLimit.isInNote
          ? t('prompter.limit.notesMessage', { wordCount: NOTE_WORD_LIMIT })
          : t('editor.freeLimit', { wordNumber: FREE_LIMITS.prompterWordCount })
      }
      action={{ label: t('common.getPro'), onPress: openPaywall }}
    />
  );
}
