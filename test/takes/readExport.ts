import { strFromU8, unzipSync } from 'fflate/browser';
import { DomUtils, parseDocument } from 'htmlparser2';

/** The text of each file of a zip, by its extension. */
export function readZip(bytes: Uint8Array): Record<string, string> {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([fileName, content]) => [fileName.split('.').at(-1), strFromU8(content)]));
}

/** For each element named `tagName`: its attributes, and the text of its child elements by their names. */
export function readElements(xml: string, tagName: string): Record<string, string>[] {
  return DomUtils.getElementsByTagName(tagName, parseDocument(xml, { xmlMode: true })).map(({ attribs, children }) => {
    const fields = children.flatMap((child) => ('attribs' in child ? [[child.name, DomUtils.textContent(child)]] : []));
    return { ...attribs, ...Object.fromEntries(fields) };
  });
}

/** An FCPXML time, such as "75/30s". */
function parseTimeSec(time: string): number {
  const [numerator, denominator = 1] = time.slice(0, -1).split('/').map(Number);
  return numerator / denominator;
}

/** The part of a file that each clip of an FCPXML timeline shows. */
export function readClips(fcpxml: string) {
  return readElements(fcpxml, 'asset-clip').map(({ name, start, duration }) => ({
    fileName: name,
    startSec: parseTimeSec(start),
    endSec: parseTimeSec(start) + parseTimeSec(duration),
  }));
}
