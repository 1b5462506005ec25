import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { useScriptsStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

const APPEARANCES = {
  saved: { icon: 'check', labelKey: 'editor.saved', color: 'onSurfaceVariant' },
  saving: { icon: 'sync', labelKey: 'editor.saving', color: 'onSurfaceVariant' },
  failed: { icon: 'error-outline', labelKey: 'editor.notSaved', color: 'error' },
} as const;

export function SaveStatus(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, labelKey, color } = APPEARANCES[useScriptsStore((state) => state.saveState)];

  return (
    <View style={styles.status}>
      <Icon name={icon} size={18} color={colors[color]} />
      <AppText variant="bodySmall" weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {t(labelKey)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
