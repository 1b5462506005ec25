import { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding.js';
import { buf as computeCrc32 } from 'crc-32';
import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate/browser';

import { assertFileSize } from '@/services/documents/documentLimits';
import { ScriptFileError } from '@/services/documents/ScriptFileError';
import { XmlStream, type XmlHandler } from '@/services/documents/XmlStream';

/** Deflate expands at most 1,032 times, so one chunk unpacks to about 1 MB at most. */
const CHUNK_BYTES = 1024;
const DIRECTORY_HEADER = { signature: 0x02014b50, crcOffset: 16, minBytes: 46 };

/** The ZIP container of a .docx or .odt file. Methods throw `ScriptFileError` for a limit, and other errors for damage. */
export class XmlArchive {
  private readonly entries: UnzipFileInfo[] = [];

  constructor(private readonly bytes: Uint8Array) {
    unzipSync(bytes, {
      filter: (entry) => {
        // fflate trusts the declared entry count, which ZIP64 lets a small file set to billions.
        if (this.entries.push(entry) * DIRECTORY_HEADER.minBytes > bytes.length) {
          throw new ScriptFileError('damaged', `archive declares more entries than ${bytes.length} bytes hold`);
        }
        return false;
      },
    });
    assertFileSize(this.entries.reduce((totalBytes, entry) => totalBytes + entry.originalSize, 0));
  }

  hasEntry(namePattern: RegExp): boolean {
    return this.entries.some(({ name }) => namePattern.test(name));
  }

  /** Parses the first matching entry, if any, while it is unpacked, so a handler that throws also ends the unpacking. */
  parseEntry(namePattern: RegExp, handler: XmlHandler): void {
    const entry = this.entries.find(({ name }) => namePattern.test(name));
    if (!entry) return;
    const stream = new XmlStream(handler);
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    this.unpackEntry(entry, (chunk) => {
      decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8', { fatal: true });
      stream.writeText(decoder.decode(chunk, { stream: true }));
    });
    stream.finishParsing();
  }

  /** Streams, because `unzipSync` trusts the declared size: it inflates an understated entry to its end and truncates it. */
  private unpackEntry(entry: UnzipFileInfo, onChunk: (chunk: Uint8Array) => void): void {
    let unpackedBytes = 0;
    let crc = 0;
    let isComplete = false;
    // fflate catches what `ondata` throws and calls it again with the error, so chunks are handled outside it.
    const chunks: Uint8Array[] = [];
    const unzip = new Unzip((file) => {
      if (file.name !== entry.name) return;
      file.ondata = (error, chunk, isFinal) => {
        if (error) throw error;
        if (chunk.length > 0) chunks.push(chunk);
        isComplete = isFinal;
      };
      file.start();
    });
    unzip.register(UnzipInflate);

    for (let offset = 0; offset < this.bytes.length && !isComplete; offset += CHUNK_BYTES) {
      unzip.push(this.bytes.subarray(offset, offset + CHUNK_BYTES));
      for (const chunk of chunks.splice(0)) {
        unpackedBytes += chunk.length;
        assertFileSize(unpackedBytes);
        crc = computeCrc32(chunk, crc);
        onChunk(chunk);
      }
    }
    if (unpackedBytes !== entry.originalSize) {
      throw new RangeError(`${entry.name} unpacks to ${unpackedBytes} bytes but declares ${entry.originalSize}`);
    }
    if (!this.isCrcDeclared(crc)) throw new RangeError(`${entry.name} fails its CRC-32 check`);
  }

  /** fflate neither verifies nor exposes an entry's CRC-32, and a damaged stream can inflate to plausible text. */
  private isCrcDeclared(crc: number): boolean {
    const view = new DataView(this.bytes.buffer, this.bytes.byteOffset, this.bytes.length);
    for (let offset = this.bytes.length - DIRECTORY_HEADER.minBytes; offset >= 0; offset--) {
      const isHeader = view.getUint32(offset, true) === DIRECTORY_HEADER.signature;
      if (isHeader && view.getInt32(offset + DIRECTORY_HEADER.crcOffset, true) === crc) return true;
    }
    return false;
  }
}
