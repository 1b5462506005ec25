import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useRuntime } from '@/hooks/useRuntime';
import type { PairedDevice } from '@/services/pairing/pairedDevicesStore';

interface ForgetPhoneDialogProps {
  device: PairedDevice;
  onClose(): void;
}

export function ForgetPhoneDialog({ device, onClose }: ForgetPhoneDialogProps): ReactElement {
  const { t } = useTranslation();
  const { pairedDevices, platform } = useRuntime();
  const [status, setStatus] = useState<'confirming' | 'forgetting' | 'failed'>('confirming');

  async function forgetDevice(): Promise<void> {
    setStatus('forgetting');
    try {
      await pairedDevices.forgetDevice(device.id);
      onClose();
    } catch (error) {
      platform.logError('pairedDevices.forgetDevice', error);
      setStatus('failed');
    }
  }

  return (
    <Dialog
      isOpen
      title={t('settings.forgetDialog.title', { name: device.name })}
      message={t('settings.forgetDialog.message')}
      confirmAction={{
        label: t('settings.forget'),
        isDestructive: true,
        isBusy: status === 'forgetting',
        onPress: () => void forgetDevice(),
      }}
      onClose={onClose}
    >
      {status === 'failed' && (
        <Banner icon="error" tone="error" message={t('settings.forgetFailed', { name: device.name })} />
      )}
    </Dialog>
  );
}
