import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useScriptStats } from '@/hooks/scripts/useScriptStats';
import { useFormatters } from '@/hooks/useFormatters';
import type { Script } from '@/services/scripts/Script';

/** Keeps the line's height until the count is ready. */
const NO_BREAK_SPACE = '\u00A0';

/** "276 words · 1:58" */
export function ScriptStats({ script }: { script: Script }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const stats = useScriptStats(script);

  return (
    <AppText variant="label" color="primary">
      {stats ? joinDetails([t('scripts.wordCount', { count: stats.wordCount }), stats.readingTime]) : NO_BREAK_SPACE}
    </AppText>
  );
}
