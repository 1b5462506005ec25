import { getTierLimits } from '@/services/billing/proFeatures';
import type { Script } from '@/services/scripts/Script';
import { countWords, findWordLimit } from '@/services/scriptText/wordCount';

/** The part of a script that the teleprompter shows. */
export interface PrompterScript {
  id: string;
  title: string;
  text: string;
  wordCount: number;
  /** True when the free limit removed words from `text`. */
  isTruncated: boolean;
}

export function createPrompterScript({ id, title, body }: Script, isPro: boolean): PrompterScript {
  const { prompterWordCount } = getTierLimits(isPro);
  const wordLimit = prompterWordCount === null ? null : findWordLimit(body, prompterWordCount);
  const text = wordLimit === null ? body : body.slice(0, wordLimit.wordEnd);
  return { id, title, text, wordCount: countWords(text), isTruncated: wordLimit !== null };
}
