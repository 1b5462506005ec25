import { assertParagraphCount, assertTextLength } from '@/services/documents/documentLimits';
import type { Paragraph } from '@/services/documents/Paragraph';

/** Joins a document's paragraphs, one per line. Throws as soon as they exceed a limit, which ends the parsing. */
export class ScriptTextBuilder {
  private readonly paragraphs: Paragraph[] = [];
  private textLength = 0;

  constructor(readonly maxLength: number) {}

  addParagraph(paragraph: Paragraph): void {
    this.paragraphs.push(paragraph);
    this.textLength += paragraph.getPlainText().trim().length;
    assertTextLength(this.textLength, this.maxLength);
    assertParagraphCount(this.paragraphs.length);
  }

  getPlainText(): string {
    return this.paragraphs
      .map((paragraph) => paragraph.getPlainText().trim())
      .join('\n')
      .trim();
  }

  /** Leaves the marks out when only they would take the text over `maxLength`. */
  getText(): string {
    const markedText = this.paragraphs
      .map((paragraph) => paragraph.getMarkedText().trim())
      .join('\n')
      .trim();
    return markedText.length <= this.maxLength ? markedText : this.getPlainText();
  }
}
