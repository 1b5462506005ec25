import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/prompter/ChoiceRow';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Icon } from '@/components/ui/Icon';
import { ProBadge } from '@/components/ui/ProBadge';
import { ScriptTitle } from '@/components/ui/ScriptTitle';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore, useTakesStore } from '@/hooks/useStores';
import { createScriptIndex } from '@/services/prompter/createScriptIndex';
import { getSectionIndex } from '@/services/prompter/prompterStore';
import { getSpokenText, type Section } from '@/services/scriptText/parseScript';
import { clipRanges } from '@/services/scriptText/TextRange';
import { darkColors, spacing } from '@/styles/designTokens';

function FilmedMark({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const label = t('takes.filmed', { percent: formatPercent(Math.floor(100 * fraction)) });
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      {fraction === 1 ? (
        <Icon name="check-circle" size={20} color={darkColors.success} />
      ) : (
        <Icon name="timelapse" size={20} color={darkColors.onSurfaceVariant} />
      )}
    </View>
  );
}

/** Jumps to a section. One that lies past the free limit opens the Paywall. */
export function SectionList({ onDone }: { onDone(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const openPaywall = useOpenPaywall();
  const script = usePrompterStore((state) => state.script);
  const selectedIndex = usePrompterStore(getSectionIndex);
  const takes = useTakesStore((log) => log.takes);
  const filmedIndices = useMemo(() => script && createScriptIndex(script).findFilmedSentences(takes), [script, takes]);
  if (script === null) return null;

  const { parsed, text } = script;
  const filmedSentences = parsed.sentences.filter((_, sentenceIndex) => filmedIndices?.has(sentenceIndex));

  function renderRow(section: Section, index: number): ReactElement {
    const isLocked = section.start >= text.length;
    const sentences = clipRanges(parsed.sentences, section);
    const [firstSentence] = sentences;
    const filmedCount = clipRanges(filmedSentences, section).length;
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
        trailing={
          isLocked ? (
            <ProBadge style={styles.badge} />
          ) : (
            filmedCount > 0 && <FilmedMark fraction={filmedCount / sentences.length} />
          )
        }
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
