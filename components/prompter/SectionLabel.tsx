import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrompterStore } from '@/hooks/useStores';
import { getSectionIndex, hasHeadings } from '@/services/prompter/prompterStore';
import { SECTION_LABEL_HEIGHT, spacing } from '@/styles/designTokens';

/** "2 OF 5 · KEY LIGHT". It renders nothing for a script without headings. */
export function SectionLabel(): ReactElement | null {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const sections = usePrompterStore((state) => (hasHeadings(state) ? state.script?.parsed.sections : undefined));
  const sectionIndex = usePrompterStore(getSectionIndex);
  if (sections === undefined) return null;

  const { title } = sections[sectionIndex];
  const position = t('prompter.sections.position', { sectionNumber: sectionIndex + 1, sectionCount: sections.length });
  return (
    <View style={styles.row}>
      <AppText testID="section-label" variant="label" color="primary" numberOfLines={1} style={styles.label}>
        {joinDetails([sections.length > 1 ? position : '', title].filter((part) => part !== ''))}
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
