import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDeferredResult } from '@/hooks/scripts/useDeferredResult';
import { useScriptTakes } from '@/hooks/takes/useScriptTakes';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { Script } from '@/services/scripts/Script';
import type { Take } from '@/services/takes/Take';
import { getFilmedFraction } from '@/services/takes/takeCoverage';
import { radius, spacing } from '@/styles/designTokens';

function ProgressRow({ script, takes }: { script: Script; takes: Take[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatPercent, joinDetails } = useFormatters();
  const fraction = useDeferredResult(useCallback(() => getFilmedFraction(script, takes), [script, takes]));

  // Rounded down, so that 100% means every sentence.
  const percent = Math.floor(100 * (fraction ?? 0));
  const fillColor = percent === 100 ? colors.success : colors.primary;
  return (
    <View style={[styles.row, fraction === null && styles.hidden]}>
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor }]} />
      </View>
      <AppText variant="label" color="onSurfaceVariant" style={styles.text}>
        {joinDetails([
          t('takes.filmed', { percent: formatPercent(percent) }),
          t('takes.count', { count: takes.length }),
        ])}
      </AppText>
    </View>
  );
}

/** "80% filmed · 11 takes", with a bar. It renders nothing for a script without takes. */
export function FilmedProgress({ script }: { script: Script }): ReactElement | null {
  const takes = useScriptTakes(script.id);
  return takes.length === 0 ? null : <ProgressRow script={script} takes={takes} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  track: { flexGrow: 1, width: 16, maxWidth: 56, height: 4, overflow: 'hidden', borderRadius: radius.full },
  fill: { flex: 1, borderRadius: radius.full },
  hidden: { opacity: 0 },
  text: { flexShrink: 1 },
});
