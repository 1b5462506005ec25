import { reflowText } from '@/services/documents/reflowText';

const ENGLISH =
  'Put the phone at eye level and take two steps back. Find a window and turn until the light falls on one side of your face. Now lock the exposure, so the picture stays the same when you move your hands.';
const GERMAN =
  'Stell das Handy auf Augenhöhe und geh zwei Schritte zurück. Such dir ein Fenster und dreh dich, bis das Licht auf eine Seite von deinem Gesicht fällt. Sperr dann die Belichtung, damit das Bild gleich bleibt.';
const CHINESE =
  '把手机放在与眼睛同高的位置然后后退两步，找一扇窗户慢慢转身直到光线落在脸的一侧。现在锁定曝光这样你挥手的时候画面也不会变化，最后点一下屏幕上的眼睛来对焦。';

function wrapText(text, column) {
  return text.replace(new RegExp(`(.{1,${column}})(?: |$)`, 'g'), '$1\n').trimEnd();
}

test.each([40, 60, 72, 80, 120])('joins paragraphs that were wrapped at column %i', (column) => {
  expect(reflowText(`${wrapText(ENGLISH, column)}\n\n${wrapText(GERMAN, column)}`)).toBe(`${ENGLISH}\n\n${GERMAN}`);
});

test('joins lines whose accents are separate characters', () => {
  expect(reflowText(wrapText(`${ENGLISH} ${'éé '.repeat(20)}fin.`, 40).normalize('NFD'))).not.toContain('\n');
});

test('joins Chinese lines without a space', () => {
  expect(reflowText(CHINESE.replace(/.{30}/g, '$&\n'))).toBe(CHINESE);
});

describe.each([
  [
    'a poem',
    'The morning light is on the kitchen wall\nAnd all the cups are standing in a row\nI hear the neighbors talking in the hall\nAbout the places where they never go',
  ],
  ['a poem in lower case', 'the kettle hums\nand nobody is listening to it at all\nso it stops\nand waits'],
  [
    'a list',
    '- a tripod that reaches up to your eye level and stands firmly\n- a second phone that still holds its charge for an hour or so\n- a window',
  ],
  [
    'one sentence on each line',
    'Put the phone at eye level and then take two steps back from it.\nFind a window and turn until the light falls on your face.',
  ],
  [
    'dialogue',
    'ANA: I always film with the back lens because it sees so much more\nBEN: And how do you know that you are in the frame',
  ],
  [
    'a heading and a cue',
    '# How to film yourself with the back lens and still see the picture\nstart here\n[wave]\nhello',
  ],
])('%s', (_description, text) => {
  test('keeps its line breaks', () => {
    expect(reflowText(text)).toBe(text);
  });

  test('keeps its line breaks beside wrapped prose', () => {
    expect(reflowText(`${wrapText(ENGLISH, 80)}\n\n${text}`)).toBe(`${ENGLISH}\n\n${text}`);
  });
});
