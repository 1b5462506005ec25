import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/ListSection';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing } from '@/styles/designTokens';

const STEP_KEYS = ['home.howItWorks.camera', 'home.howItWorks.scan', 'home.howItWorks.record'] as const;

export function HowItWorks(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = useColors();

  return (
    <View style={styles.section}>
      <ListSection title={t('home.howItWorks.title')}>
        <View style={styles.steps}>
          {STEP_KEYS.map((stepKey, index) => (
            <View key={stepKey} accessible style={styles.step}>
              <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
                <AppText variant="label" weight="bold" color="onPrimaryContainer" allowFontScaling={false}>
                  {formatNumber(index + 1)}
                </AppText>
              </View>
              <AppText variant="bodySmall" style={styles.text}>
                {t(stepKey)}
              </AppText>
            </View>
          ))}
        </View>
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  steps: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  text: { flex: 1 },
});
