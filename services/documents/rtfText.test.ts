import { parseScriptFile } from '@/services/scripts/parseScriptFile';

const HEADER =
  '{\\rtf1\\ansi\\ansicpg1252{\\fonttbl{\\f0\\fcharset0 Arial;}{\\f1\\fcharset204 Arial;}{\\f2\\fcharset128 Mincho;}}\r\n';

test.each([
  ['paragraphs, a line break and a tab', 'a\\par\r\nb\\line c\\tab d', 'a\nb\nc\td'],
  ["TextEdit's paragraph and line breaks", 'a\\\nb\\uc0\\u8232 c', 'a\nb\nc'],
  ['a word across a line end of the file', 'tele\r\nprompter', 'teleprompter'],
  ['escaped and named characters', '\\{a\\\\b\\} it\\rquote s \\emdash', '{a\\b} it’s —'],
  ["the document's code page", "Caf\\'e9 \\'80", 'Café €'],
  ["a font's code page", "{\\f1 \\'c4\\'e0} \\'e9", 'Да é'],
  ['double-byte characters whose second byte is ASCII', "\\f2 \\'83A\\'83\\\\", 'アソ'],
  ['Unicode without its fallback', "\\u20320?\\uc2\\u22909\\'ba\\'c3!", '你好!'],
  ['a surrogate pair of negative parameters', '\\u-10179?\\u-8704?', '😀'],
  ['bold to the end of its group', 'a {\\b b} c \\b d\\b0  e', 'a **b** c **d** e'],
  ['a heading', '\\pard\\outlinelevel1\\b One\\b0\\par\\pard two', '## One\ntwo'],
  ["Word's list number", '{\\listtext\\pard\\plain 3.\\tab}\\pard one\\par two', '3. one\ntwo'],
  ["WordPad's list letter", '{\\pntext\\f0 b)\\tab}{\\*\\pn\\pnlcltr{\\pntxta )}}one', 'b) one'],
  ["TextEdit's list number", '{\\listtext\t1\t}one', '1 one'],
  [
    'no bullet',
    "{\\listtext\\f2 \\'9f\\tab}one\\par{\\listtext o\\tab}two\\par{\\listtext\\u8226?}three",
    'one\ntwo\nthree',
  ],
  ['a field as its result', '{\\field{\\*\\fldinst HYPERLINK "https://example.com"}{\\fldrslt one}}', 'one'],
  ['a table cell per line', '\\trowd one\\par\\cell two\\cell\\row', 'one\ntwo'],
  ['a footnote as a cue', 'one{\\footnote\\pard two\\par three} four', 'one [two three] four'],
  ['a text box once', 'one{\\shp{\\*\\shpinst{\\sp{\\sn a}{\\sv 1}}{\\shptxt Box\\par}}{\\shprslt Box}}', 'Box\none'],
  ['no hidden or deleted text', 'one{\\v  hidden}{\\deleted  old\\par} two', 'one two'],
  ['no title, page header or unknown group', '{\\info{\\title T}}{\\header H}{\\*\\future F}one', 'one'],
  ['past binary data that holds braces', '{\\pict\\bin3 }}\\}one', 'one'],
])('reads %s', (_description, content, expectedBody) => {
  expect(parseScriptFile('Talk.rtf', Buffer.from(`${HEADER}${content}}\0`)).body).toBe(expectedBody);
});

test.each(['Talk.doc', 'Talk.txt'])('reads RTF that is named %s', (fileName) => {
  expect(parseScriptFile(fileName, Buffer.from(`${HEADER}one}`)).body).toBe('one');
});
