import { strToU8 } from 'fflate/browser';

import { parseScriptFile } from '@/services/scripts/parseScriptFile';

test.each([
  ['headings', '# One\nText\n\nTwo\n---', '# One\n\nText\n\n## Two'],
  ['emphasis and code', '**Bold**, _italic_, ~~struck~~ and `code`', '**Bold**, italic, struck and code'],
  ['characters that are not markup', '2 * 3 < 7 in my_file_name #1', '2 * 3 < 7 in my_file_name #1'],
  ['escapes and entities', 'Hi\\! 1\\. Q&amp;A &copy; &#8212;', 'Hi! 1. Q&A © —'],
  ['links', '[one](https://example.com) [two][2]\n\n[2]: https://example.com', 'one two'],
  ['line breaks', 'one  \ntwo\nthree<br>four', 'one\ntwo\nthree\nfour'],
  ['lists', '- one\n  1. two\n- [x] three\n\nText', 'one\n1. two\nthree\n\nText'],
  ['quotes and rules', '> one\n\n***\n\ntwo', 'one\n\ntwo'],
  ['a code block', '```js\n*one*\n```\ntwo', '*one*\n\ntwo'],
  ['bold HTML', 'Use <b>this</b> tag: <b>', 'Use **this** tag: <b>'],
  ['bold over two lines', '__one\ntwo__', '**one**\n**two**'],
  ['indented prose', '    **Hello** there', '**Hello** there'],
  ["a picture's description as a cue", '![the lamp](lamp.png)', '[the lamp]'],
  ['a cell beyond the header', '|A|B|\n|-|-|\n||two|three|', 'A\nB\ntwo\nthree'],
  ['words on a fence line', '~~~ Part two\nHello', 'Part two\nHello'],
  ['a line below a divider of angle brackets', `${'>'.repeat(120)}\nHello`, 'Hello'],
  [
    'a hard-wrapped paragraph',
    'Put the phone at **eye level** and take two steps back, so that the\nlight falls on you.',
    'Put the phone at **eye level** and take two steps back, so that the light falls on you.',
  ],
  ['a table', '| Shot | Line |\n|---|---|\n| Wide | Hello |', 'Shot\nLine\nWide\nHello'],
  ['HTML', '<!-- note -->\n<div><p>one</p><p>two</p></div>\n\n<u>three</u>', 'one\ntwo\n\nthree'],
  ['front matter', '---\ntitle: Talk\ntags:\n  - video\n---\nText', 'Text'],
  ['front matter with trailing spaces', '---  \ntitle: Talk  \n---  \nText', 'Text'],
  ['a no-break space after a marker', '#\u00A0One\n-\u00A0two', '# One\n\ntwo'],
  ['dialogue between two rules', '---\nHost: Hello\n\n---\nText', 'Host: Hello\n\nText'],
  [
    'an embedded picture',
    `one\n\n![][image1]\n\ntwo\n\n[image1]: <data:image/png;base64,${'A'.repeat(600_000)}>`,
    'one\n\ntwo',
  ],
])('reads %s', (_description, markdown, expectedBody) => {
  expect(parseScriptFile('Talk.md', strToU8(markdown)).body).toBe(expectedBody);
});

test.each([
  ['directions in angle brackets', 'I am <name>. <smile>\n\n<cut to the desk>\n\nHello.'],
  ['a tag that the script talks about', 'First.\n\n<script> holds code, and <div> groups it.\n\nLast.'],
  ['a cue that looks like a checkbox', '[X] marks the spot.'],
  ['an unclosed comment', '<!-- starts a comment.\n\nLast.'],
  ['speaker lines', '[Ana]: Hello!\n\n[Ben]: Thanks.\n\n[嘉宾]: 谢谢邀请。\n\n[Ana] waves.'],
  ['an address after a cue', '[On screen]: https://example.com'],
  ['a remark after a cue', '[wave](twice)'],
  ['a year that starts a sentence', '1999. We had no phones.'],
  ['a year on its own', '1999.'],
  ['a countdown', '3. Light\n2. Sound\n1. Story'],
  ['multiplication', 'Is 6*7 more than 5*8?'],
])('keeps %s as typed', (_description, markdown) => {
  expect(parseScriptFile('Talk.md', strToU8(markdown)).body).toBe(markdown);
});

test('leaves the marks out when only they pass the length limit', () => {
  expect(parseScriptFile('Talk.md', strToU8(`**${'x'.repeat(50_000)}**`)).body).toBe('x'.repeat(50_000));
});
