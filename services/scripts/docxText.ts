import { Parser, type Handler } from 'htmlparser2';

import { ScriptFileError } from '@/services/scripts/ScriptFileError';

/** Tracked deletions, the source of a tracked move, former formatting, furigana, and Word's second copy of a text box. */
const SKIPPED_ELEMENTS = new Set(['del', 'moveFrom', 'rPrChange', 'rt', 'Fallback']);

const RUN_CHARACTERS = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
]);

const FALSE_VALUES = ['0', 'false', 'off'];

/** Collects text from parser events, so that a large document never exists as a tree. */
class DocumentReader implements Partial<Handler> {
  text = '';
  isComplete = false;

  /** The names of the open elements, without their namespace prefixes. */
  private readonly path: string[] = [];
  /** The paragraphs of a text box nest inside the paragraph that anchors it. */
  private readonly openParagraphs: { text: string; isMarkDeleted: boolean }[] = [];
  /** The depth of the element whose remaining content is ignored. */
  private skippedDepth: number | null = null;

  onopentag(qualifiedName: string, attributes: Record<string, string>): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    this.path.push(name);
    if (this.skippedDepth !== null) return;

    if (SKIPPED_ELEMENTS.has(name)) this.skippedDepth = this.path.length;
    if (name === 'p') this.openParagraphs.push({ text: '', isMarkDeleted: false });
    const paragraph = this.openParagraphs.at(-1);
    if (!paragraph) return;

    const grandparent = this.path.at(-3);
    if ((name === 'del' || name === 'moveFrom') && grandparent === 'pPr') {
      paragraph.isMarkDeleted = true;
    } else if (name === 'vanish' && grandparent === 'r' && !FALSE_VALUES.includes(attributes['w:val'])) {
      // Hidden text: skip the rest of the run.
      this.skippedDepth = this.path.length - 2;
    } else if (name === 'symEx') {
      // Word writes an emoji as its code point.
      paragraph.text += String.fromCodePoint(Number.parseInt(attributes['w16se:char'], 16));
    } else if (this.path.at(-2) === 'r') {
      paragraph.text += RUN_CHARACTERS.get(name) ?? '';
    }
  }

  ontext(text: string): void {
    const paragraph = this.openParagraphs.at(-1);
    if (paragraph && this.skippedDepth === null && this.path.at(-1) === 't') paragraph.text += text;
  }

  onclosetag(_qualifiedName: string, isImplied: boolean): void {
    const depth = this.path.length;
    const name = this.path.pop();
    if (this.skippedDepth !== null) {
      if (depth === this.skippedDepth) this.skippedDepth = null;
      return;
    }
    // The parser accepts truncated XML and reports the missing end tags as implied.
    if (name === 'document') this.isComplete = !isImplied;
    const paragraph = name === 'p' ? this.openParagraphs.pop() : undefined;
    if (paragraph) this.text += paragraph.isMarkDeleted ? paragraph.text : `${paragraph.text}\n`;
  }
}

/** Returns the visible text of a WordprocessingML body with its tracked changes accepted, one line per paragraph. */
export function extractDocxText(xml: string): string {
  const reader = new DocumentReader();
  try {
    new Parser(reader, { xmlMode: true }).end(xml);
    if (!reader.isComplete) throw new SyntaxError('xml has no complete document element');
  } catch (error) {
    throw new ScriptFileError('damaged', 'document.xml is damaged', { cause: error });
  }
  return reader.text;
}
