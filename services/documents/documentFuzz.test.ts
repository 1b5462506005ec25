import * as fc from 'fast-check';
import { strToU8 } from 'fflate/browser';

import { extractDocumentText } from '@/services/documents/documentText';
import { reflowText } from '@/services/documents/reflowText';
import { createDocx } from '@/test/scripts/createDocx';
import { createOdt } from '@/test/scripts/createOdt';
import { writeDocument } from '@/test/scripts/writeDocument';

const SETTINGS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 100) };

const word = fc.string({ unit: fc.constantFrom(...'aZ7é&<>\\{}\'"?-好ก😀'), minLength: 1 });
const run = fc.record({ text: word.map((text) => `${text} `), isBold: fc.boolean() });
const paragraphs = fc.array(fc.array(run, { minLength: 1 }), { minLength: 1, maxLength: 4 });

function joinFragments(...fragments) {
  return fc.string({ unit: fc.constantFrom(...fragments), maxLength: 40, size: 'max' });
}

function readText(type, bytes) {
  return extractDocumentText(`Talk.${type}`, bytes, 50_000);
}

/** Readers report any error as `damaged`, so a programming error shows only as the cause. */
function expectTextOrRefusal(type, bytes) {
  try {
    readText(type, bytes);
  } catch (error) {
    expect(error.name).toBe('ScriptFileError');
    expect(String(error.cause ?? '')).not.toMatch(/undefined|null|not a function/);
  }
}

describe.each(['docx', 'odt', 'rtf'])('.%s', (type) => {
  test('gives every word of a generated document in order', () => {
    const property = fc.property(paragraphs, (content) => {
      const expectedLines = content.map((runs) =>
        runs
          .map(({ text }) => text)
          .join('')
          .trim(),
      );

      expect(readText(type, writeDocument(type, content)).replaceAll('**', '')).toBe(expectedLines.join('\n'));
    });
    fc.assert(property, SETTINGS);
  });

  test('gives text or a refusal when bytes are replaced', () => {
    const property = fc.property(paragraphs, fc.array(fc.tuple(fc.nat(), fc.nat(255))), (content, replacements) => {
      const bytes = writeDocument(type, content);
      for (const [offset, byte] of replacements) bytes[offset % bytes.length] = byte;

      expectTextOrRefusal(type, bytes);
    });
    fc.assert(property, SETTINGS);
  });
});

function generateXml(...startTags) {
  return joinFragments('word ', ...startTags.flatMap((tag) => [`<${tag}>`, `<${tag}/>`, `</${tag.split(' ')[0]}>`]));
}

test.each([
  [
    'rtf',
    joinFragments(
      ...`{ } { } \\ \\* \\u \\uc \\bin \\'e9 \\' - 7 99999999999 \\par \\cell \\footnote \\shptxt \\outlinelevel \\fcharset128 word`.split(
        ' ',
      ),
    ).map((body) => strToU8(`{\\rtf1 ${body}}}}`)),
  ],
  [
    'docx',
    generateXml(
      'w:p',
      'w:r',
      'w:t',
      'w:pPr',
      'w:rPr',
      'w:del',
      'w:outlineLvl',
      'w:footnote',
      'w:footnoteReference',
      'w:symEx',
    ).map((xml) => createDocx(xml)),
  ],
  [
    'odt',
    generateXml(
      'text:p',
      'text:h text:outline-level="-4"',
      'text:span',
      'text:s text:c="x"',
      'text:note',
      'text:note-citation',
    ).map((xml) => createOdt(xml)),
  ],
])('.%s gives text or a refusal for markup in any order', (type, files) => {
  fc.assert(
    fc.property(files, (bytes) => expectTextOrRefusal(type, bytes)),
    SETTINGS,
  );
});

test('.md keeps every word among any marks', () => {
  const markdown = joinFragments(
    ...'# * ** _ ` ``` ~~~ < > [ ] ]: ]( ) ![ | |-| - 1. \\ <b> </b> <style>'.split(' '),
    ' ',
    '\n',
    '\n\n',
    'Word',
    'Word',
    ' Word ',
  );
  const property = fc.property(markdown, (source) => {
    expect(readText('md', strToU8(source)).match(/Word/g)).toEqual(source.match(/Word/g));
  });
  fc.assert(property, SETTINGS);
});

test('reflowText changes only white space', () => {
  const property = fc.property(
    joinFragments('\n', ' ', 'some lower case words', 'End.', '- ', '好好好好好好'),
    (text) => {
      expect(reflowText(text).replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    },
  );
  fc.assert(property, SETTINGS);
});
