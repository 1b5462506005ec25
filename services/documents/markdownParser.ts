import MarkdownIt, { type StateCore, type StateInline, type Token } from 'markdown-it';

import { reflowText } from '@/services/documents/reflowText';

/** A URL, a path, an anchor or a file name. Anything else after a cue, as in `[Host]: Hi` or `[wave](twice)`, is text. */
const LINK_TARGET_PATTERN = /^(?:[a-z][\w+.-]*:\S|[#/]|\.\.?\/|[\w%/.-]+\.[a-z][a-z\d]{1,4}(?:[/?#]|$))/;
const DEFINITION_PATTERN = /^ {0,3}\[([^[\]\n]+)\]: *<?([^\s>]+)>?(?: +"[^"\n]*")? *$/gm;
const LABEL_USE_PATTERN = /\[([^[\]\n]+)\](?!:)|\]\[([^[\]\n]+)\]/g;
const INNER_ASTERISK_PATTERN = /^[A-Za-z\d)]\*[A-Za-z\d(]$/;

/** CommonMark reads the asterisks of "5*3 and 2*4" as italics, which would turn the text into "53 and 24". */
function keepInnerAsterisk(state: StateInline, isSilent: boolean): boolean {
  if (state.src[state.pos] !== '*' || !INNER_ASTERISK_PATTERN.test(state.src.slice(state.pos - 1, state.pos + 2)))
    return false;
  if (!isSilent) state.pending += '*';
  state.pos++;
  return true;
}

/** Runs before the inline rules, while each line still has the width that it was wrapped to. */
function reflowParagraphs(state: StateCore): void {
  const tokens = state.tokens.filter(({ type, content }) => type === 'inline' && content.includes('\n'));
  const contents = reflowText(tokens.map(({ content }) => content).join('\n\n')).split('\n\n');
  tokens.forEach((token, index) => (token.content = contents[index]));
}

/** Parses Markdown without the rules that take a script's words for markup. */
export function parseMarkdown(source: string): Token[] {
  // An HTML block runs to its closing tag, a reference takes any one-word line after a cue, and scripts indent prose.
  const parser = new MarkdownIt({ html: true }).disable(['html_block', 'reference', 'code']);
  parser.validateLink = (url) => LINK_TARGET_PATTERN.test(url);
  parser.inline.ruler.before('emphasis', 'inner_asterisk', keepInnerAsterisk);
  parser.core.ruler.after('block', 'reflow', reflowParagraphs);

  const { normalizeReference } = parser.utils;
  const usedLabels = new Set(
    [...source.matchAll(LABEL_USE_PATTERN)].map((match) => normalizeReference(match[1] ?? match[2])),
  );
  const references: Record<string, { href: string; title: string }> = {};
  const content = source.replace(DEFINITION_PATTERN, (line, rawLabel: string, href: string) => {
    const label = normalizeReference(rawLabel);
    if (!usedLabels.has(label) || !parser.validateLink(href)) return line;
    references[label] = { href, title: '' };
    return '';
  });
  return parser.parse(content, { references });
}
