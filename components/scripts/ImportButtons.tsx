import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImportRefusalList } from '@/components/scripts/ImportRefusalList';
import { Button } from '@/components/ui/Button';
import { useScriptImport } from '@/hooks/scripts/useScriptImport';
import type { ImportResult } from '@/services/scripts/ScriptImporter';
import { spacing } from '@/styles/designTokens';

/** Import and Paste for a live screen. Refusals show in place, because a dialog would cover Stop. */
export function ImportButtons({ onResult }: { onResult(result: ImportResult): void }): ReactElement {
  const { t } = useTranslation();
  const { isImporting, failure, pickFiles, pasteText } = useScriptImport(onResult);

  return (
    <>
      <View style={styles.row}>
        <Button
          variant="text"
          icon="file-open"
          label={t('scripts.import')}
          isBusy={isImporting}
          onPress={() => pickFiles('script')}
          style={styles.button}
        />
        <Button
          variant="text"
          icon="content-paste"
          label={t('scripts.paste')}
          isDisabled={isImporting}
          onPress={pasteText}
          style={styles.button}
        />
      </View>
      {failure && <ImportRefusalList refusals={failure.result.refusals} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
