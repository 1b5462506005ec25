import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatKeyName } from '@/components/remote/formatKeyName';
import { LearnKeyDialog } from '@/components/remote/LearnKeyDialog';
import { RemoteActionRow } from '@/components/remote/RemoteActionRow';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Snackbar } from '@/components/ui/Snackbar';
import { useRemoteSetup, type KeyPress } from '@/hooks/remote/useRemoteSetup';
import { useFormatters } from '@/hooks/useFormatters';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import { REMOTE_ACTIONS } from '@/services/remote/remoteActions';
import { spacing } from '@/styles/designTokens';

const SECTIONS = [
  { group: 'monitor', titleKey: 'settings.recording' },
  { group: 'script', titleKey: 'monitor.teleprompter' },
] as const;

/** The teleprompter's options link here, so this screen can open during a recording. */
export function RemoteSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const goBack = useGoBack();
  const isIphone = useRuntime().platform.deviceInfo.platform === 'ios';
  const hasLearnedKeys = usePrefsStore((prefs) => Object.keys(prefs.remote.learnedKeys).length > 0);
  const { selectedAction, lastPress, selectAction, dismissPress, clearKeys, undoChanges, resetKeys } = useRemoteSetup();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function describePress({ keyCode, action }: KeyPress): string {
    const key = formatKeyName(t, keyCode);
    return action ? joinDetails([key, t(action.labelKey)]) : t('remote.unused', { key });
  }

  function confirmReset(): void {
    setIsConfirmingReset(false);
    resetKeys();
  }

  const footer = lastPress && !selectedAction && (
    <Snackbar
      icon="settings-remote"
      message={describePress(lastPress)}
      onTimeout={dismissPress}
      style={styles.snackbar}
    />
  );

  return (
    <>
      <Screen
        isScrollable
        header={<ScreenHeader title={t('remote.title')} onBack={goBack} />}
        footer={footer}
        contentStyle={styles.content}
      >
        <AppText color="onSurfaceVariant">{t('remote.instructions')}</AppText>
        <Banner
          tone="neutral"
          icon="bluetooth"
          message={isIphone ? t('remote.iphoneRemotes') : t('remote.androidRemotes')}
        />
        {SECTIONS.map(({ group, titleKey }) => (
          <ListSection key={group} title={t(titleKey)}>
            {REMOTE_ACTIONS.filter((action) => action.group === group).map((action) => (
              <RemoteActionRow key={action.id} action={action} onPress={() => selectAction(action)} />
            ))}
          </ListSection>
        ))}
        {hasLearnedKeys && (
          <Button
            variant="outlined"
            icon="restart-alt"
            label={t('remote.reset')}
            onPress={() => setIsConfirmingReset(true)}
          />
        )}
      </Screen>
      {selectedAction && (
        <LearnKeyDialog
          action={selectedAction}
          lastPress={lastPress}
          onClear={() => clearKeys(selectedAction)}
          onUndo={undoChanges}
          onClose={() => selectAction(null)}
        />
      )}
      <Dialog
        isOpen={isConfirmingReset}
        title={t('remote.resetTitle')}
        confirmAction={{ label: t('remote.reset'), isDestructive: true, onPress: confirmReset }}
        onClose={() => setIsConfirmingReset(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  snackbar: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
