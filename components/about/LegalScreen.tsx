import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEGAL_DOCUMENTS } from '@/components/about/legalDocuments';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useColors } from '@/hooks/useColors';
import { useGoBack } from '@/hooks/useGoBack';
import { radius, spacing } from '@/styles/designTokens';

export function LegalScreen({ documentName }: { documentName: keyof typeof LEGAL_DOCUMENTS }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const goBack = useGoBack();
  const { titleKey, sections } = LEGAL_DOCUMENTS[documentName];

  return (
    <Screen isScrollable header={<ScreenHeader title={t(titleKey)} onBack={goBack} />} contentStyle={styles.content}>
      {sections.map((section) => (
        <View key={section.titleKey} style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
          <View style={styles.heading}>
            <Icon name={section.icon} size={22} color={colors.primary} />
            <AppText role="heading" variant="subtitle" style={styles.title}>
              {t(section.titleKey)}
            </AppText>
          </View>
          <AppText variant="bodySmall" color="onSurfaceVariant" selectable>
            {t(section.bodyKey)}
          </AppText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
