import * as fc from 'fast-check';

import { countWords, findWordLimit, getReadingTimeMs, tokenizeText } from '@/services/scriptText/wordCount';

const mixedText = fc.string({
  unit: fc.constantFrom(...'ab7 \n.—語の𠮷カーｶﾞกน้ำ\u0301\u3099\uFE0F😀بກຳក្မ[]#'),
  maxLength: 60,
});

function getLimitWord(text, wordCount) {
  const { wordStart, wordEnd } = findWordLimit(text, wordCount);
  return text.slice(wordStart, wordEnd);
}

describe('countWords', () => {
  test.each([
    ['en', 'It’s a well-known trick.', 4],
    ['es', '¿Dónde está la cámara?', 4],
    ['pt-BR', 'Grave-o com a câmera traseira.', 5],
    ['fr', 'Prêt ? « C’est parti ! »', 3],
    ['de', 'Die Rückkamera ist schärfer.', 4],
    ['it', 'Guarda l’obiettivo, per favore.', 4],
    ['nl', '’s Ochtends is het licht zacht.', 6],
    ['pl', 'Spójrz w obiektyw.', 3],
    ['ru', 'Свет — это главное.', 3],
    ['uk', 'П’ять порад для відео.', 4],
    ['tr', 'İstanbul’da çekim yapıyoruz.', 3],
    ['ar', 'ضَعْ الهاتف على مستوى العين، ثم ابدأ.', 7],
    ['hi', 'फ़ोन को आँखों के सामने रखें ।', 6],
    ['id', 'Halo teman-teman semua!', 3],
    ['vi', 'Đặt điện thoại ngang tầm mắt.', 6],
    ['th', 'สวัสดีทุกคนนะครับ', 4],
    ['ja', 'カメラを目の高さに置きます。', 7],
    ['ko', '카메라를 눈높이에 두세요.', 3],
    ['zh-Hans', '把手机放在桌上。', 4],
    ['zh-Hant', '把手機放在桌上。', 4],
  ])('counts a sentence in %s', (_language, text, expectedCount) => {
    expect(countWords(text)).toBe(expectedCount);
  });

  test.each([
    ['empty text', '', 0],
    ['whitespace', ' \n\t\u3000', 0],
    ['punctuation and emoji that stand alone', '— … 😀 *** 。', 0],
    ['numbers', '4K at 60 $19.99', 4],
    ['words around a no-break space', '10\u00A0km', 2],
    ['510 Han characters', '語'.repeat(510), 300],
    ['17 hiragana characters', 'の'.repeat(17), 10],
    ['17 Han characters outside the basic plane', '𠮷'.repeat(17), 10],
    ['17 decomposed hiragana characters', 'か\u3099'.repeat(17), 10],
    ['Han characters between punctuation', '語，'.repeat(17), 10],
    ['40 Thai characters', 'กา'.repeat(20), 10],
    ['katakana with long vowel signs', 'コーヒー'.repeat(10), 10],
    ['40 Lao characters', 'ກາ'.repeat(20), 10],
    ['40 Khmer characters', 'ខ្ញុំ'.repeat(8), 10],
    ['40 Burmese characters', 'မြန်'.repeat(10), 10],
    ['no heading or cue', '# Key light\nPut it here. [B-roll: lamp]', 3],
    ['emphasis inside a word', 'un**believ**able', 1],
    ['the words of unclosed marks', '#one [two **three', 3],
    ['one katakana character', 'カ', 1],
    ['a Latin name between Han characters', `${'語'.repeat(17)}iPhone${'語'.repeat(17)}`, 21],
  ])('counts %s', (_description, text, expectedCount) => {
    expect(countWords(text)).toBe(expectedCount);
  });
});

describe('findWordLimit', () => {
  test('returns null for exactly 150 words', () => {
    expect(findWordLimit(`${'word '.repeat(150)}— 😀`, 150)).toBeNull();
  });

  test('returns the range of word 150 for 151 words', () => {
    expect(findWordLimit('word '.repeat(151), 150)).toEqual({ wordStart: 745, wordEnd: 749 });
  });

  test('skips punctuation that stands alone', () => {
    expect(getLimitWord('one — two, — three', 2)).toBe('two,');
  });

  test('does not count a cue toward the spoken words', () => {
    expect(getLimitWord('one [wave twice] two three', 2)).toBe('two');
  });

  test.each([
    ['one cue', `[${'word '.repeat(49)}last more]`],
    ['one heading', `# ${'word '.repeat(49)}last more`],
    ['headings and cues together', `${'# word\n[word]\n'.repeat(24)}[word last] speech [more]`],
  ])('stops after 50 words of %s', (_description, body) => {
    expect(getLimitWord(body, 150)).toBe('last');
  });

  test('ends word 150 after 255 Han characters', () => {
    expect(findWordLimit('語'.repeat(510), 150).wordEnd).toBe(255);
  });

  test('keeps a Thai consonant with its tone mark and sara am', () => {
    expect(getLimitWord('กขคงน้ำกขคง', 2)).toBe('น้ำกข');
  });

  test('returns null exactly when countWords is within the limit', () => {
    fc.assert(
      fc.property(mixedText, fc.integer({ min: 1, max: 6 }), (text, wordCount) => {
        expect(findWordLimit(text, wordCount) === null).toBe(countWords(text) <= wordCount);
      }),
    );
  });

  test('never ends before a combining mark or inside a surrogate pair', () => {
    fc.assert(
      fc.property(mixedText, fc.integer({ min: 1, max: 3 }), (prefix, wordCount) => {
        const text = `${prefix} one two three four`;
        expect(text.slice(findWordLimit(text, wordCount).wordEnd)).not.toMatch(/^[\p{M}\p{Cs}]/u);
      }),
    );
  });
});

test('tokenizeText covers every character but whitespace', () => {
  fc.assert(
    fc.property(mixedText, (text) => {
      const tokens = [...tokenizeText(text)].map(({ start, end }) => text.slice(start, end));
      expect(tokens.join('')).toBe(text.replace(/\s/g, ''));
    }),
  );
});

test('getReadingTimeMs gives 120 s for 300 words at 150 wpm', () => {
  expect(getReadingTimeMs(300, 150)).toBe(120_000);
});
