import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatKeyName } from '@/components/remote/formatKeyName';
import { KeyCaps } from '@/components/remote/KeyCaps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { KeyPress } from '@/hooks/remote/useRemoteSetup';
import { usePrefsStore } from '@/hooks/useStores';
import { listActionKeys } from '@/services/remote/keyBindings';
import type { RemoteAction } from '@/services/remote/remoteActions';

interface LearnKeyDialogProps {
  action: RemoteAction;
  lastPress: KeyPress | null;
  onClear(): void;
  onClose(): void;
}

/** Stays open after a press, because some buttons send a second key on their next press. */
export function LearnKeyDialog({ action, lastPress, onClear, onClose }: LearnKeyDialogProps): ReactElement {
  const { t } = useTranslation();
  const hasKeys = usePrefsStore((prefs) => listActionKeys(action, prefs.remote.learnedKeys).length > 0);

  function describePress({ keyCode, action: formerAction }: KeyPress): string {
    const key = formatKeyName(t, keyCode);
    if (!formerAction || formerAction === action) return t('remote.learned', { key });
    return t('remote.reassigned', { key, action: t(formerAction.labelKey) });
  }

  return (
    <Dialog isOpen title={t(action.labelKey)} cancelLabel={t('common.done')} onClose={onClose}>
      {lastPress ? (
        <Banner tone="success" icon="check-circle" message={describePress(lastPress)} />
      ) : (
        <Banner tone="neutral" icon="settings-remote" message={t('remote.pressButton')} />
      )}
      <KeyCaps action={action} />
      {hasKeys && (
        <Button variant="outlined" isCompact label={t('remote.clear')} onPress={onClear} style={styles.clear} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  clear: { alignSelf: 'flex-start' },
});
