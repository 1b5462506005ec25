import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { usePrompterStore } from '@/hooks/useStores';
import { getSectionIndex, hasHiddenSentences, hasSectionLabel } from '@/services/prompter/prompterStore';

/** "2 of 5 · Key light", or "Not filmed · Key light". Null for a whole script without headings. */
export function useSectionLabel(): string | null {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const sections = usePrompterStore((state) => (hasSectionLabel(state) ? state.script?.parsed.sections : undefined));
  const sectionIndex = usePrompterStore(getSectionIndex);
  const isUnfilmedOnly = usePrompterStore(hasHiddenSentences);
  if (sections === undefined) return null;

  const { title } = sections[sectionIndex];
  const position = t('prompter.sections.position', { sectionNumber: sectionIndex + 1, sectionCount: sections.length });
  const parts = isUnfilmedOnly ? [t('roughCut.notFilmed'), title] : [sections.length > 1 ? position : '', title];
  return joinDetails(parts.filter((part) => part !== ''));
}
