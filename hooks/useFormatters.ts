import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useRuntime } from '@/hooks/useRuntime';
import { createFormatters, type Formatters } from '@/services/i18n/createFormatters';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { clock } = useRuntime().platform;
  const direction = useLayoutDirection();
  return useMemo(() => createFormatters(t, clock, direction), [t, clock, direction]);
}
