import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImportRefusalDialog } from '@/components/scripts/ImportRefusalDialog';
import { getImportNotice, ScriptSnackbar, type ScriptNotice } from '@/components/scripts/ScriptSnackbar';
import { useScriptImport } from '@/hooks/scripts/useScriptImport';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/styles/designTokens';

/** Keeps the notice clear of the editor's toolbar. */
const NOTICE_OFFSET = 96;

/** Imports what another app shares or opens with Viewpair, on any screen, and opens the first script. */
export function ReceivedScriptImport(): ReactElement {
  const { documents } = useRuntime().platform;
  const insets = useSafeAreaInsets();
  const [notice, setNotice] = useState<ScriptNotice | null>(null);
  const { failure, importSource, dismissFailure } = useScriptImport((result) => {
    if (result.scriptIds.length > 0) router.push(`/script/${result.scriptIds[0]}`);
    setNotice(getImportNotice(result));
  });
  const handleSource = useEffectEvent(importSource);

  useEffect(() => documents.onSourceReceived((getSource) => handleSource(getSource)), [documents]);

  return (
    <View style={[styles.overlay, { bottom: insets.bottom + NOTICE_OFFSET }]}>
      {notice && <ScriptSnackbar notice={notice} onTimeout={() => setNotice(null)} />}
      {failure && <ImportRefusalDialog failure={failure} onClose={dismissFailure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: spacing.lg, end: spacing.lg, pointerEvents: 'none' },
});
