const MAX_HEADING_LEVEL = 6;
const BRACKET_PATTERN = /[[\]]/g;

/** Returns `text` as a cue, on one line and without inner brackets. Empty when `text` is blank. */
export function formatCue(text: string): string {
  const words = text.replace(BRACKET_PATTERN, (bracket) => (bracket === '[' ? '(' : ')')).match(/\S+/g);
  return words ? `[${words.join(' ')}]` : '';
}

/** An emphasis mark touches its words and closes on the same line. */
function markEmphasis(text: string): string {
  return text.replace(/\S(?:.*\S)?/g, '**$&**');
}

/** One paragraph of a document, with the formatting that a script has marks for. */
export class Paragraph {
  /** 0 for body text. */
  headingLevel = 0;
  private readonly runs: { text: string; isBold: boolean }[] = [];

  appendText(text: string, isBold = false): void {
    const lastRun = this.runs.at(-1);
    // A space between two bold words does not interrupt their emphasis.
    if (lastRun && (lastRun.isBold === isBold || text.trim() === '')) lastRun.text += text;
    else this.runs.push({ text, isBold });
  }

  /** For words that the writer typed but does not say, such as a footnote. */
  appendCue(text: string): void {
    const cue = formatCue(text);
    if (cue !== '') this.appendText(` ${cue}`);
  }

  /** Call it when the text is complete. An item without text gets no label. */
  prependListLabel(label: string): void {
    if (label === '' || this.isBlank()) return;
    this.runs[0].text = this.runs[0].text.trimStart();
    this.runs.unshift({ text: `${label} `, isBold: false });
  }

  isBlank(): boolean {
    return this.getPlainText().trim() === '';
  }

  getPlainText(): string {
    return this.runs.map(({ text }) => text).join('');
  }

  getMarkedText(): string {
    if (this.headingLevel === 0)
      return this.runs.map(({ text, isBold }) => (isBold ? markEmphasis(text) : text)).join('');
    const words = this.getPlainText().match(/\S+/g);
    return words ? `${'#'.repeat(Math.min(this.headingLevel, MAX_HEADING_LEVEL))} ${words.join(' ')}` : '';
  }
}
