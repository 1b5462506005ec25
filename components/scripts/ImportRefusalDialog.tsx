import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import type { ImportRefusal } from '@/hooks/scripts/useScriptImport';
import { useColors } from '@/hooks/useColors';
import { MAX_FILE_MB } from '@/services/scripts/fileSizeLimit';
import { MAX_BODY_LENGTH } from '@/services/scripts/Script';
import { radius, spacing } from '@/styles/designTokens';

const MESSAGE_KEYS = {
  empty: 'scripts.refused.empty',
  tooLong: 'scripts.refused.tooLong',
  tooLarge: 'scripts.refused.tooLarge',
  undecodable: 'scripts.refused.undecodable',
  damaged: 'scripts.refused.damaged',
  legacyWord: 'scripts.refused.legacyWord',
  unsupportedType: 'scripts.refused.unsupportedType',
  notBackup: 'scripts.refused.notBackup',
  newerBackup: 'scripts.refused.newerBackup',
  unreadable: 'scripts.refused.unreadable',
} as const satisfies Record<ImportRefusal['reason'], string>;

interface ImportRefusalDialogProps {
  refusal: ImportRefusal;
  onChooseAnother(): void;
  onClose(): void;
}

export function ImportRefusalDialog({ refusal, onChooseAnother, onClose }: ImportRefusalDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Dialog
      isOpen
      title={t('scripts.refused.title')}
      confirmAction={{ label: t('scripts.refused.chooseAnother'), onPress: onChooseAnother }}
      cancelLabel={t('common.close')}
      onClose={onClose}
    >
      {refusal.fileName !== undefined && (
        <View style={[styles.file, { backgroundColor: colors.surfaceContainerHighest }]}>
          <Icon name="insert-drive-file" size={24} color={colors.onSurfaceVariant} />
          <AppText variant="labelLarge" style={styles.fileName}>
            {refusal.fileName}
          </AppText>
        </View>
      )}
      <AppText color="onSurfaceVariant">
        {t(MESSAGE_KEYS[refusal.reason], { maxLength: MAX_BODY_LENGTH, maxMb: MAX_FILE_MB })}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  fileName: { flex: 1 },
});
