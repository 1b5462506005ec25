import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useTakeText } from '@/hooks/takes/useTakeText';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import type { SectionSummary, TakeOption } from '@/services/roughCut/summarizeCut';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

interface OptionRowProps {
  title: string;
  details: string;
  problems?: string[];
  isStarred?: boolean;
  isSelected: boolean;
  onPress(): void;
}

function OptionRow({ title, details, problems = [], isStarred, isSelected, onPress }: OptionRowProps): ReactElement {
  const colors = useColors();
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && { backgroundColor: colors.surfaceContainerHighest }]}
    >
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={20}
        color={isSelected ? colors.primary : colors.outline}
      />
      <View style={styles.texts}>
        <AppText variant="labelLarge">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {details}
        </AppText>
        {problems.map((problem) => (
          <AppText key={problem} variant="caption" color="caution">
            {problem}
          </AppText>
        ))}
      </View>
      {isStarred && <Icon name="star" size={20} color={colors.primary} />}
    </PressableSurface>
  );
}

/** Chooses the take that the rough cut uses for a section. An only take is no choice, so a later one can replace it. */
export function TakeOptions({ index, section }: { index: ScriptIndex; section: SectionSummary }): ReactElement {
  const { t } = useTranslation();
  const { takeLog } = useRuntime();
  const { joinDetails } = useFormatters();
  const { describeProblems, getDuration, getTitle } = useTakeText();
  const { sectionIndex, options } = section;
  const hasChoice = options.length > 1;
  const chosenIndex = hasChoice ? options.findIndex(({ isChosen }) => isChosen) : 0;

  function renderOption({ take, sentenceCount }: TakeOption, optionIndex: number): ReactElement {
    const coverage =
      sentenceCount === section.sentenceCount
        ? t('roughCut.wholeSection')
        : t('roughCut.sentenceShare', { filmedCount: sentenceCount, totalCount: section.sentenceCount });
    return (
      <OptionRow
        key={take.id}
        title={
          index.isNumberedInSection(take, sectionIndex)
            ? t('session.take', { takeNumber: take.takeNumber })
            : getTitle(take)
        }
        details={joinDetails([getDuration(take), coverage, ...(take.isReplaced ? [t('takes.retaken')] : [])])}
        problems={describeProblems(take)}
        isStarred={take.isStarred}
        isSelected={optionIndex === chosenIndex}
        onPress={() => hasChoice && takeLog.chooseTake(index, sectionIndex, take.id)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('takes.title')} style={styles.options}>
      {hasChoice && (
        <OptionRow
          title={t('roughCut.automatic')}
          details={t('roughCut.automaticHint')}
          isSelected={chosenIndex === -1}
          onPress={() => takeLog.chooseTake(index, sectionIndex, null)}
        />
      )}
      <ChoiceList items={options} selectedIndex={chosenIndex} renderRow={renderOption} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
