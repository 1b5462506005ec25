import { applyListProperty, DocxNumbering, NO_LIST, type ListReference } from '@/services/documents/DocxNumbering';
import { convertOutlineLevel, DocxStyles, isPropertyOn } from '@/services/documents/DocxStyles';
import { Paragraph } from '@/services/documents/Paragraph';
import { ScriptTextBuilder } from '@/services/documents/ScriptTextBuilder';
import type { XmlArchive } from '@/services/documents/XmlArchive';
import type { XmlAttributes, XmlHandler } from '@/services/documents/XmlStream';

/** Word for the web names the main part document2.xml. */
export const DOCX_BODY_PATTERN = /^word\/document\d*\.xml$/;
const STYLES_PATTERN = /^word\/styles\d*\.xml$/;
const NUMBERING_PATTERN = /^word\/numbering\d*\.xml$/;
const NOTES_PATTERNS = [/^word\/footnotes\d*\.xml$/, /^word\/endnotes\d*\.xml$/];

const RUN_CHARACTERS = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
]);

interface OpenParagraph {
  paragraph: Paragraph;
  list: ListReference;
  isContinued: boolean;
}

/** Reads the notes of a WordprocessingML document, then its body. */
class DocxReader implements XmlHandler {
  /** Tracked deletions, the source of a tracked move, former formatting, furigana, and Word's second copy of a text box. */
  readonly skippedElements = new Set(['del', 'moveFrom', 'rPrChange', 'pPrChange', 'rt', 'Fallback']);
  /** The paragraphs of a text box nest inside the paragraph that anchors it. */
  private readonly openParagraphs: OpenParagraph[] = [];
  /** A drop cap, or a paragraph whose mark is a tracked deletion, continues in the next one. */
  private continuedParagraph: Paragraph | null = null;
  private run = { isBold: false, isHidden: false };
  /** Keyed by the name and the id of the element that refers to the note. */
  private readonly notes = new Map<string, ScriptTextBuilder>();
  private openNote: ScriptTextBuilder | null = null;

  constructor(
    private readonly styles: DocxStyles,
    private readonly numbering: DocxNumbering,
    private readonly body: ScriptTextBuilder,
  ) {}

  onElementStart(name: string, attributes: XmlAttributes, path: readonly string[]): void {
    const parentName = path[path.length - 2];
    if (name === 'r') {
      this.run = { isBold: false, isHidden: false };
    } else if (name === 'p') {
      const paragraph = this.continuedParagraph ?? new Paragraph();
      this.openParagraphs.push({ paragraph, list: NO_LIST, isContinued: false });
      this.continuedParagraph = null;
    } else if (name === 'footnote' || name === 'endnote') {
      this.openNote = new ScriptTextBuilder(this.body.maxLength);
      this.notes.set(`${name}Reference ${attributes['w:id']}`, this.openNote);
    } else if (parentName === 'rPr' && path[path.length - 3] === 'r') {
      this.setRunProperty(name, attributes['w:val'] ?? '');
    } else if (parentName === 'pPr' || path[path.length - 3] === 'pPr') {
      this.setParagraphProperty(name, attributes);
    } else if (name === 'symEx') {
      // Word writes an emoji as its code point.
      this.appendText(String.fromCodePoint(Number.parseInt(attributes['w16se:char'] ?? '', 16)));
    } else if (name === 'footnoteReference' || name === 'endnoteReference') {
      this.appendNote(`${name} ${attributes['w:id']}`);
    } else if (parentName === 'r') {
      this.appendText(RUN_CHARACTERS.get(name) ?? '');
    }
  }

  onText(text: string, path: readonly string[]): void {
    if (path[path.length - 1] === 't') this.appendText(text);
  }

  onElementEnd(name: string): void {
    const builder = this.openNote ?? this.body;
    if (name === 'p') {
      const closed = this.openParagraphs.pop();
      if (closed) this.endParagraph(closed, builder);
    } else if (name === 'body' || name === 'tc' || name === 'footnote' || name === 'endnote') {
      if (this.continuedParagraph) builder.addParagraph(this.continuedParagraph);
      this.continuedParagraph = null;
      if (name !== 'tc') this.openNote = null;
    }
  }

  private endParagraph({ paragraph, list, isContinued }: OpenParagraph, builder: ScriptTextBuilder): void {
    if (isContinued) {
      this.continuedParagraph = paragraph;
      return;
    }
    paragraph.prependListLabel(this.numbering.addItem(list));
    builder.addParagraph(paragraph);
  }

  private setRunProperty(name: string, value: string): void {
    if (name === 'rStyle') this.run.isBold = this.styles.getStyle(value).isBold;
    else if (name === 'b') this.run.isBold = isPropertyOn(value);
    else if (name === 'vanish') this.run.isHidden = isPropertyOn(value);
  }

  private setParagraphProperty(name: string, attributes: XmlAttributes): void {
    const { 'w:val': value = '', 'w:dropCap': dropCap = 'none' } = attributes;
    const open = this.openParagraphs.at(-1);
    if (!open) return;
    if (name === 'pStyle') {
      const { headingLevel, list } = this.styles.getStyle(value);
      open.paragraph.headingLevel = headingLevel;
      // Pandoc writes the paragraph's own list before its style.
      if (open.list === NO_LIST) open.list = list;
    } else if (name === 'outlineLvl') {
      open.paragraph.headingLevel = convertOutlineLevel(Number.parseInt(value, 10));
    } else if (name === 'numId' || name === 'ilvl') {
      open.list = applyListProperty(open.list, name, value);
    } else if (name === 'del' || name === 'moveFrom' || dropCap !== 'none') {
      open.isContinued = true;
    }
  }

  private appendText(text: string): void {
    if (text !== '' && !this.run.isHidden) this.openParagraphs.at(-1)?.paragraph.appendText(text, this.run.isBold);
  }

  /** A note is used once, so that repeated references cannot multiply its text. */
  private appendNote(key: string): void {
    this.openParagraphs.at(-1)?.paragraph.appendCue(this.notes.get(key)?.getPlainText() ?? '');
    this.notes.delete(key);
  }
}

/** Adds the visible text of a .docx file to `body`, with its tracked changes accepted. Pictures are not unpacked. */
export function readDocx(archive: XmlArchive, body: ScriptTextBuilder): void {
  const styles = new DocxStyles();
  archive.parseEntry(STYLES_PATTERN, styles);
  const numbering = new DocxNumbering();
  archive.parseEntry(NUMBERING_PATTERN, numbering);
  const reader = new DocxReader(styles, numbering, body);
  for (const pattern of [...NOTES_PATTERNS, DOCX_BODY_PATTERN]) archive.parseEntry(pattern, reader);
}
