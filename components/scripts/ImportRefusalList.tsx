import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { MAX_FILE_MB, MAX_PARAGRAPH_COUNT } from '@/services/documents/documentLimits';
import { MAX_BODY_LENGTH } from '@/services/scripts/Script';
import type { ImportRefusal } from '@/services/scripts/ScriptImporter';
import { radius, spacing } from '@/styles/designTokens';

const MESSAGE_KEYS = {
  empty: 'scripts.refused.empty',
  noText: 'scripts.refused.noText',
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

const LIMITS = { maxLength: MAX_BODY_LENGTH, maxParagraphCount: MAX_PARAGRAPH_COUNT, maxMb: MAX_FILE_MB };

/** One card for each refusal, with the file's name and what to do about it. */
export function ImportRefusalList({ refusals }: { refusals: ImportRefusal[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View role="alert" style={styles.list}>
      {refusals.map(({ fileName, reason }, index) => (
        <View key={index} style={[styles.card, { backgroundColor: colors.surfaceContainerHighest }]}>
          <Icon name="error-outline" size={20} color={colors.error} />
          <View style={styles.texts}>
            {fileName !== null && <AppText variant="labelLarge">{fileName}</AppText>}
            <AppText color="onSurfaceVariant">{t(MESSAGE_KEYS[reason], LIMITS)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.control },
  texts: { flex: 1, gap: spacing.xs },
});
