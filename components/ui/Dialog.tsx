import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppModal } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { Button, type Action } from '@/components/ui/Button';
import { ModalTitle } from '@/components/ui/ModalTitle';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/styles/designTokens';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Its `onPress` is responsible for closing the dialog. */
  confirmAction?: Action;
  cancelLabel?: string;
  /** Called for the cancel button, the backdrop and Android's Back. */
  onClose(): void;
  isBackdropDisabled?: boolean;
  /** Of the card. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  title,
  message,
  confirmAction,
  cancelLabel,
  onClose,
  isBackdropDisabled,
  style,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (!isOpen) return null;
  const defaultCancelLabel = confirmAction ? t('common.cancel') : t('common.close');

  return (
    <AppModal label={title} placement="center" onClose={onClose} isBackdropDisabled={isBackdropDisabled}>
      <View style={[styles.card, { backgroundColor: colors.surfaceContainer }, style]}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <ModalTitle variant="title">{title}</ModalTitle>
          {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant="text"
            isCompact
            label={cancelLabel ?? defaultCancelLabel}
            onPress={onClose}
            style={styles.action}
          />
          {confirmAction && <Button {...confirmAction} isCompact style={styles.action} />}
        </View>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: radius.sheet },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  action: { flexShrink: 1 },
});
