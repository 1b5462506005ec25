import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KeyCaps } from '@/components/remote/KeyCaps';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import type { RemoteAction } from '@/services/remote/remoteActions';
import { spacing } from '@/styles/designTokens';

const MAX_KEY_COUNT = 3;

export function RemoteActionRow({ action, onPress }: { action: RemoteAction; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      <Icon name={action.icon} color={colors.onSurfaceVariant} />
      <View style={styles.texts}>
        <AppText>{t(action.labelKey)}</AppText>
        <KeyCaps action={action} maxCount={MAX_KEY_COUNT} />
      </View>
      <Icon name="chevron-right" color={colors.outline} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
