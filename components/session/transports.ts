import type { ParseKeys } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { Transport } from '@/services/protocol/transports';

export const TRANSPORT_LABEL_KEYS = {
  wifi: 'session.transport.wifi',
  direct: 'session.transport.direct',
  usb: 'session.transport.usb',
} as const satisfies Record<Transport, ParseKeys>;

export const TRANSPORT_ICONS: Record<Transport, IconName> = { wifi: 'wifi', direct: 'wifi-tethering', usb: 'usb' };
