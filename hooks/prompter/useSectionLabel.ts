import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { usePrompterStore } from '@/hooks/useStores';
import { getSectionIndex, hasHeadings } from '@/services/prompter/prompterStore';

/** "2 of 5 · Key light". Null for a script without headings. */
export function useSectionLabel(): string | null {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const sections = usePrompterStore((state) => (hasHeadings(state) ? state.script?.parsed.sections : undefined));
  const sectionIndex = usePrompterStore(getSectionIndex);
  if (sections === undefined) return null;

  const { title } = sections[sectionIndex];
  const position = t('prompter.sections.position', { sectionNumber: sectionIndex + 1, sectionCount: sections.length });
  return joinDetails([sections.length > 1 ? position : '', title].filter((part) => part !== ''));
}
