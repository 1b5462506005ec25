import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraRoleStore } from '@/hooks/useStores';
import type { PairingEvent } from '@/services/pairing/CameraHandshake';

/** Tells the camera phone's user who has paired with it, since anyone who sees its code can. */
export function PairingBanners(): ReactElement[] {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const events = useCameraRoleStore((cameraRole) => cameraRole.pairingEvents);

  function describeEvent(event: PairingEvent): BannerProps {
    switch (event.kind) {
      case 'paired':
        return { icon: 'link', tone: 'success', message: t('session.pairing.paired', { name: event.name }) };
      case 'pairedAgain':
        return { icon: 'link', tone: 'caution', message: t('session.pairing.pairedAgain', { name: event.name }) };
      case 'otherVersion':
        return { icon: 'system-update', tone: 'caution', message: t('session.pairing.otherVersion') };
    }
  }

  return events.map((event, index) => (
    <Banner key={index} {...describeEvent(event)} onDismiss={() => cameraController.dismissPairingEvent(event)} />
  ));
}
