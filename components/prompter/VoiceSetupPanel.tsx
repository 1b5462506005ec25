import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpokenLanguagePicker } from '@/components/prompter/SpokenLanguagePicker';
import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { useOpenSettingsAction } from '@/hooks/useOpenSettingsAction';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore } from '@/hooks/useStores';
import { getLanguageName, matchLanguageCode } from '@/services/i18n/languages';
import { getScriptLanguageCode } from '@/services/prompter/prompterStore';
import type { VoiceAvailability } from '@/services/speech/voiceAvailability';

const SETUP_MESSAGES = {
  checking: { messageKey: 'prompter.voice.setup.checking', icon: null },
  checkFailed: { messageKey: 'prompter.voice.setup.checkFailed', icon: 'error-outline' },
  permissionNeeded: { messageKey: 'prompter.voice.setup.permissionNeeded', icon: 'mic' },
  permissionDenied: { messageKey: 'prompter.voice.setup.permissionDenied', icon: 'mic-off' },
  languageNotInstalled: { messageKey: 'prompter.voice.setup.languageNotInstalled', icon: 'translate' },
  languageUnsupported: { messageKey: 'prompter.voice.setup.languageUnsupported', icon: 'translate' },
  downloadable: { messageKey: 'prompter.voice.setup.downloadable', icon: 'download' },
  downloading: { messageKey: 'prompter.voice.setup.downloading', icon: null },
  downloadFailed: { messageKey: 'prompter.voice.setup.downloadFailed', icon: 'cloud-off' },
} as const;

function useSetupAction(availability: VoiceAvailability): Action | undefined {
  const { t } = useTranslation();
  const { voiceSetup } = useRuntime().prompterController;
  const openSettings = useOpenSettingsAction();

  switch (availability.status) {
    case 'checkFailed':
      return { label: t('common.retry'), onPress: () => voiceSetup.restartCheck() };
    case 'permissionNeeded':
      return { label: t('prompter.voice.allow'), onPress: () => voiceSetup.requestPermission() };
    case 'permissionDenied':
      return openSettings;
    case 'downloadable':
      return { label: t('prompter.voice.download'), onPress: () => voiceSetup.downloadLocale(availability.locale) };
    // Android does not report a download that the user declined, so one in progress can be requested again.
    case 'downloading':
    case 'downloadFailed':
      return { label: t('common.retry'), onPress: () => voiceSetup.downloadLocale(availability.locale) };
    default:
      return undefined;
  }
}

/** What Follow my voice still needs, with the action that provides it. */
function SetupBanner({ language }: { language: string }): ReactElement | null {
  const { t } = useTranslation();
  const availability = usePrompterStore((state) => state.voiceAvailability);
  const action = useSetupAction(availability);
  if (availability.status === 'ready' || availability.status === 'unsupported') return null;

  const { messageKey, icon } = SETUP_MESSAGES[availability.status];
  const message = t(messageKey, { language });
  if (icon === null)
    return <Banner tone="neutral" leading={<Spinner size="small" />} message={message} action={action} />;
  return <Banner icon={icon} message={message} action={action} />;
}

export function VoiceSetupPanel(): ReactElement {
  const { i18n } = useTranslation();
  const languageCode = usePrompterStore(getScriptLanguageCode) ?? matchLanguageCode([i18n.language]);

  return (
    <>
      <SetupBanner language={getLanguageName(languageCode)} />
      <SpokenLanguagePicker languageCode={languageCode} />
    </>
  );
}
