import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MARK_NAME_KEYS } from '@/hooks/scripts/useBodyEditing';
import { useColors } from '@/hooks/useColors';
import { MARK_KINDS, type MarkKind } from '@/services/scriptText/markEdits';
import { spacing } from '@/styles/designTokens';

const MARK_ICONS: Record<MarkKind, IconName> = { heading: 'tag', cue: 'data-array', emphasis: 'format-bold' };

interface MarkButtonsProps {
  hasLabels: boolean;
  onToggleMark(kind: MarkKind): void;
}

export function MarkButtons({ hasLabels, onToggleMark }: MarkButtonsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const actions = MARK_KINDS.map((kind) => ({
    icon: MARK_ICONS[kind],
    label: t(MARK_NAME_KEYS[kind]),
    onPress: () => onToggleMark(kind),
  }));

  if (!hasLabels) {
    return (
      <View style={styles.iconRow}>
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} diameter={40} />
        ))}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      style={[styles.labeledRow, { borderColor: colors.outlineVariant }]}
      contentContainerStyle={styles.labeledButtons}
    >
      {actions.map((action) => (
        <Button key={action.icon} {...action} variant="text" color="onSurface" isCompact style={styles.button} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  iconRow: { flexDirection: 'row' },
  labeledRow: { borderBottomWidth: StyleSheet.hairlineWidth },
  labeledButtons: { flexGrow: 1, paddingHorizontal: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
