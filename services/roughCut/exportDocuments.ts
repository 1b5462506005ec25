import { strToU8, zipSync } from 'fflate/browser';

import type { BinaryDocument, TextDocument } from '@/services/platform/DocumentExchange';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { createCut } from '@/services/roughCut/createCut';
import { createSequence } from '@/services/roughCut/createSequence';
import { writeCaptions } from '@/services/roughCut/writeCaptions';
import { writeChapters } from '@/services/roughCut/writeChapters';
import { writeFcpxml } from '@/services/roughCut/writeFcpxml';
import { writeTakeList, type TakeListText } from '@/services/roughCut/writeTakeList';
import { writeXmeml } from '@/services/roughCut/writeXmeml';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';
import { createNamePrefix } from '@/services/takes/takeNames';

export interface ExportSource {
  index: ScriptIndex;
  /** The script's takes, oldest first. */
  takes: Take[];
  text: TakeListText;
}

export function createTakeListDocument({ index, takes, text }: ExportSource): TextDocument {
  const fileName = `${createNamePrefix(index.script.title, null)}_takes.csv`;
  return { fileName, mimeType: 'text/csv', text: writeTakeList(takes, text) };
}

/** A zip of the timeline in both formats, captions, chapters and take list. The cut must not be empty. */
export function createRoughCutDocument(
  source: ExportSource,
  { clock, wordBreaker }: Pick<ServicePlatform, 'clock' | 'wordBreaker'>,
): BinaryDocument {
  const { index, takes } = source;
  const sequence = createSequence(index.script.title, index.parsed, createCut(index, takes));
  const namePrefix = createNamePrefix(index.script.title, null);
  const takeList = createTakeListDocument(source);
  const files = {
    [`${namePrefix}_rough-cut.fcpxml`]: strToU8(writeFcpxml(sequence)),
    [`${namePrefix}_rough-cut.xml`]: strToU8(writeXmeml(sequence)),
    [`${namePrefix}_captions.srt`]: strToU8(writeCaptions(index, sequence, wordBreaker)),
    [`${namePrefix}_chapters.txt`]: strToU8(writeChapters(index.parsed, sequence)),
    [takeList.fileName]: strToU8(takeList.text),
  };
  // Without a JIT, compressing would take longer than everything else, to save a few hundred kilobytes.
  const bytes = zipSync(files, { level: 0, mtime: clock.getDate() });
  return { fileName: `${namePrefix}_rough-cut.zip`, mimeType: 'application/zip', bytes };
}
