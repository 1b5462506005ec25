import type { Token } from 'markdown-it';

import { findFormattingHtml, type HtmlMeaning } from '@/services/documents/markdownHtml';
import { parseMarkdown } from '@/services/documents/markdownParser';
import { formatCue, Paragraph } from '@/services/documents/Paragraph';
import { prepareSource } from '@/services/documents/plainText';
import { assertParagraphCount } from '@/services/documents/documentLimits';
import type { ScriptTextBuilder } from '@/services/documents/ScriptTextBuilder';

const FRONT_MATTER_PATTERN = /^--- *\n[a-z][\w-]*:.*\n(?:(?:[\w-]+:|[ \t#]|- ).*\n|\n)*--- *(?:\n|$)/;
/** Text copied from a web page has no-break spaces, which Markdown does not accept after a heading or list marker. */
const MARKER_SPACE_PATTERN = /^(#+|[*+-]|\d+\.)\u00A0/gm;
/** Google Docs embeds each picture in its Markdown export. */
const IMAGE_DATA_PATTERN = /(data:image\/[\w.+-]+);base64,[\w+/=]+/g;
/** A divider, which would otherwise nest quotations past the depth at which the parser drops their text. */
const QUOTE_RUN_PATTERN = /^(?:> ?){20,}/gm;
const TASK_CHECKBOX_PATTERN = /^\[[ xX]\] /;
const CODE_LANGUAGE_PATTERN = /^[a-z\d+#-]*$/;
const CELL_PATTERN = /(?:\\.|[^|])+/g;

/** Only a list item has a checkbox. Anywhere else, `[x]` is a cue. */
function removeTaskCheckboxes(tokens: Token[]): void {
  tokens.forEach(({ children }, index) => {
    const firstChild = children?.at(0);
    // The token between the two opens the item's paragraph.
    if (firstChild && tokens[index - 2]?.type === 'list_item_open') {
      firstChild.content = firstChild.content.replace(TASK_CHECKBOX_PATTERN, '');
    }
  });
}

function appendInlineTokens(paragraph: Paragraph, tokens: Token[], htmlMeanings: Map<Token, HtmlMeaning>): void {
  let boldDepth = 0;
  let isAtLineStart = true;
  for (const token of tokens) {
    const type = htmlMeanings.get(token) ?? token.type;
    if (type === 'strong_open' || type === 'boldStart') {
      boldDepth++;
    } else if (type === 'strong_close' || type === 'boldEnd') {
      boldDepth--;
    } else if (type === 'softbreak' || type === 'hardbreak' || type === 'lineBreak') {
      if (!isAtLineStart) paragraph.appendText('\n');
      isAtLineStart = true;
    } else if (type !== 'none' && token.content !== '') {
      paragraph.appendText(type === 'image' ? formatCue(token.content) : token.content, boldDepth > 0);
      isAtLineStart = false;
    }
  }
}

/** Turns block tokens into paragraphs. */
class MarkdownReader {
  private readonly lines: string[];
  private readonly tokens: Token[];
  private readonly htmlMeanings: Map<Token, HtmlMeaning>;
  private paragraph = new Paragraph();
  private isBlankLinePending = false;
  /** The cells of the current table row that the parser has not reported. It drops those beyond the header's. */
  private remainingCells: string[] = [];

  constructor(
    source: string,
    private readonly body: ScriptTextBuilder,
  ) {
    this.lines = source.split('\n');
    assertParagraphCount(this.lines.filter((line) => line !== '').length);
    this.tokens = parseMarkdown(source);
    removeTaskCheckboxes(this.tokens);
    this.htmlMeanings = findFormattingHtml(this.tokens.flatMap((token) => token.children ?? []));
  }

  readTokens(): void {
    for (const token of this.tokens) {
      this.readToken(token);
      // A blank line follows each top-level block. The paragraphs of a list without blank lines are hidden.
      this.isBlankLinePending ||=
        token.type === 'paragraph_close' ? !token.hidden : token.level === 0 && token.nesting !== 1;
    }
  }

  private readToken(token: Token): void {
    switch (token.type) {
      case 'heading_open':
        this.paragraph.headingLevel = Number(token.tag.slice(1));
        break;
      case 'list_item_open':
        // The writer typed each number, as in a countdown or a sentence that starts with a year.
        if (token.info !== '') this.paragraph.appendText(`${token.info}${token.markup} `);
        break;
      case 'list_item_close':
        this.endParagraph();
        break;
      case 'inline':
        appendInlineTokens(this.paragraph, token.children ?? [], this.htmlMeanings);
        this.remainingCells.shift();
        this.endParagraph();
        break;
      case 'fence':
        if (!CODE_LANGUAGE_PATTERN.test(token.info.trim())) this.paragraph.appendText(`${token.info.trim()}\n`);
        this.paragraph.appendText(token.content);
        this.endParagraph();
        break;
      case 'tr_open':
        this.remainingCells =
          this.lines[token.map?.[0] ?? 0]
            .replace(/^[\s>]*\|?/, '')
            .replaceAll('|', ' |')
            .match(CELL_PATTERN) ?? [];
        break;
      case 'tr_close':
        this.paragraph.appendText(this.remainingCells.map((cell) => cell.trim()).join('\n'));
        this.endParagraph();
    }
  }

  private endParagraph(): void {
    if (!this.paragraph.isBlank()) {
      if (this.isBlankLinePending) this.body.addParagraph(new Paragraph());
      this.isBlankLinePending = false;
      this.body.addParagraph(this.paragraph);
    }
    this.paragraph = new Paragraph();
  }
}

/** Adds every word of `markdown` to `body`, without its formatting marks. */
export function readMarkdown(markdown: string, body: ScriptTextBuilder): void {
  const source = prepareSource(markdown.replace(IMAGE_DATA_PATTERN, '$1'), body.maxLength)
    .trim()
    .replace(FRONT_MATTER_PATTERN, '')
    .replace(MARKER_SPACE_PATTERN, '$1 ')
    .replace(QUOTE_RUN_PATTERN, '');
  new MarkdownReader(source, body).readTokens();
}
