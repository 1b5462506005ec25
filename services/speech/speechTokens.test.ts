import { findSpeechTokens } from '@/services/speech/speechTokens';

function getKeys(text) {
  return findSpeechTokens(text).map(({ key }) => key);
}

test.each([
  ['Turkish in capitals', 'IŞIĞI İYİ', 'ışığı iyi'],
  ['German in capitals', 'GROSSE STRASSE', 'große Straße'],
  ['Hindi with a nukta', 'फ़ोन', 'फोन'],
  ['Arabic with vowel marks', 'ضَعْ', 'ضع'],
])('gives a script in %s the keys of its transcript', (_description, script, transcript) => {
  expect(getKeys(script)).toEqual(getKeys(transcript));
});
