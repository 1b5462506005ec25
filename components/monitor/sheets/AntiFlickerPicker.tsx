import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionedSegments } from '@/components/monitor/sheets/CaptionedSegments';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { MAINS_FREQUENCIES_HZ, type MainsHz } from '@/services/protocol/cameraSettings';

const AUTOMATIC = 'auto';

/** The automatic option names the frequency of the camera phone's region. */
export function AntiFlickerPicker(): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { monitorController } = useRuntime();
  const mainsHz = useCameraStore((camera) => camera.settings.mainsHz);
  const regionMainsHz = useCameraStore((camera) => camera.capabilities?.regionMainsHz);

  const formatHertz = (hertz: MainsHz): string => t('format.hertz', { hertz });
  const autoLabel = t('monitor.controls.auto');

  return (
    <CaptionedSegments<MainsHz | typeof AUTOMATIC>
      label={t('settings.antiFlicker')}
      options={[
        { value: AUTOMATIC, label: regionMainsHz ? joinDetails([autoLabel, formatHertz(regionMainsHz)]) : autoLabel },
        ...MAINS_FREQUENCIES_HZ.map((value) => ({ value, label: formatHertz(value) })),
      ]}
      value={mainsHz ?? AUTOMATIC}
      onChange={(value) => monitorController.changeSettings({ mainsHz: value === AUTOMATIC ? null : value })}
    />
  );
}
