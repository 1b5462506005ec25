import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/styles/designTokens';

const BENEFITS = [
  { icon: 'all-inclusive', labelKey: 'paywall.benefits.unlimited' },
  { icon: 'tune', labelKey: 'paywall.benefits.controls' },
  { icon: 'join-inner', labelKey: 'paywall.benefits.looks' },
  { icon: 'layers', labelKey: 'paywall.benefits.tools' },
  { icon: 'subject', labelKey: 'paywall.benefits.teleprompter' },
  { icon: 'movie', labelKey: 'paywall.benefits.roughCut' },
  { icon: '4k', labelKey: 'paywall.benefits.quality' },
] as const satisfies { icon: IconName; labelKey: ParseKeys }[];

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen() || isLargeText;

  return (
    <View role="list" style={[styles.list, isCompact && styles.compactList]}>
      {BENEFITS.map(({ icon, labelKey }) => (
        <View key={labelKey} role="listitem" style={styles.benefit}>
          <Icon name={icon} size={isCompact ? 20 : 24} color={colors.primary} />
          <AppText variant={isCompact ? 'bodySmall' : 'body'} style={styles.label}>
            {t(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  compactList: { gap: 2, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
