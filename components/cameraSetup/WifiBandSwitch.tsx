import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Switch } from '@/components/ui/Switch';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectionStore, usePrefsStore } from '@/hooks/useStores';

/** For a monitor that has no 5 GHz radio, and so cannot see the usual Wi-Fi Direct group. */
export function WifiBandSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const { platform, preferences } = useRuntime();
  const transport = useConnectionStore((connection) => connection.transport);
  const band = usePrefsStore((prefs) => prefs.app.directWifiBand);
  if (transport !== 'direct' || platform.directWifi.hostingMethod !== 'group') return null;

  const title = t('cameraSetup.lowBand.title');
  const selectBand = (usesLowBand: boolean): void =>
    void preferences.updateSection('app', { directWifiBand: usesLowBand ? '2.4GHz' : '5GHz' });
  return (
    <ListSection>
      <ListRow
        title={title}
        subtitle={t('cameraSetup.lowBand.message')}
        trailing={<Switch label={title} value={band === '2.4GHz'} onChange={selectBand} />}
      />
    </ListSection>
  );
}
