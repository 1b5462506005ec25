import { createScriptIndex } from '@/services/prompter/createScriptIndex';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import { getSpokenText } from '@/services/scriptText/parseScript';
import { clipRanges } from '@/services/scriptText/TextRange';
import { countWords } from '@/services/scriptText/wordCount';
import type { Take } from '@/services/takes/Take';

/** The filmed sentences, or none when hiding them would leave nothing within the free limit to read. */
export function findHideableSentences(script: PrompterScript, takes: Take[]): Set<number> {
  const { text, parsed } = script;
  const filmedIndices = createScriptIndex(script).findFilmedSentences(takes);
  const hasUnfilmedText = parsed.sentences.some(({ start }, index) => start < text.length && !filmedIndices.has(index));
  return hasUnfilmedText ? filmedIndices : new Set();
}

export function hideFilmedSentences(script: PrompterScript, takes: Take[]): PrompterScript {
  const hiddenSentences = findHideableSentences(script, takes);
  const shownTexts = clipRanges(script.parsed.sentences, { start: 0, end: script.text.length })
    .filter((_, index) => !hiddenSentences.has(index))
    .map((sentence) => getSpokenText(script.parsed, sentence));
  return { ...script, hiddenSentences, wordCount: countWords(shownTexts.join(' ')) };
}
