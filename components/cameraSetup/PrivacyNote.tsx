import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { spacing } from '@/styles/designTokens';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.note}>
      <Icon name="lock" size={16} color={colors.onSurfaceVariant} />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t('cameraSetup.privacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
