import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProBadge } from '@/components/ui/ProBadge';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useRoughCutExport } from '@/hooks/takes/useRoughCutExport';
import { useIsPro } from '@/hooks/useIsPro';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';
import { spacing } from '@/styles/designTokens';

interface ExportButtonsProps {
  index: ScriptIndex;
  takes: Take[];
  hasCut: boolean;
}

/** The rough cut needs Pro, and the take list alone is free. */
export function ExportButtons({ index, takes, hasCut }: ExportButtonsProps): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const isLocked = isFeatureLocked('roughCut', useIsPro());
  const { pendingKind, hasFailed, startExport } = useRoughCutExport(index, takes);

  return (
    <View style={styles.container}>
      {!hasCut && <Banner tone="neutral" icon="info-outline" message={t('roughCut.noReadings')} />}
      {hasFailed && <Banner tone="error" icon="error" message={t('scripts.shareFailed')} />}
      {hasCut && isLocked && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('roughCut.proOnCamera')}
        </AppText>
      )}
      <View>
        {hasCut && (
          <Button
            icon="ios-share"
            label={t('roughCut.send')}
            accessibilityLabel={isLocked ? t('common.proFeature', { label: t('roughCut.send') }) : undefined}
            isBusy={pendingKind === 'roughCut'}
            onPress={isLocked ? openPaywall : () => startExport('roughCut')}
          />
        )}
        {hasCut && isLocked && <ProBadge style={styles.badge} />}
        <Button
          variant="text"
          isCompact
          label={t('roughCut.shareTakeList')}
          isBusy={pendingKind === 'takeList'}
          onPress={() => startExport('takeList')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.md },
  badge: { position: 'absolute', top: -6, end: spacing.md },
});
