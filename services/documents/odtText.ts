import { assertTextLength } from '@/services/documents/documentLimits';
import { Paragraph } from '@/services/documents/Paragraph';
import { ScriptTextBuilder } from '@/services/documents/ScriptTextBuilder';
import type { XmlArchive } from '@/services/documents/XmlArchive';
import type { XmlAttributes, XmlHandler } from '@/services/documents/XmlStream';

export const ODT_BODY_PATTERN = /^content\.xml$/;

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
  /** Comments, tracked deletions, a note's number, a list's number, furigana, and a picture's description and data. */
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
  private readonly openParagraphs: Paragraph[] = [];
  private openNote: ScriptTextBuilder | null = null;
  private spaceCount = 0;

  constructor(private readonly body: ScriptTextBuilder) {}

  onElementStart(name: string, attributes: XmlAttributes, path: readonly string[]): void {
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
    if (name === 'span') {
      this.openStyles.pop();
    } else if (name === 'p' || name === 'h') {
      this.openStyles.pop();
      const paragraph = this.openParagraphs.pop();
      if (paragraph) (this.openNote ?? this.body).addParagraph(paragraph);
    } else if (name === 'note-citation') {
      this.openNote = new ScriptTextBuilder(this.body.maxLength);
    } else if (name === 'note') {
      this.openParagraphs.at(-1)?.appendCue(this.openNote?.getPlainText() ?? '');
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
    this.openParagraphs.push(paragraph);
    this.openStyles.push(style);
  }

  /** One short element can stand for any number of spaces, so the total is checked before they are allocated. */
  private appendSpaces(count: number): void {
    this.spaceCount += count;
    assertTextLength(this.spaceCount, this.body.maxLength);
    this.appendText(' '.repeat(count));
  }

  private appendText(text: string): void {
    const style = this.openStyles.at(-1);
    if (!style?.isHidden) this.openParagraphs.at(-1)?.appendText(text, style?.isBold);
  }
}

/** A count or a level is 1 when it is absent. */
function parseCount(value = ''): number {
  return Math.max(1, Number.parseInt(value, 10) || 1);
}

/** Adds the visible text of an .odt file to `body`, with its tracked changes accepted. Pictures are not unpacked. */
export function readOdt(archive: XmlArchive, body: ScriptTextBuilder): void {
  archive.parseEntry(ODT_BODY_PATTERN, new OdtReader(body));
}
