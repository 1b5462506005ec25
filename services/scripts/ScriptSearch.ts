import type { Script } from '@/services/scripts/Script';

/** Latin, Greek and Cyrillic accents, and Arabic vowel signs. Thai, Hindi and kana marks change the word, so they stay. */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036F\u064B-\u065F]/g;

function normalizeForSearch(text: string): string {
  // The lower case of I is ı in Turkish, and Vietnamese đ has no decomposition.
  return text.toLowerCase().normalize('NFD').replace(OPTIONAL_MARK_PATTERN, '').replace(/ı/g, 'i').replace(/đ/g, 'd');
}

/** Finds scripts by title and body, ignoring case and accents. Each version of a script is normalized once. */
export class ScriptSearch {
  private readonly normalizedTexts = new WeakMap<Script, string>();

  /** Returns the scripts that hold every word of `query`. */
  filterScripts(scripts: Script[], query: string): Script[] {
    const terms = normalizeForSearch(query).match(/\S+/g);
    if (terms === null) return scripts;
    return scripts.filter((script) => terms.every((term) => this.getNormalizedText(script).includes(term)));
  }

  private getNormalizedText(script: Script): string {
    const text = this.normalizedTexts.get(script) ?? normalizeForSearch(`${script.title}\n${script.body}`);
    this.normalizedTexts.set(script, text);
    return text;
  }
}
