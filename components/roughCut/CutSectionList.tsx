import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CutSectionRow } from '@/components/roughCut/CutSectionRow';
import { TakeOptions } from '@/components/roughCut/TakeOptions';
import { UnfilmedSentences } from '@/components/roughCut/UnfilmedSentences';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import type { SectionSummary } from '@/services/roughCut/summarizeCut';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';

/** The sheet scrolls, so a long list is rendered in pages instead of being virtualized. */
const PAGE_SIZE = 30;

interface CutSectionListProps {
  index: ScriptIndex;
  sections: SectionSummary[];
}

/** One section is expanded at a time. An only section starts expanded. */
export function CutSectionList({ index, sections }: CutSectionListProps): ReactElement {
  const { t } = useTranslation();
  const [expandedIndex, setExpandedIndex] = useState(sections.length === 1 ? sections[0].sectionIndex : null);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function renderSection(section: SectionSummary): ReactElement {
    const { sectionIndex } = section;
    const isExpanded = sectionIndex === expandedIndex;
    const defaultTitle =
      sections.length === 1 ? index.script.title : t('prompter.sections.untitled', { sectionNumber: sectionIndex + 1 });
    return (
      <View key={sectionIndex}>
        <CutSectionRow
          index={index}
          section={section}
          title={section.title || defaultTitle}
          isExpanded={isExpanded}
          onPress={() => setExpandedIndex(isExpanded ? null : sectionIndex)}
        />
        {isExpanded && section.options.length > 0 && <TakeOptions index={index} section={section} />}
        {isExpanded && section.unfilmedIndices.length > 0 && <UnfilmedSentences index={index} section={section} />}
      </View>
    );
  }

  return (
    <ListSection>
      {sections.slice(0, rowCount).map(renderSection)}
      {rowCount < sections.length && (
        <Button
          variant="text"
          label={t('prompter.picker.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
