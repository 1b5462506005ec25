import { TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { ScriptFileError } from '@/services/documents/ScriptFileError';

const NON_ASCII_PATTERN = /[\x80-\xFF]/;

/** A font with any other `\fcharset` uses the code page of the document. */
const CODE_PAGES_BY_CHARSET: Partial<Record<number, number>> = {
  0: 1252,
  77: 10000,
  78: 932,
  79: 949,
  80: 936,
  81: 950,
  128: 932,
  129: 949,
  134: 936,
  136: 950,
  161: 1253,
  162: 1254,
  163: 1258,
  177: 1255,
  178: 1256,
  186: 1257,
  204: 1251,
  222: 874,
  238: 1250,
};

/** The label of any other code page is `windows-<number>`. */
const LABELS_BY_CODE_PAGE: Partial<Record<number, string>> = {
  866: 'ibm866',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  10000: 'macintosh',
  10007: 'x-mac-cyrillic',
  65001: 'utf-8',
};

/** The encodings that an RTF file declares: one for the document, and one for each font that differs. */
export class RtfEncodings {
  private documentCodePage = 1252;
  private defaultFontId = 0;
  private readonly codePagesByFontId = new Map<number, number | undefined>();

  /** Ignores a control word that declares no encoding. `fontId` is the font that the font table is defining. */
  applyControl(name: string, parameter: number, fontId = this.defaultFontId): void {
    if (name === 'mac') this.documentCodePage = 10000;
    else if (name === 'ansicpg' && parameter > 0) this.documentCodePage = parameter;
    else if (name === 'deff') this.defaultFontId = parameter;
    else if (name === 'fcharset') this.codePagesByFontId.set(fontId, CODE_PAGES_BY_CHARSET[parameter]);
    else if (name === 'cpg') this.codePagesByFontId.set(fontId, parameter);
  }

  /** Each character of `bytes` is one byte. */
  decodeBytes(bytes: string, fontId = this.defaultFontId): string {
    if (!NON_ASCII_PATTERN.test(bytes)) return bytes;
    const codePage = this.codePagesByFontId.get(fontId) ?? this.documentCodePage;
    try {
      const label = LABELS_BY_CODE_PAGE[codePage] ?? `windows-${codePage}`;
      return new TextDecoder(label, { fatal: true }).decode(latin1fromString(bytes));
    } catch (error) {
      throw new ScriptFileError('undecodable', `cannot decode rtf text in code page ${codePage}`, { cause: error });
    }
  }
}
