import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/prompter/ChoiceRow';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { ProBadge } from '@/components/ui/ProBadge';
import { ScriptTitle } from '@/components/ui/ScriptTitle';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore } from '@/hooks/useStores';
import { getSectionIndex } from '@/services/prompter/prompterStore';
import { getSpokenText, type Section } from '@/services/scriptText/parseScript';
import { clipRanges } from '@/services/scriptText/TextRange';
import { spacing } from '@/styles/designTokens';

/** Jumps to a section. One that lies past the free limit opens the Paywall. */
export function SectionList({ onDone }: { onDone(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const openPaywall = useOpenPaywall();
  const script = usePrompterStore((state) => state.script);
  const selectedIndex = usePrompterStore(getSectionIndex);
  if (script === null) return null;

  const { parsed, text } = script;

  function renderRow(section: Section, index: number): ReactElement {
    const isLocked = section.start >= text.length;
    const [firstSentence] = clipRanges(parsed.sentences, section);
    return (
      <ChoiceRow
        key={section.start}
        title={section.title || t('prompter.sections.untitled', { sectionNumber: index + 1 })}
        details={
          firstSentence && (
            <ScriptTitle title={getSpokenText(parsed, firstSentence)} variant="bodySmall" color="onSurfaceVariant" />
          )
        }
        isSelected={index === selectedIndex}
        trailing={isLocked && <ProBadge style={styles.badge} />}
        onPress={() => {
          if (isLocked) return openPaywall();
          prompterController.seekToSection(index);
          onDone();
        }}
      />
    );
  }

  return <ChoiceList items={parsed.sections} selectedIndex={selectedIndex} renderRow={renderRow} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', marginEnd: spacing.md },
});
