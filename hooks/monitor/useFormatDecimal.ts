import { useCallback } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import type { FormatDecimal } from '@/services/controls/controlReadings';

export function useFormatDecimal(): FormatDecimal {
  const { formatNumber } = useFormatters();
  return useCallback(
    (value, fractionDigits) =>
      formatNumber(value, { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits }),
    [formatNumber],
  );
}
