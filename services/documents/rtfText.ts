import { latin1toString } from '@exodus/bytes/single-byte.js';

import { assertTextLength } from '@/services/documents/documentLimits';
import { convertOutlineLevel } from '@/services/documents/DocxStyles';
import { Paragraph } from '@/services/documents/Paragraph';
import { RtfEncodings } from '@/services/documents/RtfEncodings';
import { tokenizeRtf, type RtfHandler } from '@/services/documents/rtfTokens';
import type { ScriptTextBuilder } from '@/services/documents/ScriptTextBuilder';

/** Tables of the header, pictures, page headers and footers, field codes, and copies for older readers. */
const SKIPPED_DESTINATION_PATTERN =
  /^(?:(?:font|color|file|rev)tbl|stylesheet|list(?:override)?table|info|pict|(?:header|footer)[lrf]?|fldinst|xe|tc|sp|shprslt|nonshppict|nonesttables)$/;
/** Of the groups that `\*` marks as optional, these hold text: notes, and shapes with text boxes. */
const TEXT_DESTINATIONS = new Set(['footnote', 'shpinst', 'do']);
/** "3", "2.1." or "b)", and not a bullet, which can be any character of a symbol font. */
const LIST_LABEL_PATTERN = /^\(?(?:\d[\d.]*\)?|[a-z]+[.)])$/i;

const CHARACTERS = new Map(
  Object.entries({
    line: '\n',
    tab: '\t',
    emdash: '—',
    endash: '–',
    emspace: ' ',
    enspace: ' ',
    qmspace: ' ',
    bullet: '•',
    lquote: '‘',
    rquote: '’',
    ldblquote: '“',
    rdblquote: '”',
    zwj: '\u200D',
    zwnj: '\u200C',
    '~': '\u00A0',
    _: '-',
  }),
);
/** TextEdit ends a paragraph with a backslash before a line end. */
const PARAGRAPH_ENDS = new Set(['par', '\n', '\r']);
/** These end a paragraph only if it has text, because some writers put `\par` before them. */
const BLOCK_ENDS = new Set(['cell', 'nestcell', 'row', 'sect', 'page', 'column']);

/** A note or a text box collects its own paragraph. */
interface Output {
  paragraph: Paragraph;
  isNote: boolean;
  /** Not decoded, because a bullet is often invalid in the code page of its font. */
  listLabelBytes: string;
}

/** What a group inherits from its parent, and what its end restores. */
interface GroupState {
  output: Output;
  isSkipped: boolean;
  isListLabel: boolean;
  isBold: boolean;
  isHidden: boolean;
  isDeleted: boolean;
  headingLevel: number;
  fontId: number | undefined;
  /** How many bytes follow each `\u` for readers without Unicode. */
  fallbackLength: number;
}

const PLAIN_FORMAT = { isBold: false, isHidden: false, isDeleted: false, fontId: undefined };

class RtfReader implements RtfHandler {
  private readonly encodings = new RtfEncodings();
  private readonly parentStates: GroupState[] = [];
  private state: GroupState = {
    ...PLAIN_FORMAT,
    output: { paragraph: new Paragraph(), isNote: false, listLabelBytes: '' },
    isSkipped: false,
    isListLabel: false,
    headingLevel: 0,
    fallbackLength: 1,
  };
  /** Decoded together, because one character can take two tokens. */
  private pendingBytes = '';
  private fallbackBytesLeft = 0;
  private isDestinationOptional = false;

  constructor(private readonly body: ScriptTextBuilder) {}

  onGroupStart(): void {
    this.flushBytes();
    this.parentStates.push(this.state);
    this.state = { ...this.state };
  }

  onGroupEnd(): void {
    this.flushBytes();
    const parentState = this.parentStates.pop() ?? this.state;
    const { output } = this.state;
    if (output !== parentState.output) {
      if (output.isNote) parentState.output.paragraph.appendCue(output.paragraph.getPlainText());
      else this.endBlock();
    }
    this.state = parentState;
  }

  onBytes(bytes: string): void {
    const skippedCount = Math.min(this.fallbackBytesLeft, bytes.length);
    this.fallbackBytesLeft -= skippedCount;
    if (this.state.isSkipped) return;
    if (this.state.isListLabel) this.state.output.listLabelBytes += bytes.slice(skippedCount);
    else this.pendingBytes += bytes.slice(skippedCount);
  }

  onControl(name: string, parameter: number | undefined): void {
    this.flushBytes();
    const { state } = this;
    const isSkippedDestination = this.isDestinationOptional
      ? !TEXT_DESTINATIONS.has(name)
      : SKIPPED_DESTINATION_PATTERN.test(name);
    state.isSkipped ||= isSkippedDestination;
    this.isDestinationOptional = name === '*';
    // The font table is skipped as text, but it declares the encodings.
    if (name === 'f') state.fontId = parameter;
    this.encodings.applyControl(name, parameter ?? 0, state.fontId);
    if (state.isSkipped) return;

    const character = CHARACTERS.get(name);
    if (character !== undefined) this.appendText(character);
    else if (PARAGRAPH_ENDS.has(name)) this.readParagraphMark();
    else if (BLOCK_ENDS.has(name)) this.endBlock();
    else this.applyControl(name, parameter);
  }

  /** Ends the current paragraph if it has text. */
  endBlock(): void {
    this.flushBytes();
    if (!this.state.output.paragraph.isBlank()) this.endParagraph();
  }

  private applyControl(name: string, parameter: number | undefined): void {
    const { state } = this;
    switch (name) {
      case 'u':
        // The parameter is a signed 16-bit code unit, which `fromCharCode` wraps around.
        this.appendText(String.fromCharCode(parameter ?? 0));
        this.fallbackBytesLeft = state.fallbackLength;
        break;
      case 'uc':
        state.fallbackLength = Math.max(0, parameter ?? 1);
        break;
      case 'b':
        state.isBold = parameter !== 0;
        break;
      case 'v':
        state.isHidden = parameter !== 0;
        break;
      case 'deleted':
        state.isDeleted = parameter !== 0;
        break;
      case 'plain':
        Object.assign(state, PLAIN_FORMAT);
        break;
      case 'pard':
        state.headingLevel = 0;
        break;
      case 'outlinelevel':
        state.headingLevel = convertOutlineLevel(parameter ?? 0);
        break;
      case 'listtext':
      case 'pntext':
        state.isListLabel = true;
        state.output.listLabelBytes = '';
        break;
      case 'footnote':
      case 'shptxt':
      case 'dptxbxtext':
        state.output = { paragraph: new Paragraph(), isNote: name === 'footnote', listLabelBytes: '' };
    }
  }

  private flushBytes(): void {
    this.fallbackBytesLeft = 0;
    if (this.pendingBytes === '') return;
    // A character takes at most four bytes.
    assertTextLength(this.pendingBytes.length / 4, this.body.maxLength);
    this.appendText(this.encodings.decodeBytes(this.pendingBytes, this.state.fontId));
    this.pendingBytes = '';
  }

  private appendText(text: string): void {
    const { output, isBold, isHidden, isDeleted, isListLabel } = this.state;
    if (!isHidden && !isDeleted && !isListLabel) output.paragraph.appendText(text, isBold);
  }

  private readParagraphMark(): void {
    if (!this.state.isDeleted) this.endParagraph();
  }

  private endParagraph(): void {
    const { output, headingLevel } = this.state;
    if (output.isNote) return output.paragraph.appendText(' ');
    output.paragraph.headingLevel = headingLevel;
    const listLabel = output.listLabelBytes.trim();
    if (LIST_LABEL_PATTERN.test(listLabel)) output.paragraph.prependListLabel(listLabel);
    this.body.addParagraph(output.paragraph);
    output.paragraph = new Paragraph();
    output.listLabelBytes = '';
  }
}

/** Adds the visible text of an .rtf file to `body`, with its tracked changes accepted. */
export function readRtf(bytes: Uint8Array, body: ScriptTextBuilder): void {
  const reader = new RtfReader(body);
  tokenizeRtf(latin1toString(bytes), reader);
  reader.endBlock();
}
