import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { useSectionLabel } from '@/hooks/prompter/useSectionLabel';
import { useSpeedLabel } from '@/hooks/prompter/useSpeedLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrompterStore } from '@/hooks/useStores';
import { getSentenceIndex, isAtScriptEnd, type PrompterState } from '@/services/prompter/prompterStore';
import { getTextDirection } from '@/services/scripts/textDirection';
import { getSpokenText } from '@/services/scriptText/parseScript';
import { spacing } from '@/styles/designTokens';

/** The sentence at which Record starts the script. Null at its end. */
function getNextSentence(state: PrompterState): string | null {
  const { script } = state;
  if (script === null || isAtScriptEnd(state)) return null;
  const { start, end } = script.parsed.sentences[getSentenceIndex(state)] ?? state.layout.lines[state.lineIndex];
  // A free session's text can end inside the sentence.
  return getSpokenText(script.parsed, { start, end: Math.min(end, script.text.length) });
}

/** The bottom line between takes in the glass: where the script stands, its speed, and what to say next. */
export function NextLine({ maxLineCount }: { maxLineCount: number }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const sentence = usePrompterStore(getNextSentence);
  const sectionLabel = useSectionLabel();
  const speedLabel = useSpeedLabel();
  const text = sentence ?? t('prompter.end');
  const details = [t('monitor.glass.next'), sectionLabel, speedLabel];

  return (
    <View style={styles.line}>
      {sentence !== null && (
        <AppText variant="labelLarge" color="primary" isCentered numberOfLines={2} style={styles.heading}>
          {joinDetails(details.filter((detail) => detail !== null))}
        </AppText>
      )}
      <DirectionView direction={getTextDirection(text)}>
        <AppText variant="headline" weight="semibold" isCentered numberOfLines={maxLineCount}>
          {text}
        </AppText>
      </DirectionView>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, pointerEvents: 'none' },
  heading: { textTransform: 'uppercase' },
});
