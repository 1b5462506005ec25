import { Parser } from 'htmlparser2';

import { assertMarkupSize, assertParagraphCount } from '@/services/documents/documentLimits';

const PARAGRAPH_TAG_PATTERN = /<(?:w|text):p[ />]/g;
/** Counting paragraphs is far faster than parsing them, so it runs this many characters ahead. */
const LOOKAHEAD_LENGTH = 1_500_000;

export type XmlAttributes = Partial<Record<string, string>>;

/** Element names have no namespace prefix. `path` names the open elements, the innermost last. */
export interface XmlHandler {
  /** The handler gets the start and end of these elements, but not their content. */
  readonly skippedElements?: ReadonlySet<string>;
  onElementStart(name: string, attributes: XmlAttributes, path: readonly string[]): void;
  onText?(text: string, path: readonly string[]): void;
  onElementEnd?(name: string): void;
}

/** Turns XML text into handler calls, so that a large document never exists as a tree. */
export class XmlStream {
  private readonly parser: Parser;
  private readonly path: string[] = [];
  private pendingXml = '';
  private paragraphCount = 0;
  private elementCount = 0;
  /** The depth of the open element whose content is skipped. */
  private skippedDepth = Infinity;

  constructor(private readonly handler: XmlHandler) {
    this.parser = new Parser(
      {
        onopentag: (qualifiedName, attributes) => this.startElement(qualifiedName, attributes),
        ontext: (text) => {
          if (this.path.length < this.skippedDepth) handler.onText?.(text, this.path);
        },
        onclosetag: () => this.endElement(),
      },
      { xmlMode: true },
    );
  }

  writeText(xml: string): void {
    this.paragraphCount += xml.match(PARAGRAPH_TAG_PATTERN)?.length ?? 0;
    assertParagraphCount(this.paragraphCount);
    this.pendingXml += xml;
    if (this.pendingXml.length < LOOKAHEAD_LENGTH) return;
    this.parser.write(this.pendingXml);
    this.pendingXml = '';
  }

  finishParsing(): void {
    // The parser's own `end` would close the open elements of truncated XML.
    this.parser.write(this.pendingXml);
    if (this.elementCount === 0 || this.path.length > 0) throw new SyntaxError('xml has no complete root element');
  }

  private startElement(qualifiedName: string, attributes: XmlAttributes): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const depth = this.path.push(name);
    assertMarkupSize(++this.elementCount, depth);
    if (depth > this.skippedDepth) return;
    if (this.handler.skippedElements?.has(name)) this.skippedDepth = depth;
    this.handler.onElementStart(name, attributes, this.path);
  }

  private endElement(): void {
    const depth = this.path.length;
    const name = this.path.pop();
    if (name === undefined || depth > this.skippedDepth) return;
    this.skippedDepth = Infinity;
    this.handler.onElementEnd?.(name);
  }
}
