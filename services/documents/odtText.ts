import { assertTextLength } from '@/services/documents/documentLimits';
import { OdtNumbering } from '@/services/documents/OdtNumbering';
import { Paragraph } from '@/services/documents/Paragraph';
import { ScriptTextBuilder } from '@/services/documents/ScriptTextBuilder';
import type { XmlArchive } from '@/services/documents/XmlArchive';
import type { XmlAttributes, XmlHandler } from '@/services/documents/XmlStream';

export const ODT_BODY_PATTERN = /^content\.xml$/;
const STYLES_PATTERN = /^styles\.xml$/;

/** Google Docs exports a heading as a paragraph with one of these styles. */
const HEADING_STYLE_PATTERN = /^(?:Heading_20_([1-9])|Title)$/;
const BOLD_STYLE_NAME = 'Strong_20_Emphasis';
const BOLD_WEIGHT_PATTERN = /^(?:bold|[6-9]00)$/;
const XML_WHITESPACE_PATTERN = /[ \t\r\n]+/g;

/** An absent field is inherited from the enclosing element. */
interface Style {
  headingLevel?: number;
  isBold?: boolean;
  isHidden?: boolean;
}

/** Reads content.xml, which defines a style for each piece of direct formatting before the text that uses it. */
class OdtReader implements XmlHandler {
  /** Comments, tracked deletions, a note's number, a cached list label, furigana, a picture's description and data. */
  readonly skippedElements = new Set([
    'annotation',
    'tracked-changes',
    'note-citation',
    'number',
    'ruby-text',
    'desc',
    'binary-data',
  ]);
  private readonly stylesByName = new Map<string, Style>();
  private definedStyle: Style = {};
  /** One for each open paragraph and span. */
  private readonly openStyles: Style[] = [];
  /** The paragraphs of a text box or a note nest inside the paragraph that anchors it. */
  private readonly openParagraphs: { paragraph: Paragraph; listLabel: string }[] = [];
  private openNote: ScriptTextBuilder | null = null;
  private spaceCount = 0;

  constructor(
    private readonly numbering: OdtNumbering,
    private readonly body: ScriptTextBuilder,
  ) {}

  onElementStart(name: string, attributes: XmlAttributes, path: readonly string[]): void {
    this.numbering.onElementStart(name, attributes);
    switch (name) {
      case 'style':
        this.definedStyle = { ...this.getStyle(attributes['style:parent-style-name']) };
        this.stylesByName.set(attributes['style:name'] ?? '', this.definedStyle);
        break;
      case 'text-properties':
        if (path.at(-2) === 'style') this.setTextProperties(attributes);
        break;
      case 'p':
      case 'h':
        this.startParagraph(name === 'h', attributes);
        break;
      case 'span':
        this.openStyles.push({ ...this.openStyles.at(-1), ...this.getStyle(attributes['text:style-name']) });
        break;
      case 's':
        this.appendSpaces(parseCount(attributes['text:c']));
        break;
      case 'tab':
        this.appendText('\t');
        break;
      case 'line-break':
        this.appendText('\n');
    }
  }

  onText(text: string, path: readonly string[]): void {
    // A frame holds its picture's title, and the field that shows the document's title has the same local name.
    if (path[path.length - 2] !== 'frame') this.appendText(text.replace(XML_WHITESPACE_PATTERN, ' '));
  }

  onElementEnd(name: string): void {
    this.numbering.onElementEnd(name);
    if (name === 'span') {
      this.openStyles.pop();
    } else if (name === 'p' || name === 'h') {
      this.endParagraph();
    } else if (name === 'note-citation') {
      this.openNote = new ScriptTextBuilder(this.body.maxLength);
    } else if (name === 'note') {
      this.openParagraphs.at(-1)?.paragraph.appendCue(this.openNote?.getPlainText() ?? '');
      this.openNote = null;
    }
  }

  private getStyle(styleName = ''): Style {
    const definedStyle = this.stylesByName.get(styleName);
    if (definedStyle) return definedStyle;
    const headingMatch = HEADING_STYLE_PATTERN.exec(styleName);
    if (headingMatch) return { headingLevel: parseCount(headingMatch[1]) };
    return styleName === BOLD_STYLE_NAME ? { isBold: true } : {};
  }

  private setTextProperties(attributes: XmlAttributes): void {
    const weight = attributes['fo:font-weight'];
    if (weight !== undefined) this.definedStyle.isBold = BOLD_WEIGHT_PATTERN.test(weight);
    if (attributes['text:display'] === 'none') this.definedStyle.isHidden = true;
  }

  private startParagraph(isHeading: boolean, attributes: XmlAttributes): void {
    const style = this.getStyle(attributes['text:style-name']);
    const paragraph = new Paragraph();
    paragraph.headingLevel = isHeading ? parseCount(attributes['text:outline-level']) : (style.headingLevel ?? 0);
    this.openParagraphs.push({ paragraph, listLabel: this.numbering.takeLabel() });
    this.openStyles.push(style);
  }

  private endParagraph(): void {
    this.openStyles.pop();
    const closed = this.openParagraphs.pop();
    if (!closed) return;
    closed.paragraph.prependListLabel(closed.listLabel);
    (this.openNote ?? this.body).addParagraph(closed.paragraph);
  }

  /** One short element can stand for any number of spaces, so the total is checked before they are allocated. */
  private appendSpaces(count: number): void {
    this.spaceCount += count;
    assertTextLength(this.spaceCount, this.body.maxLength);
    this.appendText(' '.repeat(count));
  }

  private appendText(text: string): void {
    const style = this.openStyles.at(-1);
    if (!style?.isHidden) this.openParagraphs.at(-1)?.paragraph.appendText(text, style?.isBold);
  }
}

/** A count or a level is 1 when it is absent. */
function parseCount(value = ''): number {
  return Math.max(1, Number.parseInt(value, 10) || 1);
}

/** Adds the visible text of an .odt file to `body`, with its tracked changes accepted. Pictures are not unpacked. */
export function readOdt(archive: XmlArchive, body: ScriptTextBuilder): void {
  const numbering = new OdtNumbering();
  archive.parseEntry(STYLES_PATTERN, numbering);
  archive.parseEntry(ODT_BODY_PATTERN, new OdtReader(numbering, body));
}
