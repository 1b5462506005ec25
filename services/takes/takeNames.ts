import { utf8fromString } from '@exodus/bytes/utf8.js';

const DEFAULT_NAME_PREFIX = 'Viewpair';
// File systems allow 255 bytes, of which Android takes 20 for the name of a pending file.
const MAX_TITLE_BYTES = 96;
const MAX_SECTION_BYTES = 64;

/** Apostrophes, joiners and emoji selectors, which are dropped without splitting a word. */
const IGNORED_CHARACTERS = /['’\u200c]|\u200d|[\u20e3\ufe00-\ufe0f]/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;

/** Joins the words of `text`, in any writing system, with hyphens. The result has at most `maxBytes` in UTF-8. */
export function toNamePart(text: string, maxBytes = MAX_TITLE_BYTES): string {
  const words = text.normalize('NFC').replace(IGNORED_CHARACTERS, '').match(WORD) ?? [];
  let part = '';
  for (const character of words.join('-').match(CHARACTER_WITH_MARKS) ?? []) {
    if (utf8fromString(part + character).length > maxBytes) break;
    part += character;
  }
  return part.replace(/-$/, '');
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function joinPrefix(title: string, section: string): string {
  const parts = [toNamePart(title) || DEFAULT_NAME_PREFIX, toNamePart(section, MAX_SECTION_BYTES)];
  return parts.filter((part) => part !== '').join('_');
}

/** As "Lighting-on-a-budget_02-Key-light". `section` is null for a script without headings. */
export function createNamePrefix(scriptTitle: string, section: { number: number; title: string } | null): string {
  return joinPrefix(scriptTitle, section === null ? '' : `${padNumber(section.number)} ${section.title}`);
}

/** Makes any text safe as the start of a file name, and leaves a result of `createNamePrefix` unchanged. */
export function sanitizeNamePrefix(namePrefix: string): string {
  const [title, ...sectionParts] = namePrefix.split('_');
  return joinPrefix(title, sectionParts.join(' '));
}

interface FileNameParts {
  /** A result of `sanitizeNamePrefix`. */
  namePrefix: string;
  takeNumber: number;
  date: Date;
  extension: string;
}

/** As "…_T03_20270109-1412.mp4", in local time. A name among `usedNames`, in any case, gets a counter. */
export function createFileName(
  { namePrefix, takeNumber, date, extension }: FileNameParts,
  usedNames: string[],
): string {
  const day = `${date.getFullYear()}${padNumber(date.getMonth() + 1)}${padNumber(date.getDate())}`;
  const stem = `${namePrefix}_T${padNumber(takeNumber)}_${day}-${padNumber(date.getHours())}${padNumber(date.getMinutes())}`;
  const lowerCaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  let fileName = `${stem}.${extension}`;
  for (let counter = 2; lowerCaseNames.has(fileName.toLowerCase()); counter++) {
    fileName = `${stem}-${counter}.${extension}`;
  }
  return fileName;
}
