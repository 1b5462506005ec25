import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import type { VideoEditor } from '@/services/preferences/preferenceSchemas';
import { spacing } from '@/styles/designTokens';

const EDITOR_OPTIONS: { value: VideoEditor; label: string }[] = [
  { value: 'resolve', label: 'Resolve' },
  { value: 'premiere', label: 'Premiere' },
  { value: 'finalCut', label: 'Final Cut' },
];

/** The video editor that the timeline is written for. */
export function EditorChoice(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const editor = usePrefsStore((prefs) => prefs.app.videoEditor);

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="labelLarge" color="primary" style={styles.heading}>
        {t('roughCut.editor')}
      </AppText>
      <SegmentedControl
        label={t('roughCut.editor')}
        options={EDITOR_OPTIONS}
        value={editor}
        onChange={(videoEditor) => void preferences.updateSection('app', { videoEditor })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
});
