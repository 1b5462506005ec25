import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ScriptImport } from '@/hooks/scripts/useScriptImport';
import { spacing } from '@/styles/designTokens';

export function ImportButtons({ scriptImport }: { scriptImport: ScriptImport }): ReactElement {
  const { t } = useTranslation();
  const { isImporting, pickFiles, pasteText } = scriptImport;

  return (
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
