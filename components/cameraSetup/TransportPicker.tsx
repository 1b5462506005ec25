import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TRANSPORT_ICONS, TRANSPORT_LABEL_KEYS } from '@/components/session/transports';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectionStore } from '@/hooks/useStores';
import { TRANSPORTS, type Transport } from '@/services/protocol/transports';

export function TransportPicker(): ReactElement {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const selectedTransport = useConnectionStore((connection) => connection.transport);
  const isLargeText = useIsLargeText();
  const options = TRANSPORTS.map((transport) => ({
    value: transport,
    label: t(TRANSPORT_LABEL_KEYS[transport]),
    icon: isLargeText ? undefined : TRANSPORT_ICONS[transport],
  }));

  function selectTransport(transport: Transport): void {
    if (transport !== selectedTransport) void cameraController.selectTransport(transport);
  }

  return (
    <SegmentedControl
      label={t('cameraSetup.transportLabel')}
      options={options}
      value={selectedTransport}
      onChange={selectTransport}
    />
  );
}
