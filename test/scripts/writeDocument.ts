import { strToU8 } from 'fflate/browser';

import { createBoldRunXml, createDocx, createRunXml } from '@/test/scripts/createDocx';
import { createOdt } from '@/test/scripts/createOdt';

type Paragraphs = { text: string; isBold: boolean }[][];

const escapeXml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const escapeRtf = (text: string) =>
  text.replace(/[\\{}]/g, '\\$&').replace(/[^ -~]/g, (codeUnit) => `\\u${(codeUnit.charCodeAt(0) << 16) >> 16}?`);

const FORMATS = {
  docx: {
    writeRun: (text, isBold) => (isBold ? createBoldRunXml : createRunXml)(escapeXml(text)),
    writeParagraph: (runs) => `<w:p>${runs}</w:p>`,
    writeFile: createDocx,
  },
  odt: {
    writeRun: (text, isBold) =>
      `<text:span text:style-name="${isBold ? 'Strong_20_Emphasis' : 'T1'}">${escapeXml(text)}</text:span>`,
    writeParagraph: (runs) => `<text:p>${runs}</text:p>`,
    writeFile: createOdt,
  },
  rtf: {
    writeRun: (text, isBold) => `{\\lang1033\\b${isBold ? '' : '0'} ${escapeRtf(text)}}`,
    writeParagraph: (runs) => `\\pard ${runs}\\par\r\n`,
    writeFile: (body) => strToU8(`{\\rtf1\\ansi ${body}}`),
  },
};

/** Writes the same formatted runs as a file of any word processor type. */
export function writeDocument(type: keyof typeof FORMATS, paragraphs: Paragraphs) {
  const { writeRun, writeParagraph, writeFile } = FORMATS[type];
  return writeFile(
    paragraphs.map((runs) => writeParagraph(runs.map(({ text, isBold }) => writeRun(text, isBold)).join(''))).join(''),
  );
}
