import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatKeyName } from '@/components/remote/formatKeyName';
import { KeyCaps } from '@/components/remote/KeyCaps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useActionKeys } from '@/hooks/remote/useActionKeys';
import type { KeyPress } from '@/hooks/remote/useRemoteSetup';
import type { RemoteAction } from '@/services/remote/remoteActions';
import { spacing } from '@/styles/designTokens';

interface LearnKeyDialogProps {
  action: RemoteAction;
  lastPress: KeyPress | null;
  onClear(): void;
  /** Null while there is nothing to undo. */
  onUndo: (() => void) | null;
  onClose(): void;
}

/** Stays open after a press, because some buttons send a second key on their next press. */
export function LearnKeyDialog({ action, lastPress, onClear, onUndo, onClose }: LearnKeyDialogProps): ReactElement {
  const { t } = useTranslation();
  const hasKeys = useActionKeys(action).length > 0;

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
      <View style={styles.buttons}>
        {hasKeys && <Button variant="outlined" isCompact label={t('remote.clear')} onPress={onClear} />}
        {onUndo && <Button variant="outlined" isCompact label={t('scripts.undo')} onPress={onUndo} />}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
