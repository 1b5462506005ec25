import { buf as computeCrc32 } from 'crc-32';
import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate/browser';

import { assertFileSize } from '@/services/scripts/fileSizeLimit';
import { ScriptFileError } from '@/services/scripts/ScriptFileError';

/** Word for the web names the main part document2.xml. */
const MAIN_PART_PATTERN = /^word\/document\d*\.xml$/;
/** Deflate expands at most 1,032 times, so one chunk unpacks to about 4 MB at most. */
const CHUNK_BYTES = 4096;
const DIRECTORY_HEADER = { signature: 0x02014b50, crcOffset: 16, minBytes: 46 };

function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** fflate neither verifies nor exposes an entry's CRC-32, and a damaged stream can inflate to plausible text. */
function isCrcDeclared(archive: Uint8Array, crc: number): boolean {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  for (let offset = archive.length - DIRECTORY_HEADER.minBytes; offset >= 0; offset--) {
    const isHeader = view.getUint32(offset, true) === DIRECTORY_HEADER.signature;
    if (isHeader && view.getInt32(offset + DIRECTORY_HEADER.crcOffset, true) === crc) return true;
  }
  return false;
}

/** Streams, because `unzipSync` trusts the declared size: it inflates an understated entry to its end and truncates it. */
function unpackEntry(archive: Uint8Array, entry: UnzipFileInfo): Uint8Array {
  const output = new Uint8Array(entry.originalSize);
  let unpackedBytes = 0;
  let isComplete = false;

  const unzip = new Unzip((file) => {
    if (file.name !== entry.name) return;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      if (unpackedBytes + chunk.length <= output.length) output.set(chunk, unpackedBytes);
      unpackedBytes += chunk.length;
      isComplete = isFinal;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length && !isComplete; offset += CHUNK_BYTES) {
    unzip.push(archive.subarray(offset, offset + CHUNK_BYTES));
    assertFileSize(unpackedBytes);
  }
  if (unpackedBytes !== entry.originalSize) {
    throw new RangeError(`${entry.name} unpacks to ${unpackedBytes} bytes but declares ${entry.originalSize}`);
  }
  if (!isCrcDeclared(archive, computeCrc32(output))) throw new RangeError(`${entry.name} fails its CRC-32 check`);
  return output;
}

/** Returns the XML bytes of a .docx file's body. Pictures and the other parts are not unpacked. */
export function unpackDocxMainPart(archive: Uint8Array): Uint8Array {
  try {
    const entries = listEntries(archive);
    assertFileSize(entries.reduce((totalBytes, entry) => totalBytes + entry.originalSize, 0));
    const mainPart = entries.find((entry) => MAIN_PART_PATTERN.test(entry.name));
    if (!mainPart) throw new RangeError('archive has no word/document.xml entry');
    return unpackEntry(archive, mainPart);
  } catch (error) {
    if (error instanceof ScriptFileError) throw error;
    throw new ScriptFileError('damaged', 'archive is damaged or is not a .docx file', { cause: error });
  }
}
