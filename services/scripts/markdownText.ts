import { DomUtils, parseDocument } from 'htmlparser2';
import MarkdownIt, { type Token } from 'markdown-it';

import { MAX_BODY_LENGTH } from '@/services/scripts/Script';
import { ScriptFileError } from '@/services/scripts/ScriptFileError';

/** Bounds the parsing time. No script that fits the body limit is nine tenths markup. */
const MAX_SOURCE_LENGTH = 10 * MAX_BODY_LENGTH;

const FRONT_MATTER_PATTERN = /^--- *\n[a-z][\w-]*:.*\n(?:(?:[\w-]+:|[ \t#]|- ).*\n|\n)*--- *(?:\n|$)/;
/** Text copied from a web page has no-break spaces, which Markdown does not accept after a heading or list marker. */
const MARKER_SPACE_PATTERN = /^(#+|[*+-]|\d+\.)\u00A0/gm;
/** Google Docs embeds each picture in its Markdown export. */
const IMAGE_DATA_PATTERN = /data:image\/[\w.+-]+;base64,[\w+/=]+/g;
const TASK_CHECKBOX_PATTERN = /^\[[ xX]\] /;
const HTML_LINE_BREAK_PATTERN = /(?:<br\s*\/?>|<\/(?:p|div|li|td|th|h[1-6])>)\n?/gi;

function extractHtmlText(html: string): string {
  return DomUtils.innerText(parseDocument(html.replace(HTML_LINE_BREAK_PATTERN, '\n')).children);
}

function extractInlineText(token: Token): string {
  switch (token.type) {
    case 'text':
    case 'code_inline':
      return token.content;
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'html_inline':
      return extractHtmlText(token.content);
    default:
      return '';
  }
}

function extractBlockText(token: Token): string {
  switch (token.type) {
    case 'inline':
      return `${(token.children ?? []).map(extractInlineText).join('').replace(TASK_CHECKBOX_PATTERN, '')}\n`;
    case 'fence':
    case 'code_block':
      return `${token.content}\n`;
    case 'html_block':
      return `${extractHtmlText(token.content).trim()}\n\n`;
    case 'paragraph_close':
      // The paragraphs of a list without blank lines are hidden.
      return token.hidden ? '' : '\n';
    default:
      // A blank line follows each top-level block.
      return token.level === 0 && token.nesting === -1 ? '\n' : '';
  }
}

/** Returns the words that a reader of the rendered `markdown` would see, with its line breaks. Expects `\n` line ends. */
export function extractMarkdownText(markdown: string): string {
  const source = markdown.replace(IMAGE_DATA_PATTERN, 'image');
  if (source.length > MAX_SOURCE_LENGTH) {
    throw new ScriptFileError('tooLong', `markdown is too long: length ${source.length} exceeds ${MAX_SOURCE_LENGTH}`);
  }
  const content = source.replace(FRONT_MATTER_PATTERN, '').replace(MARKER_SPACE_PATTERN, '$1 ');
  const tokens = new MarkdownIt({ html: true }).parse(content, {});
  return tokens
    .map(extractBlockText)
    .join('')
    .replace(/\n{3,}/g, '\n\n');
}
