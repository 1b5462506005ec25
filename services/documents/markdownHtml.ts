import type { Token } from 'markdown-it';

const TAG_PATTERN = /^<(\/?)([a-z][a-z\d]*)[\s/>]/i;
/** Their end is a line break. */
const BLOCK_TAG_PATTERN = /^(?:p|div|li|td|th|h[1-6]|summary|blockquote|center)$/;
const OTHER_TAG_PATTERN =
  /^(?:[abisu]|strong|em|span|font|mark|small|su[bp]|ins|del|kbd|code|[ou]l|table|thead|tbody|tr|details)$/;
const WORDLESS_PATTERN = /^<(?:!--|hr\s*\/?>|img\s[^>]*\bsrc=)/i;

export type HtmlMeaning = 'lineBreak' | 'boldStart' | 'boldEnd' | 'none';

/**
 * Finds the HTML among `tokens` that is formatting: comments, line breaks, pictures, and known tags that are closed.
 * The rest, such as `<pause>` or a `<style>` that the script talks about, is the writer's text.
 */
export function findFormattingHtml(tokens: Token[]): Map<Token, HtmlMeaning> {
  const meanings = new Map<Token, HtmlMeaning>();
  const openTagsByName = new Map<string, Token[]>();
  for (const token of tokens) {
    if (token.type !== 'html_inline') continue;
    const [, slash, rawName = ''] = TAG_PATTERN.exec(token.content) ?? [];
    const name = rawName.toLowerCase();
    if (name === 'br') meanings.set(token, 'lineBreak');
    if (WORDLESS_PATTERN.test(token.content)) meanings.set(token, 'none');
    if (!BLOCK_TAG_PATTERN.test(name) && !OTHER_TAG_PATTERN.test(name)) continue;

    const openTags = openTagsByName.get(name) ?? [];
    openTagsByName.set(name, openTags);
    if (!slash) {
      openTags.push(token);
      continue;
    }
    const openTag = openTags.pop();
    if (!openTag) continue;
    if (name === 'b' || name === 'strong') meanings.set(openTag, 'boldStart').set(token, 'boldEnd');
    else meanings.set(openTag, 'none').set(token, BLOCK_TAG_PATTERN.test(name) ? 'lineBreak' : 'none');
  }
  return meanings;
}
