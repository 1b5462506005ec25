import { useTranslation } from 'react-i18next';

import type { Section } from '@/services/scriptText/parseScript';

/** Returns a function that also names a section without a heading. */
export function useSectionTitle(): (section: Section, sectionIndex: number) => string {
  const { t } = useTranslation();
  return ({ title }, sectionIndex) => title || t('prompter.sections.untitled', { sectionNumber: sectionIndex + 1 });
}
