import * as fc from 'fast-check';

import { getSpokenText, parseScript } from '@/services/scriptText/parseScript';

const markedText = fc.string({
  unit: fc.constantFrom('a', 'B', '語', ' ', '\n', '. ', '。', '# ', '[', ']', '**', '*'),
  maxLength: 40,
});

function getSentences(body) {
  const script = parseScript(body);
  return script.sentences.map((sentence) => getSpokenText(script, sentence));
}

function sliceRanges(body, ranges) {
  return ranges.map(({ start, end }) => body.slice(start, end));
}

describe('marks', () => {
  test('opens a section at a heading of any level', () => {
    expect(parseScript('# Hook\nHi.\n### **Key** light\nOn.').sections).toEqual([
      { start: 0, end: 11, title: 'Hook' },
      { start: 11, end: 32, title: 'Key light' },
    ]);
  });

  test('puts the sentences before the first heading in a section of their own', () => {
    expect(parseScript('Hi.\n# Lamp\nOn. Off.').sentences.map(({ sectionIndex }) => sectionIndex)).toEqual([0, 1, 1]);
  });

  test('finds a cue inside a sentence', () => {
    expect(parseScript('Hi [wave] all.').cues).toEqual([{ start: 3, end: 9, text: 'wave' }]);
  });

  test('leaves marks out of the spoken text', () => {
    expect(getSentences('# Hook\n[smile] Hello [wave], **dear [nod] all**.')).toEqual(['Hello, dear all.']);
  });

  test.each([
    ['in fullwidth signs', '＃\u3000見出し\n［手を振る］こんにちは。', 'こんにちは。'],
    ['after a direction mark', '\u200F# عنوان\nمرحبا.', 'مرحبا.'],
  ])('finds marks %s', (_description, body, expectedSentence) => {
    expect(getSentences(body)).toEqual([expectedSentence]);
  });

  test.each(['#hashtag', 'a # b', '[open\nclosed]', 'closed] [open', '**open\nclosed**', '2 ** 3 ** 4', '****'])(
    'treats %j as ordinary text',
    (body) => {
      expect(sliceRanges(body, parseScript(body).spokenRanges)).toEqual([body]);
    },
  );

  test('finds emphasis after an unclosed delimiter', () => {
    const body = '**open and **closed**';
    expect(sliceRanges(body, parseScript(body).emphases)).toEqual(['**closed**']);
  });

  test('covers the whole body with spans', () => {
    fc.assert(
      fc.property(markedText, (body) => {
        expect(sliceRanges(body, parseScript(body).spans).join('')).toBe(body);
      }),
    );
  });
});

describe('sentences', () => {
  test.each([
    ['en', ['Dr. Lee paid $19.99, e.g. for a lamp.', '"Really?" she asked.', 'iPhones work too!']],
    ['es', ['¿Dónde está la Sra. Ruiz?', '¡Aquí!']],
    ['pt-BR', ['O Sr. Lima sabe como é.', 'Grave agora.']],
    ['fr', ['« C’est parti ! »', 'M. Roy est prêt ?', 'Oui.']],
    ['de', ['Am 3. Mai filmen wir z. B. Lampen bzw. Kerzen.', 'Das reicht.']],
    ['it', ['Il Dott. Neri sa dov’è.', 'Andiamo.']],
    ['nl', ['Neem bijv. Utrecht.', '’s Ochtends is het licht zacht.']],
    ['pl', ['Weź np. Kraków.', 'Spójrz w obiektyw.']],
    ['ru', ['Это свет, т. е. Солнце.', 'Это я.', 'Начнём!']],
    ['uk', ['Це вул. Франка.', 'Почнімо.']],
    ['tr', ['Doç. Ak 3. sırada.', 'İstanbul’dayız.']],
    ['ar', ['هل أنت جاهز؟', 'ضع الهاتف، ثم ابدأ.', 'شكرا']],
    ['hi', ['डॉ. राव आए।', 'फ़ोन सामने रखें।']],
    ['id', ['Harganya Rp. 50.000 saja.', 'Murah!']],
    ['vi', ['Em ở TP. Huế ạ.', 'Đặt máy xuống.']],
    ['th', ['สวัสดีครับ', 'วันนี้เราจะมาจัดไฟแบบง่าย ๆ ด้วยโคมไฟตั้งโต๊ะ', 'ไฟ กล้อง ขาตั้ง']],
    ['ko', ['네.', '카메라를 눈높이에 두세요.']],
  ])('splits %s', (_language, sentences) => {
    expect(getSentences(sentences.join(' '))).toEqual(sentences);
  });

  test.each([
    ['ja', ['「始めます。」と言いました。', '準備はいい？', 'はい！']],
    ['zh-Hans', ['他说：“开始吧。”', '好吗?', '好。']],
    ['zh-Hant', ['把手機放在桌上。', '「準備好了嗎？」', '開始！']],
  ])('splits %s, which has no spaces', (_language, sentences) => {
    expect(getSentences(sentences.join(''))).toEqual(sentences);
  });

  test.each([
    ['ends a sentence at each list item', '1. Lamp\n2. Tripod', ['1. Lamp', '2. Tripod']],
    ['continues over a hard-wrapped line', 'Put the lamp\r\non the desk.', ['Put the lamp on the desk.']],
    ['splits text without capitals', 'hi all. new lamp\nlook', ['hi all.', 'new lamp', 'look']],
    ['ignores a period inside a cue', 'Put it [Cut. Zoom.] here.', ['Put it here.']],
    ['leaves out the colon of a speaker label', '[Host]: Welcome.', ['Welcome.']],
    ['ends a sentence inside emphasis', '**Stop.** Go on.', ['Stop.', 'Go on.']],
    ['ends a sentence after a year', 'It was 2020. Then it broke.', ['It was 2020.', 'Then it broke.']],
    ['finds no sentence in a rule', 'One.\n---\nTwo.', ['One.', 'Two.']],
  ])('%s', (_description, body, expectedSentences) => {
    expect(getSentences(body)).toEqual(expectedSentences);
  });

  test.each([
    'Ask Sen. Warren or Capt. Kirk.',
    'It was No. 1 on Jan. 5, see ch. 3.',
    'CANON VS. SONY, WITH DR. LEE.',
    'Play a band, e.g. The Beatles.',
    'Mein 3. Video kostet max. 5 Euro zzgl. Versand.',
    'b. The tripod',
  ])('keeps %j as one sentence', (body) => {
    expect(getSentences(body)).toEqual([body]);
  });

  test.each([
    ['That is plan B.', 'Then we go.'],
    ['I live in the U.S.', 'It is big.'],
    ['I said no.', '5 people left.'],
    ['No.', 'Turn it to the max.'],
  ])('ends %j before %j', (...sentences) => {
    expect(getSentences(sentences.join(' '))).toEqual(sentences);
  });

  test('puts every spoken letter in exactly one sentence', () => {
    fc.assert(
      fc.property(markedText, (body) => {
        const spokenText = sliceRanges(body, parseScript(body).spokenRanges).join('');
        expect(getSentences(body).join('').match(/\p{L}/gu)).toEqual(spokenText.match(/\p{L}/gu));
      }),
    );
  });
});
