import { assertMarkupSize } from '@/services/documents/documentLimits';

/** A control word with its parameter, an escaped byte, a control symbol, a brace, or plain characters. */
const TOKEN_PATTERN = /\\([a-zA-Z]{1,32})(-?\d{1,10})? ?|\\'([\da-fA-F]{2})|\\([^])|([{}])|[^\\{}]+/y;
const LINE_END_PATTERN = /[\r\n]+/g;

export interface RtfHandler {
  onGroupStart(): void;
  onGroupEnd(): void;
  /** `name` is a control word, or the character of a control symbol. */
  onControl(name: string, parameter: number | undefined): void;
  /** Each character of `bytes` is one byte in the encoding of the current font. */
  onBytes(bytes: string): void;
}

/** Calls `handler` up to the end of the outermost group. `source` holds one character for each byte of the file. */
export function tokenizeRtf(source: string, handler: RtfHandler): void {
  const pattern = new RegExp(TOKEN_PATTERN);
  let depth = 0;
  for (let tokenCount = 0; ; tokenCount++) {
    assertMarkupSize(tokenCount, depth);
    const match = pattern.exec(source);
    if (match === null) throw new SyntaxError(`rtf ends inside ${depth} groups`);
    const { 0: token, 1: word, 2: digits, 3: hexByte, 4: symbol, 5: brace } = match;
    if (brace === '{') {
      depth++;
      handler.onGroupStart();
    } else if (brace === '}') {
      if (--depth === 0) return;
      handler.onGroupEnd();
    } else if (word === 'bin') {
      // Binary data may hold braces and backslashes.
      pattern.lastIndex += Math.max(0, Number(digits ?? 0));
    } else if (word) {
      handler.onControl(word, digits ? Number(digits) : undefined);
    } else if (hexByte) {
      handler.onBytes(String.fromCharCode(Number.parseInt(hexByte, 16)));
    } else if (symbol === '\\' || symbol === '{' || symbol === '}') {
      // Such a byte can be the second half of a double-byte character.
      handler.onBytes(symbol);
    } else if (symbol) {
      handler.onControl(symbol, undefined);
    } else {
      handler.onBytes(token.replace(LINE_END_PATTERN, ''));
    }
  }
}
