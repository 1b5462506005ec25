import { createFileName, createNamePrefix, sanitizeNamePrefix } from '@/services/takes/takeNames';

const PARTS = { namePrefix: 'Intro', takeNumber: 3, date: new Date(2027, 0, 9, 14, 12), extension: 'mp4' };

test('names a file by script, section, take and time', () => {
  const namePrefix = createNamePrefix('Lighting on a budget', { number: 2, title: 'Key light' });

  expect(createFileName({ ...PARTS, namePrefix }, [])).toBe('Lighting-on-a-budget_02-Key-light_T03_20270109-1412.mp4');
});

test('adds a counter to a name that is in use, in any case', () => {
  const usedNames = ['INTRO_T03_20270109-1412.mp4', 'Intro_T03_20270109-1412-2.mp4'];

  expect(createFileName(PARTS, usedNames)).toBe('Intro_T03_20270109-1412-3.mp4');
});

describe.each([
  ['Licht für 5 €?', 'Licht-für-5'],
  ['Don’t panic', 'Dont-panic'],
  ['Cafe\u0301', 'Café'],
  ['予算内の照明', '予算内の照明'],
  ['कम बजट में रोशनी', 'कम-बजट-में-रोशनी'],
  ['إضاءة بميزانية', 'إضاءة-بميزانية'],
  ['a/b\\c:d*e?"<f>|g_h.', 'a-b-c-d-e-f-g-h'],
  ['\u202egpj.exe\u0000', 'gpj-exe'],
  ['❤️ 🎬', 'Viewpair'],
])('the title %j', (title, expected) => {
  test(`becomes ${expected}`, () => {
    expect(createNamePrefix(title, null)).toBe(expected);
  });

  test('gives a prefix that the camera leaves unchanged', () => {
    const namePrefix = createNamePrefix(title, { number: 1, title });

    expect(sanitizeNamePrefix(namePrefix)).toBe(namePrefix);
  });
});

test('the camera removes a path from a prefix', () => {
  expect(sanitizeNamePrefix('../../.hidden_a_/b')).toBe('hidden_a-b');
});

test('the longest name leaves room for the 20 bytes that Android adds to a pending file', () => {
  const namePrefix = sanitizeNamePrefix(`${'𠮷'.repeat(80)}_${'𠮷'.repeat(80)}`);

  expect(Buffer.byteLength(createFileName({ ...PARTS, namePrefix, takeNumber: 9999 }, []))).toBe(185);
});

test('shortening keeps a letter with its marks', () => {
  expect(createNamePrefix(`a${'ที่'.repeat(20)}`, null)).toBe(`a${'ที่'.repeat(10)}`);
});
