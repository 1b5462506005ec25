import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import type { SectionSummary } from '@/services/roughCut/summarizeCut';
import { getTextDirection } from '@/services/scripts/textDirection';
import { getSpokenText } from '@/services/scriptText/parseScript';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import { spacing } from '@/styles/designTokens';

/** Enough to fill the excerpt's lines on a tablet. */
const MAX_SENTENCE_COUNT = 20;

interface UnfilmedSentencesProps {
  index: ScriptIndex;
  section: SectionSummary;
}

export function UnfilmedSentences({ index: { parsed }, section }: UnfilmedSentencesProps): ReactElement {
  const { t } = useTranslation();
  const excerpt = section.unfilmedIndices
    .slice(0, MAX_SENTENCE_COUNT)
    .map((sentenceIndex) => getSpokenText(parsed, parsed.sentences[sentenceIndex]))
    .join(' ');

  return (
    <View style={styles.container}>
      {section.options.length > 0 && (
        <AppText variant="label" color="caution">
          {t('roughCut.notFilmed')}
        </AppText>
      )}
      <DirectionView direction={getTextDirection(excerpt)}>
        <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={3}>
          {excerpt}
        </AppText>
      </DirectionView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingStart: 52, paddingEnd: spacing.lg, paddingBottom: spacing.sm },
});
