import { parseScriptFile } from '@/services/scripts/parseScriptFile';
import { createOdt } from '@/test/scripts/createOdt';

const STYLES = `
<style:style style:name="Bold"><style:text-properties fo:font-weight="bold"/></style:style>
<style:style style:name="Normal"><style:text-properties fo:font-weight="normal"/></style:style>
<style:style style:name="Hidden"><style:text-properties text:display="none"/></style:style>
<style:style style:name="P1" style:parent-style-name="Heading_20_2"/>`;

function readBody(bodyXml) {
  return parseScriptFile('Talk.odt', createOdt(bodyXml, STYLES)).body;
}

test.each([
  ['spaces, a tab and a line break', 'a<text:s text:c="2"/>b<text:tab/>c<text:line-break/>d', 'a  b\tc\nd'],
  ['white space in the XML as one space', 'one\n   two', 'one two'],
  ['bold', 'one <text:span text:style-name="Bold">two</text:span>', 'one **two**'],
  ['no hidden text', 'one<text:span text:style-name="Hidden"> two</text:span>', 'one'],
  ['a link', '<text:a xlink:href="https://example.com">one</text:a>', 'one'],
  ['no comment', 'one<office:annotation><dc:creator>A</dc:creator><text:p>two</text:p></office:annotation>', 'one'],
  [
    'a footnote as a cue',
    'one<text:note><text:note-citation>1</text:note-citation><text:note-body><text:p>two</text:p></text:note-body></text:note>',
    'one [two]',
  ],
  [
    'a text box before its paragraph',
    'one<draw:frame><draw:text-box><text:p>Box</text:p></draw:text-box><svg:title>Frame</svg:title></draw:frame>',
    'Box\none',
  ],
])('reads %s', (_description, paragraphContent, expectedBody) => {
  expect(readBody(`<text:p>${paragraphContent}</text:p>`)).toBe(expectedBody);
});

test.each([
  ['a heading', '<text:h text:outline-level="3">one</text:h>', '### one'],
  ['a paragraph with a heading style', '<text:p text:style-name="P1">one</text:p>', '## one'],
  [
    'a normal span in a bold paragraph',
    '<text:p text:style-name="Bold">one <text:span text:style-name="Normal">two</text:span></text:p>',
    '**one** two',
  ],
  [
    'no tracked deletion',
    '<text:tracked-changes><text:p>old</text:p></text:tracked-changes><text:p>one</text:p>',
    'one',
  ],
])('reads %s', (_description, bodyXml, expectedBody) => {
  expect(readBody(bodyXml)).toBe(expectedBody);
});
