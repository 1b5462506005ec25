import { useTranslation } from 'react-i18next';

import { TRANSPORT_LABEL_KEYS } from '@/components/session/transports';
import { useFormatters } from '@/hooks/useFormatters';
import { usePairedDevicesStore } from '@/hooks/useStores';
import type { PairedDevice } from '@/services/pairing/pairedDevicesStore';

/** Returns the line under a paired phone's name. A reinstalled phone is a new pair, so rows of one name say more. */
export function usePairDetails(): (device: PairedDevice) => string {
  const { t } = useTranslation();
  const { formatRelativeDay, joinDetails } = useFormatters();
  const devices = usePairedDevicesStore((pairedDevices) => pairedDevices.devices);

  return (device) => {
    const transport = t(TRANSPORT_LABEL_KEYS[device.lastTransport]);
    const day = formatRelativeDay(device.lastSeen);
    const sameNameDevices = devices.filter(({ name }) => name === device.name);
    if (sameNameDevices.length < 2) return joinDetails([transport, day]);
    const age = sameNameDevices[0].id === device.id ? t('session.pairing.latest') : t('session.pairing.older');
    return joinDetails([age, day, t('format.timeOfDay', { date: new Date(device.lastSeen) })]);
  };
}
