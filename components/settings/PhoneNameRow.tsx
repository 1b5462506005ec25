import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { TextInputDialog } from '@/components/ui/TextInputDialog';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import { deviceNameSchema, MAX_DEVICE_NAME_LENGTH } from '@/services/protocol/deviceIdentity';

export function PhoneNameRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const deviceName = usePrefsStore((prefs) => prefs.device.name);
  const [isEditing, setIsEditing] = useState(false);

  function getErrorMessage(name: string): string | null {
    const { error } = deviceNameSchema.safeParse(name);
    if (error === undefined) return null;
    if (error.issues[0].code === 'too_small') return t('settings.phoneNameRequired');
    return t('settings.phoneNameTooLong', { maxLength: MAX_DEVICE_NAME_LENGTH });
  }

  return (
    <>
      <ListRow icon="badge" title={t('settings.phoneName')} value={deviceName} onPress={() => setIsEditing(true)} />
      <TextInputDialog
        isOpen={isEditing}
        title={t('settings.phoneName')}
        label={t('settings.phoneNameLabel')}
        initialValue={deviceName}
        getErrorMessage={getErrorMessage}
        onSubmit={(name) => void preferences.updateSection('device', { name })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
