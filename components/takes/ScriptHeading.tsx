import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoughCutButton } from '@/components/roughCut/RoughCutButton';
import { ScriptTitle } from '@/components/ui/ScriptTitle';
import { useCameraStore, useScriptsStore } from '@/hooks/useStores';
import { isRecorderBusy } from '@/services/session/cameraStore';
import { darkColors, spacing } from '@/styles/designTokens';

interface ScriptHeadingProps {
  /** Null above takes that were filmed without a script. */
  scriptId: string | null;
  onStartFilming(): void;
}

/** Names the script of the takes below it, and opens its rough cut while the camera phone's Pro applies. */
export function ScriptHeading({ scriptId, onStartFilming }: ScriptHeadingProps): ReactElement {
  const { t } = useTranslation();
  const script = useScriptsStore(({ scripts }) => scripts.find(({ id }) => id === scriptId));
  // The rough cut's sheet would cover Stop.
  const isBusyRecording = useCameraStore(isRecorderBusy);

  return (
    <View style={styles.row}>
      <View accessible role="heading" style={styles.title}>
        <ScriptTitle title={script?.title ?? t('takes.withoutScript')} variant="labelLarge" color="onSurfaceVariant" />
      </View>
      {script && !isBusyRecording && <RoughCutButton hasLabel script={script} onStartFilming={onStartFilming} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: darkColors.outlineVariant,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
