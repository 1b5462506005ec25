import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { MAINS_FREQUENCIES_HZ, type MainsHz } from '@/services/protocol/cameraSettings';

/** The automatic option, which is null, names the frequency of the camera phone's region. */
export function useAntiFlickerOptions(regionMainsHz: MainsHz | null): { value: MainsHz | null; label: string }[] {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const formatHertz = (hertz: MainsHz): string => t('format.hertz', { hertz });
  const autoLabel = t('monitor.controls.auto');

  return [
    { value: null, label: regionMainsHz === null ? autoLabel : joinDetails([autoLabel, formatHertz(regionMainsHz)]) },
    ...MAINS_FREQUENCIES_HZ.map((value) => ({ value, label: formatHertz(value) })),
  ];
}
