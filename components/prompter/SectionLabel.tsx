import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSectionLabel } from '@/hooks/prompter/useSectionLabel';
import { SECTION_LABEL_HEIGHT, spacing } from '@/styles/designTokens';

/** "2 OF 5 · KEY LIGHT". It renders nothing for a script without headings. */
export function SectionLabel(): ReactElement | null {
  const label = useSectionLabel();
  if (label === null) return null;

  return (
    <View style={styles.row}>
      <AppText testID="section-label" variant="label" color="primary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: SECTION_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  label: { maxWidth: '100%', fontSize: 13, textTransform: 'uppercase' },
});
